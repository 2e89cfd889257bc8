export const DETAIL_SCENARIOS = {};

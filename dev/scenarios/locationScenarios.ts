export const LOCATION_SCENARIOS = {};

export const RADAR_SCENARIOS = {};

export const ALERT_SCENARIOS = {};

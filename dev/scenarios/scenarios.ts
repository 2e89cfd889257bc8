import {ALERT_SCENARIOS} from 'dev/scenarios/alertScenarios';
import {DETAIL_SCENARIOS} from 'dev/scenarios/detailScenarios';
import {LOCATION_SCENARIOS} from 'dev/scenarios/locationScenarios';
import {NETWORK_SCENARIOS} from 'dev/scenarios/networkScenarios';
import {NOTIFICATION_SCENARIOS} from 'dev/scenarios/notificationScenarios';
import {POSITION_SCENARIOS} from 'dev/scenarios/positionScenarios';
import {RADAR_SCENARIOS} from 'dev/scenarios/radarScenarios';
import {WEATHER_SCENARIOS} from 'dev/scenarios/weatherScenarios';

/** The scenarios that start from the same state every time. The preview, the screenshots and the tests share them. */
export const SCENARIOS = {
  ...WEATHER_SCENARIOS,
  ...POSITION_SCENARIOS,
  ...NETWORK_SCENARIOS,
  ...ALERT_SCENARIOS,
  ...DETAIL_SCENARIOS,
  ...LOCATION_SCENARIOS,
  ...RADAR_SCENARIOS,
  ...NOTIFICATION_SCENARIOS,
};

export type ScenarioName = keyof typeof SCENARIOS;

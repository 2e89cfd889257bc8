import type {Endpoint} from 'dev/providers/routes';
import {defineScenario, type Scenario} from 'dev/scenarios/setUp';

const HAGATNA = {lat: 13.4757, lon: 144.7489};

function defineStormFailure(description: string, ...endpoints: Endpoint[]): Scenario {
  return defineScenario(description, {weather: 'severeStorms'}, ({providers}) =>
    endpoints.forEach(endpoint => providers.setFault(endpoint, '503')),
  );
}

export const RADAR_SCENARIOS = {
  'radar-failure': defineStormFailure('503 from the radar images', 'radarImage'),
  'radar-warnings-failure': defineStormFailure('503 from the warnings on the radar', 'areaAlerts'),
  'radar-guam': defineScenario('Rain at the current location, on Guam', {weather: 'rain', placeIds: []}, device => {
    device.position.coordinates = HAGATNA;
  }),
  'radar-no-map': {
    ...defineScenario('A build without a Google Maps key', {weather: 'severeStorms'}),
    nativeViews: {MapView: null},
  },
} satisfies Record<string, Scenario>;

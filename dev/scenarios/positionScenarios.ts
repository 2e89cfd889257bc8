import {defineScenario, type Scenario, setUpFreshInstall} from 'dev/scenarios/setUp';

const TORONTO = {lat: 43.6532, lon: -79.3832};

export const POSITION_SCENARIOS = {
  'first-run': {description: 'A fresh install', setUp: device => setUpFreshInstall(device)},
  'permission-denied': {
    description: 'A fresh install whose location prompt is refused',
    setUp: device => {
      setUpFreshInstall(device);
      device.position.promptResult = 'denied';
    },
  },
  'permission-revoked': defineScenario('No permission and no saved location', {placeIds: []}, device => {
    device.position.permission = 'denied';
  }),
  'position-timeout': defineScenario('No fix within 10 s', {placeIds: []}, device => {
    device.position.coordinates = 'noSignal';
  }),
  'position-disabled': defineScenario('Location services are off', {placeIds: []}, device => {
    device.position.coordinates = 'disabled';
  }),
  'outside-coverage': defineScenario('The phone is in Toronto', {placeIds: []}, device => {
    device.position.coordinates = TORONTO;
  }),
  'no-forecast': defineScenario('American Samoa, which has alerts only', {placeIds: ['pagoPago']}),
} satisfies Record<string, Scenario>;

import {defineScenario} from 'dev/scenarios/setUp';

export const WEATHER_SCENARIOS = {
  fair: defineScenario('A pleasant week', {placeIds: ['denver', 'tulsa', 'fairbanks']}),
  'clear-night': defineScenario('Stars and moon', {time: '2026-05-19T23:20:00-05:00'}),
  sunset: defineScenario('Twilight', {time: '2026-05-19T20:20:00-05:00'}),
  overnight: defineScenario('The Overnight row, before 6 AM', {time: '2026-05-20T02:15:00-05:00'}),
  'severe-storms': defineScenario('A warning, a watch, an advisory and an outlook', {weather: 'severeStorms'}),
  'tornado-emergency': defineScenario('A catastrophic damage threat', {weather: 'tornadoEmergency'}),
  'winter-night': defineScenario('A winter storm after dark', {
    weather: 'winterStorm',
    time: '2026-01-14T21:12:00-09:00',
    placeIds: ['fairbanks', 'tulsa'],
  }),
  'extreme-cold': defineScenario('40 below', {
    weather: 'extremeCold',
    time: '2026-02-10T13:05:00-09:00',
    placeIds: ['fairbanks'],
  }),
  'heat-and-smoke': defineScenario('120° and unhealthy air', {
    weather: 'heatAndSmoke',
    time: '2026-07-14T15:30:00-07:00',
    placeIds: ['phoenix'],
  }),
  rain: defineScenario('The longest forecast text', {weather: 'rain', placeIds: ['seattle']}),
  fog: defineScenario('Low visibility', {
    weather: 'fog',
    time: '2026-05-19T08:10:00-07:00',
    placeIds: ['sanFrancisco'],
  }),
  overcast: defineScenario('Cloudy, at the current location', {weather: 'overcast', placeIds: []}),
  mixed: defineScenario('Different weather in each city', {weather: 'mixed'}),
};

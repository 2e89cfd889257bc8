import {createBriefingContent} from 'notifications/briefings/content';
import {createLocation, createPeriod} from 'tests/support/models';

const MORNING = '2026-05-19T06:45:00-06:00';
const DAY_WINDOW = {startTime: '2026-05-19T06:00:00-06:00', endTime: '2026-05-19T18:00:00-06:00'};
const FORECAST = [
  createPeriod({
    startTime: '2026-05-19T00:00:00-06:00',
    endTime: DAY_WINDOW.startTime,
    isDaytime: false,
    tempF: 41,
    shortText: 'Fog',
  }),
  createPeriod({...DAY_WINDOW, precipPct: 10}),
  createPeriod({
    startTime: DAY_WINDOW.endTime,
    endTime: '2026-05-20T06:00:00-06:00',
    isDaytime: false,
    tempF: 50,
    shortText: 'Clear',
  }),
];

function createContent({forecast = FORECAST, fetchedAt = MORNING, ...overrides} = {}, deliveryTime = MORNING) {
  const input = {
    period: 'today',
    location: createLocation(),
    timeZone: 'America/Denver',
    forecast: {data: forecast, fetchedAt: Date.parse(fetchedAt)},
    tempUnit: 'F',
  };
  return createBriefingContent({...input, ...overrides}, Date.parse(deliveryTime));
}

test.each([
  ['today', '00:30', 'Today: Sunny, high 78°, 10% rain'],
  ['today', '17:59', 'Today: Sunny, high 78°, 10% rain'],
  ['today', '18:00', 'Tonight: Clear, low 50°'],
  ['today', '23:59', 'Tonight: Clear, low 50°'],
  ['tonight', '00:30', 'Tonight: Clear, low 50°'],
  ['tonight', '17:30', 'Tonight: Clear, low 50°'],
])('a "%s" briefing at %s reads "%s"', (period, time, expectedBody) => {
  expect(createContent({period}, `2026-05-19T${time}:00-06:00`).body).toBe(expectedBody);
});

test.each([
  ['no forecast is stored', {forecast: []}, MORNING],
  ['only the previous night remains', {}, '2026-05-20T00:30:00-06:00'],
])('the text asks to open the app when %s', (_description, overrides, deliveryTime) => {
  expect(createContent(overrides, deliveryTime).body).toBe("Open the app for today's forecast");
});

test('the title has the date at the location', () => {
  expect(createContent({}, '2026-05-20T00:30:00-05:00').title).toBe('Denver, CO · Tue, May 19');
});

test('the title names the area of the current location', () => {
  const location = createLocation({isCurrent: true, name: 'Current location'});

  expect(createContent({location}).title).toBe('Near Denver, CO · Tue, May 19');
});

test.each([
  [{shortText: 'Snow', condition: 'snow', tempF: 34, precipPct: 90}, 'Today: Snow, high 34°, 90% snow'],
  [{shortText: 'Sleet', condition: 'sleet', tempF: 30, precipPct: 60}, 'Today: Sleet, high 30°, 60% sleet'],
  [{shortText: 'Ice', condition: 'fzra', tempF: 30, precipPct: 70}, 'Today: Ice, high 30°, 70% freezing rain'],
  [{shortText: 'Storms', condition: 'tsra', precipPct: 80}, 'Today: Storms, high 78°, 80% rain'],
  [{tempF: 20, precipPct: 10}, 'Today: Sunny, high 20°, 10% snow'],
  [{tempF: 0, precipPct: null}, 'Today: Sunny, high 0°'],
])('the period %j reads "%s"', (periodValues, expectedBody) => {
  expect(createContent({forecast: [createPeriod(periodValues)]}).body).toBe(expectedBody);
});

test.each([
  ['F', 'Today: Heavy Snow, high 23°, 90% snow (6 in)'],
  ['C', 'Today: Heavy Snow, high -5°, 90% snow (15 cm)'],
])('in °%s the text has the amount of its own period only', (tempUnit, expectedBody) => {
  const forecast = [createPeriod({shortText: 'Heavy Snow', condition: 'snow', tempF: 23, precipPct: 90}), FORECAST[2]];
  const dayAndNight = {startTime: DAY_WINDOW.startTime, endTime: FORECAST[2].endTime};
  const grid = {precipitationMm: [{...dayAndNight, value: 30}], snowMm: [{...dayAndNight, value: 304.8}], iceMm: []};

  expect(createContent({forecast, grid, tempUnit}).body).toBe(expectedBody);
});

test('an old forecast names the day on which it was fetched', () => {
  expect(createContent({fetchedAt: '2026-05-15T12:00:00-06:00'}).body).toBe(
    'Today: Sunny, high 78°, 10% rain · as of Fri',
  );
});

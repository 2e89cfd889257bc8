import {createPeriod} from 'tests/support/models';
import {getDayOutlook} from 'weather/dayOutlook';

function getOutlook(day, night) {
  return getDayOutlook(createPeriod(day), createPeriod({isDaytime: false, ...night}));
}

test.each([
  [40, 20, 40],
  [20, 70, 70],
  [null, 0, 0],
  [0, null, 0],
  [null, null, null],
])('a day chance of %s and a night chance of %s give %s', (dayPct, nightPct, expected) => {
  expect(getOutlook({precipPct: dayPct}, {precipPct: nightPct}).precipPct).toBe(expected);
});

test.each([
  ['Sunny', 'Snow', 'Sunny, then Snow'],
  ['Sunny', 'Cloudy then Rain Likely', 'Sunny, then Rain Likely'],
  ['Sunny', 'Chance Rain then Mostly Clear', 'Sunny, then Chance Rain'],
  ['Sunny', 'Chance Rain then Heavy Snow', 'Sunny, then Heavy Snow'],
  ['Sunny', 'Showers And Thunderstorms Likely', 'Sunny, then Thunderstorms Likely'],
  ['Sunny then Slight Chance Rain', 'Rain', 'Sunny, then Rain'],
  ['Cloudy then Chance Freezing Rain', 'Snow', 'Chance Freezing Rain, then Snow'],
  ['Chance Rain', 'Chance Rain', 'Chance Rain'],
  ['Rain Likely', 'Rain', 'Rain Likely'],
])('"%s" before a wetter night of "%s" reads "%s"', (dayText, nightText, expected) => {
  expect(getOutlook({shortText: dayText, precipPct: 10}, {shortText: nightText, precipPct: 80}).text).toBe(expected);
});

test.each([
  ["does not exceed the day's", 30, {shortText: 'Chance Rain', precipPct: 30}],
  ['is below a slight chance', 0, {shortText: 'Isolated Rain Showers', precipPct: 14}],
  ['refers to no precipitation', 0, {shortText: 'Mostly Cloudy', precipPct: 20}],
])('the text omits a night whose chance %s', (_case, dayPct, night) => {
  expect(getOutlook({shortText: 'Cloudy', precipPct: dayPct}, night).text).toBe('Cloudy');
});

test('the precipitation kind is that of the period with the larger chance', () => {
  expect(getOutlook({condition: 'rain', precipPct: 30}, {condition: 'snow', precipPct: 60}).precipKind).toBe('snow');
});

test.each([
  ['few', 80, 'snow'],
  ['few', 30, 'few'],
  ['fzra', 80, 'fzra'],
])('a day of %s before a %d%% chance of snow has the condition %s', (condition, nightPct, expected) => {
  expect(getOutlook({condition}, {condition: 'snow', precipPct: nightPct}).condition).toBe(expected);
});

import {getPrecipitationKind} from 'weather/precipitation';

test.each([
  ['rain_showers_hi', 'rain'],
  ['tsra_sct', 'thunderstorms'],
  ['blizzard', 'snow'],
  ['sleet', 'sleet'],
  ['rain_fzra', 'freezing rain'],
  ['snow_sleet', 'snow and sleet'],
])('the code %s is %s whatever the text says', (condition, expected) => {
  expect(getPrecipitationKind({condition, shortText: 'Wintry Mix'})).toBe(expected);
});

test('the code snow is a mix when the text says "Rain And Snow"', () => {
  expect(getPrecipitationKind({condition: 'snow', shortText: 'Chance Rain And Snow Showers'})).toBe('rain and snow');
});

test.each([
  ['Slight Chance Drizzle', 'rain'],
  ['Scattered Snow Showers', 'snow'],
  ['Chance Showers And Thunderstorms', 'thunderstorms'],
  ['Freezing Drizzle Likely', 'freezing rain'],
  ['Chance Sleet', 'sleet'],
  ['Wintry Mix', 'wintry mix'],
  ['Patchy Blowing Snow', null],
  ['Freezing Fog', null],
  ['Mostly Cloudy', null],
])('with a cloud cover code, the text "%s" gives %s', (shortText, expected) => {
  expect(getPrecipitationKind({condition: 'bkn', shortText})).toBe(expected);
});

test('without a code, the text gives the kind', () => {
  expect(getPrecipitationKind({condition: null, shortText: 'Light Snow'})).toBe('snow');
});

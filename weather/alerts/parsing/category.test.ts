import {getAlertCategory} from 'weather/alerts/parsing/category';

test.each([
  ['Tornado Warning', 'warning'],
  ['FIRE WARNING', 'warning'],
  ['Flood Watch', 'watch'],
  ['Wind Advisory', 'advisory'],
  ['Hydrologic Outlook', 'outlook'],
  ['Evacuation Immediate', 'warning'],
  ['Evacuation - Immediate', 'warning'],
  ['Civil Emergency Message', 'warning'],
  ['Local Area Emergency', 'warning'],
  ['Air Quality Alert', 'other'],
  ['Special Weather Statement', 'other'],
])('%s has category %s', (event, expected) => {
  expect(getAlertCategory(event)).toBe(expected);
});

import {formatCount, joinParts, preventUnitBreaks, spellOutUnits} from 'utils/text';

test.each([
  [0, '0 alerts'],
  [1, '1 alert'],
  [3, '3 alerts'],
])('formatCount(%d) gives "%s"', (count, expected) => {
  expect(formatCount(count, 'alert')).toBe(expected);
});

test('joinParts omits absent parts', () => {
  expect(joinParts(['High 88°', null, false, '', 'Low 67°'])).toBe('High 88° · Low 67°');
});

test.each([
  ['16 mph · 59%', '16 miles per hour, 59 percent'],
  ['-40°', '-40 degrees'],
  ['1 h 1 min', '1 hour 1 minute'],
  ['29.71 inHg', '29.71 inches of mercury'],
  ['26 km/h', '26 kilometers per hour'],
  ['6 mi · 12 min ago', '6 miles, 12 minutes ago'],
  ['0.85 in', '0.85 inches'],
  ['48 hours', '48 hours'],
])('spellOutUnits rewrites "%s" as "%s"', (text, expected) => {
  expect(spellOutUnits(text)).toBe(expected);
});

test('preventUnitBreaks binds a number to its unit only', () => {
  expect(preventUnitBreaks('Rain from 10 AM')).toBe('Rain from 10\u00A0AM');
});

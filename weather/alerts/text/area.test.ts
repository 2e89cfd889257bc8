import {createWarning} from 'tests/support/alerts';
import {formatShortArea} from 'weather/alerts/text/area';

const FOUR_COUNTIES = 'Creek, OK; Osage, OK; Rogers, OK; Tulsa, OK';
const PREFER_TULSA = {preferredZoneKeys: ['county:OKC143']};

test.each([
  ['', ''],
  ['Creek, OK; Osage, OK; Tulsa, OK', 'Creek, OK; Osage, OK; Tulsa, OK'],
  [FOUR_COUNTIES, 'Creek, OK; Osage, OK and 2 more'],
  ['Eastern Slopes of the Ouachita Mountains; Latimer', 'Eastern Slopes of the Ouachita Mountains and 1 more'],
])('shortens "%s" to "%s"', (areaDesc, expected) => {
  expect(formatShortArea(createWarning({areaDesc}))).toBe(expected);
});

test('names the preferred zone first', () => {
  const alert = createWarning({areaDesc: FOUR_COUNTIES, counties: ['OKC037', 'OKC113', 'OKC131', 'OKC143']});
  expect(formatShortArea(alert, PREFER_TULSA)).toBe('Tulsa, OK; Creek, OK and 2 more');
});

test('keeps the order when the names do not correspond to the zones', () => {
  const alert = createWarning({areaDesc: 'Zone A; Zone B; Zone C', counties: ['OKC037', 'OKC143']});
  expect(formatShortArea(alert, PREFER_TULSA)).toBe('Zone A; Zone B; Zone C');
});

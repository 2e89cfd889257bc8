import {parseZones} from 'weather/alerts/parsing/zones';

const ZONES_URL = 'https://api.weather.gov/zones';

test('takes the type of each zone from its URL and ignores the geocode', () => {
  const urls = [`${ZONES_URL}/forecast/COZ040`, `${ZONES_URL}/fire/COZ240`, `${ZONES_URL}/county/COC031`];
  expect(parseZones(urls, {UGC: ['COZ040'], SAME: ['008001']})).toEqual({
    forecast: ['COZ040'],
    county: ['COC031'],
    fire: ['COZ240'],
  });
});

test.each([
  ['a county', '048325', ['TXC325']],
  ['a part of a county', '148325', ['TXC325']],
  ['a state', '008000', ['COC000']],
  ['the nation', '000000', ['USC000']],
  ['a marine area', '073254', []],
])('without URLs, reads the SAME code of %s', (_description, sameCode, expected) => {
  expect(parseZones([], {UGC: [], SAME: [sameCode]}).county).toEqual(expected);
});

test('without URLs, reads a UGC zone code as both a forecast zone and a fire zone', () => {
  expect(parseZones([], {UGC: ['COZ240'], SAME: []})).toEqual({forecast: ['COZ240'], county: [], fire: ['COZ240']});
});

test('adds the geocode when a URL is unreadable', () => {
  const zones = parseZones([`${ZONES_URL}/county/COC031`, 'COC001'], {UGC: ['COC031', 'COC001'], SAME: ['008031']});
  expect(zones.county).toEqual(['COC031', 'COC001']);
});

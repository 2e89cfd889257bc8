import fc from 'fast-check';

import {decodeNameEntry, encodeNameEntry} from 'geocoding/indexFormat';

const createDegrees = limit => fc.integer({min: -limit * 10_000, max: limit * 10_000}).map(units => units / 10_000);

test('decoding reverses encoding for any name and any coordinates of 4 decimals', () => {
  const entries = fc.record({
    searchKey: fc.constant('denver'),
    stateCode: fc.constant('CO'),
    isKeyword: fc.boolean(),
    population: fc.nat(),
    name: fc.oneof(fc.constantFrom('Denver', 'a|b;c%20'), fc.string({unit: 'grapheme', minLength: 1})),
    vicinity: fc.string(),
    coordinates: fc.record({lat: createDegrees(90), lon: createDegrees(180)}),
  });
  fc.assert(
    fc.property(entries, entry => {
      expect(decodeNameEntry(encodeNameEntry(entry))).toEqual(entry);
    }),
    {seed: 1},
  );
});

import fc from 'fast-check';

import {createTable, findRowsByPrefix} from 'geocoding/sortedTable';

test('the binary search returns the same rows as a linear filter', () => {
  fc.assert(
    fc.property(fc.array(fc.stringMatching(/^[ab|]{1,4}$/)), fc.stringMatching(/^[abc]{0,2}$/), (rows, prefix) => {
      expect(findRowsByPrefix(createTable(rows), prefix)).toEqual(rows.filter(row => row.startsWith(prefix)).sort());
    }),
    {seed: 1, numRuns: 500},
  );
});

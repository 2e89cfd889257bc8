import fc from 'fast-check';
import {z, ZodError} from 'zod';

import {logger} from 'utils/logger';
import {parseElements} from 'utils/parseElements';

beforeEach(() => jest.clearAllMocks());

test('an empty list is valid', () => {
  expect(parseElements([], z.number(), 'reading')).toEqual([]);
});

test('a valid list logs nothing', () => {
  parseElements([1, 2], z.number(), 'reading');
  expect(logger.warn).not.toHaveBeenCalled();
});

test('invalid elements are logged in one line, without their values', () => {
  parseElements([{lat: 1}, {lat: '39.7392'}, null], z.object({lat: z.number()}), 'station');
  expect(logger.warn.mock.calls).toEqual([['Skipped 2 of 3 elements (station): invalid_type at lat']]);
});

test('a list with only invalid elements throws', () => {
  expect(() => parseElements([null, 'text'], z.number(), 'reading')).toThrow(ZodError);
});

test('the valid elements are kept in order, wherever the invalid ones are', () => {
  const mixedLists = fc
    .array(fc.oneof(fc.integer(), fc.string(), fc.constant(null)))
    .filter(elements => elements.some(Number.isInteger));
  fc.assert(
    fc.property(mixedLists, elements => {
      expect(parseElements(elements, z.number(), 'reading')).toEqual(elements.filter(Number.isInteger));
    }),
    {seed: 1},
  );
});

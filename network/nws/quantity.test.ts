import fc from 'fast-check';

import {convertValue, createOptionalQuantitySchema, createQuantitySchema} from 'network/nws/quantity';
import {createQuantity} from 'tests/support/responseBodies';

test.each([
  [0, 'wmoUnit:degC', 32, 'fahrenheit'],
  [-40, 'unit:degF', -40, 'celsius'],
  [10, 'wmoUnit:km_h-1', 10, 'kmh'],
  [10, 'unit:m_s-1', 36, 'kmh'],
  [10, 'wmoUnit:m_s-1', 22.369, 'mph'],
  [16_090, 'm', 16.09, 'kilometer'],
  [0.254, 'wmoUnit:mm', 0.254, 'millimeter'],
])('%d %s is %d %s', (value, unitCode, expected, unit) => {
  expect(convertValue(value, unitCode, unit)).toBe(expected);
});

test('a null value stays null instead of becoming 32 °F', () => {
  expect(convertValue(null, 'wmoUnit:degC', 'fahrenheit')).toBeNull();
});

test.each(['wmoUnit:Bft', 'wmoUnit:degC', ''])('a speed with unit code "%s" is null', unitCode => {
  expect(convertValue(10, unitCode, 'kmh')).toBeNull();
});

test('a whole °F value that the service sends in °C converts back exactly', () => {
  fc.assert(
    fc.property(fc.integer({min: -80, max: 135}), tempF => {
      expect(convertValue(((tempF - 32) * 5) / 9, 'wmoUnit:degC', 'fahrenheit')).toBe(tempF);
    }),
    {seed: 1, examples: [[0]]},
  );
});

test.each([
  ['X', null],
  ['Q', null],
  ['B', null],
  ['qc:X', null],
  ['V', 20],
  ['Z', 20],
  ['qc:S', 20],
])('a reading of 20 °C with qualityControl %s is %s', (qualityControl, expected) => {
  expect(createQuantitySchema('celsius').parse(createQuantity(20, 'degC', {qualityControl}))).toBe(expected);
});

test.each([undefined, null, {value: 20}, createQuantity('20', 'degC')])('the optional quantity %j is null', input => {
  expect(createOptionalQuantitySchema('celsius').parse(input)).toBeNull();
});

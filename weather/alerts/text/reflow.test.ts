import fc from 'fast-check';

import {getWords} from 'tests/support/words';
import {reflowText} from 'weather/alerts/text/reflow';

const FULL_LINE = 'Strong winds will develop this afternoon along the whole of the';

test.each([
  ['joins a hard wrap', `${FULL_LINE}\nArkansas River.`, `${FULL_LINE} Arkansas River.`],
  ['joins a short line to its continuation', 'Seas 3 ft\nbuilding to 4 ft.', 'Seas 3 ft building to 4 ft.'],
  ['joins a word that wraps at its hyphen', 'A long-\nperiod swell.', 'A long-period swell.'],
  ['keeps paragraphs', 'First.\r\n \r\n\r\nSecond.', 'First.\n\nSecond.'],
  ['keeps list items', `- ${FULL_LINE}\n  river.\n- Stay home.`, `• ${FULL_LINE} river.\n• Stay home.`],
  ['keeps a negative number at the start of a line', `${FULL_LINE}\n-20 zone.`, `${FULL_LINE} -20 zone.`],
  ['keeps a decimal at the start of a line', `${FULL_LINE}\n.25 inch band.`, `${FULL_LINE} .25 inch band.`],
  ['keeps the break after an ellipsis', `${FULL_LINE}...\nTulsa County...`, `${FULL_LINE}...\nTulsa County...`],
  [
    'keeps short lines apart',
    'Jenks around 145 PM.\nBixby around 150 PM.',
    'Jenks around 145 PM.\nBixby around 150 PM.',
  ],
  ['keeps forecast periods apart', `.TUE...${FULL_LINE}\n.WED...Calm.`, `TUE...${FULL_LINE}\nWED...Calm.`],
  ['separates table cells by commas', 'LE FLORE      TULSA\nOSAGE         CREEK', 'LE FLORE, TULSA\nOSAGE, CREEK'],
  ['collapses repeated spaces', 'Stay  inside.', 'Stay inside.'],
])('%s', (_description, text, expected) => {
  expect(reflowText(text)).toBe(expected);
});

test('keeps every word in order', () => {
  const tokenArbitrary = fc.constantFrom(
    'Wind',
    'gust',
    '70',
    ' ',
    '     ',
    '\n',
    '\n\n',
    '...',
    '* ',
    '- ',
    '-',
    ':',
    '.',
  );
  fc.assert(
    fc.property(fc.string({unit: tokenArbitrary, size: 'medium'}), text => {
      expect(getWords(reflowText(text))).toEqual(getWords(text));
    }),
    {seed: 1, numRuns: 300},
  );
});

import fc from 'fast-check';

import {createWarning, NOW, TULSA_TIME_FORMAT} from 'tests/support/alerts';
import {getWords} from 'tests/support/words';
import {getAlertSections} from 'weather/alerts/text/sections';

function getSections(paragraphs, overrides = {}) {
  return getAlertSections(createWarning({description: paragraphs.join('\n\n'), ...overrides}), NOW, TULSA_TIME_FORMAT);
}

describe('bulleted text', () => {
  const BULLETS = ['* WHAT...South winds\nup to 50 mph.', '* WHERE...Tulsa County.', '* WHEN...Until 8 PM.'];
  const EXPECTED = {what: 'South winds up to 50 mph.', where: 'Tulsa County.', when: 'Until 8 PM.', otherSections: []};

  test.each([
    ['blank lines', '\n\n'],
    ['line breaks', '\n'],
    ['spaces', '  '],
  ])('reads What, Where and When from bullets separated by %s', (_description, separator) => {
    expect(getSections([BULLETS.join(separator)], {summary: 'IN EFFECT UNTIL 8 PM'})).toMatchObject(EXPECTED);
  });

  test('reads labels without an asterisk', () => {
    expect(getSections(BULLETS.map(bullet => bullet.slice(2)))).toMatchObject(EXPECTED);
  });

  test('lists the remaining text as sections in its original order', () => {
    const paragraphs = [
      'A front arrives.',
      ...BULLETS,
      '* IMPACTS...Limbs fall.',
      '* ADDITIONAL DETAILS...\n- One.\n- Two.',
    ];
    expect(getSections(paragraphs).otherSections).toEqual([
      {title: 'Details', text: 'A front arrives.'},
      {title: 'Impacts', text: 'Limbs fall.'},
      {title: 'Additional details', text: '• One.\n• Two.'},
    ]);
  });

  test('keeps both texts of a repeated label', () => {
    expect(getSections(['* WHAT...Snow.', '* WHAT...Ice.']).what).toBe('Snow.\n\nIce.');
  });

  test('counts the label toward the width of a wrapped line', () => {
    const {otherSections} = getSections(['* ADDITIONAL DETAILS...Heavy showers are moving toward the\nTulsa area.']);
    expect(otherSections[0].text).toBe('Heavy showers are moving toward the Tulsa area.');
  });

  test.each([
    ['* Outflow Winds: Up to 50 mph.', {title: 'Outflow winds', text: 'Up to 50 mph.'}],
    ['* STORM SURGE\n- Up to 9 feet.', {title: 'Storm surge', text: '• Up to 9 feet.'}],
    ['* PRIMARY THREATS INCLUDE...\n\nHAIL.', {title: 'Primary threats include', text: 'HAIL.'}],
    ['* IMPACTS...Limbs fall.\n\nPower fails.', {title: 'Impacts', text: 'Limbs fall.\n\nPower fails.'}],
  ])('reads %j as one section', (text, expected) => {
    expect(getSections([BULLETS[0], text]).otherSections).toEqual([expected]);
  });
});

describe('storm warning text', () => {
  const PARAGRAPHS = [
    'TORTSA',
    '* At 130 PM CDT, a storm was near Jenks.',
    'HAZARD...Tornado.',
    'SOURCE...Radar.',
    'IMPACT...Homes will be damaged.',
    '* Locations impacted include...\nTulsa.',
  ];

  test('reads What from the hazard and the impact', () => {
    expect(getSections(PARAGRAPHS).what).toBe('Tornado.\n\nHomes will be damaged.');
  });

  test('takes Where and When from the area and the times', () => {
    expect(getSections(PARAGRAPHS)).toMatchObject({where: 'Tulsa, OK', when: 'Until 2:15 PM'});
  });

  test('lists the remaining text without the product code', () => {
    expect(getSections(PARAGRAPHS).otherSections).toEqual([
      {title: 'Details', text: '• At 130 PM CDT, a storm was near Jenks.\n\n• Locations impacted include...\nTulsa.'},
      {title: 'Source', text: 'Radar.'},
    ]);
  });

  test('starts What with the summary of an emergency', () => {
    const overrides = {summary: 'TORNADO EMERGENCY FOR JENKS', threats: {damage: 'catastrophic'}};
    expect(getSections(['HAZARD...Tornado.'], overrides).what).toBe('TORNADO EMERGENCY FOR JENKS\n\nTornado.');
  });
});

describe('free text', () => {
  test('reads What from the summary and the first paragraph', () => {
    expect(getSections(['Fog is forming.', 'It lifts by noon.'], {summary: 'PATCHY FOG'})).toMatchObject({
      what: 'PATCHY FOG\n\nFog is forming.',
      otherSections: [{title: 'Details', text: 'It lifts by noon.'}],
    });
  });

  test('adds an emphasized paragraph to What', () => {
    const {what} = getSections(['WATCH 12 IS IN EFFECT', 'IN OKLAHOMA', '...STRONG TORNADOES MAY OCCUR...']);
    expect(what).toBe('WATCH 12 IS IN EFFECT\n\n...STRONG TORNADOES MAY OCCUR...');
  });
});

test('What to do is the reflowed instruction', () => {
  expect(getSections([], {instruction: 'Take cover\nnow.'}).whatToDo).toBe('Take cover now.');
});

test('the full text has the summary, the description and the instruction', () => {
  const {fullText} = getSections(['TORTSA', '* WHAT...Tornado.'], {summary: 'TORNADO', instruction: 'Take cover.'});
  expect(fullText).toBe('TORNADO\n\nTORTSA\n\n• WHAT...Tornado.\n\nTake cover.');
});

test('a message without text or area has no empty section', () => {
  expect(getSections([], {areaDesc: '', headline: 'Tornado near Jenks'})).toEqual({
    what: 'Tornado Warning',
    where: null,
    when: 'Until 2:15 PM',
    whatToDo: null,
    otherSections: [],
    fullText: 'Tornado near Jenks',
  });
});

test('the sections contain each paragraph exactly once, for any order of labels', () => {
  const prefixArbitrary = fc.constantFrom(
    '',
    '* ',
    '...',
    '* WHAT...',
    '* WHERE...\n',
    'WHEN...',
    'HAZARD...',
    'IMPACT...',
    '* Wind: ',
  );
  fc.assert(
    fc.property(fc.array(prefixArbitrary), prefixes => {
      const {what, where, when, otherSections} = getSections(prefixes.map((prefix, index) => `${prefix}text${index}`));
      const words = getWords([what, where, when, ...otherSections.map(({text}) => text)].join(' '));
      expect(words.filter(word => word.startsWith('text')).sort()).toEqual(
        prefixes.map((_prefix, index) => `text${index}`).sort(),
      );
    }),
    {seed: 1},
  );
});

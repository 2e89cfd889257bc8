import {createEvacuation, createWarning, NOW, TULSA_TIME_FORMAT} from 'tests/support/alerts';
import {formatShareText} from 'weather/alerts/text/shareText';

test('states the event, end time, hazard, area, instruction and origin', () => {
  const alert = createWarning({description: 'HAZARD...Tornado.', instruction: 'Take cover.'});
  expect(formatShareText(alert, NOW, TULSA_TIME_FORMAT).split('\n\n')).toEqual([
    'Tornado Warning\nUntil 2:15 PM CDT',
    'What: Tornado.',
    'Where: Tulsa, OK',
    'What to do: Take cover.',
    'Tornado Warning issued May 19 at 1:30PM CDT by NWS Tulsa OK',
  ]);
});

test('omits a null instruction', () => {
  expect(formatShareText(createWarning(), NOW, TULSA_TIME_FORMAT)).not.toContain('What to do');
});

test('adds the sender to a headline that lacks it', () => {
  const alert = createEvacuation({headline: 'Levee breach', sender: 'Tulsa County'});
  expect(formatShareText(alert, NOW, TULSA_TIME_FORMAT)).toContain('Levee breach (Tulsa County)');
});

import {execFileSync} from 'node:child_process';

import {getWallClock} from 'utils/wallClock';

test.each([
  ['2026-05-20T00:00:00-06:00', 'America/Denver', {localDate: '2026-05-20', hour: 0, minute: 0}],
  ['2026-05-19T15:05:00Z', 'Pacific/Guam', {localDate: '2026-05-20', hour: 1, minute: 5}],
  ['2026-11-01T01:30:00-06:00', 'America/Chicago', {localDate: '2026-11-01', hour: 1, minute: 30}],
])('%s is read on the clock of %s', (timestamp, timeZone, expected) => {
  expect(getWallClock(Date.parse(timestamp), timeZone)).toEqual(expected);
});

test("a reading in the phone's own DST gap is not shifted", () => {
  const script = `
    const {getWallClock} = require('./utils/wallClock');
    String(getWallClock(Date.parse('2026-03-08T02:30-07:00'), 'America/Phoenix').hour);`;

  const output = execFileSync(process.execPath, ['--require', 'tsx/cjs', '--print', script], {
    env: {...process.env, TZ: 'America/Chicago'},
    encoding: 'utf8',
  });

  expect(output.trim()).toBe('2');
});

import {getRecordedTimeZone, readHourlyForecast} from 'tests/recordings/recordedForecasts';
import {listResponses} from 'tests/recordings/recordedResponses';
import {getSummary} from 'weather/summary';

function summarizeRecording(name, hourly, timestamp) {
  const timeFormat = {timeZone: getRecordedTimeZone(name), is24Hour: false};
  return getSummary({hourly, now: Date.parse(timestamp), units: {tempUnit: 'F', windUnit: 'mph'}, timeFormat});
}

test.each([
  ['phoenix', '2026-10-09T02:39Z', 'Hot, near 102° at 3 PM tomorrow.'],
  ['utqiagvik', '2026-10-09T20:00Z', 'A chance of rain and snow from 7 PM to 4 AM.'],
  ['san-juan', '2026-10-09T02:39Z', 'A chance of rain from midnight to 3 AM.'],
  ['cedar-rapids', '2024-05-21T20:30Z', 'Thunderstorms likely from 6 PM to 10 PM.'],
  ['leavenworth', '2026-10-25T14:55Z', 'A chance of rain from 5 PM today to 5 AM tomorrow, then likely until 11 AM.'],
  ['linn', '2026-09-02T07:50Z', 'Hot, feeling like 101° at 3 PM.'],
  ['san-antonio', '2021-11-05T21:30Z', null],
])('the summary of %s at %s is %j', async (name, timestamp, expected) => {
  expect(summarizeRecording(name, await readHourlyForecast(name), timestamp)).toBe(expected);
});

test.each(listResponses('hourly').map(({name}) => name))(
  '%s gives a short sentence or none at every hour',
  async name => {
    const hourly = await readHourlyForecast(name);
    const summaries = hourly.flatMap(hour => summarizeRecording(name, hourly, hour.startTime) ?? []);
    const isWellFormed = summary => /^[A-Z].{10,120}\.$/.test(summary) && !/NaN|undefined|null/.test(summary);
    expect(summaries.filter(summary => !isWellFormed(summary))).toEqual([]);
  },
);

import {createWarning, NOW} from 'tests/support/alerts';
import {formatIssuerTime} from 'weather/alerts/text/issuerTime';

const {DateTimeFormat} = Intl;

/** Hermes accepts only named time zones. Node also accepts an offset such as `-05:00`. */
function createHermesFormatter(locale, options) {
  if (/^[+-]/.test(options.timeZone)) {
    throw new RangeError(`timeZone "${options.timeZone}" is not a time zone name`);
  }
  return new DateTimeFormat(locale, options);
}

afterEach(() => jest.restoreAllMocks());

test('a time is formatted on an engine that rejects a UTC offset as a time zone', () => {
  jest.spyOn(Intl, 'DateTimeFormat').mockImplementation(createHermesFormatter);

  expect(formatIssuerTime('2026-05-20T00:30:00-05:00', createWarning(), NOW, false)).toBe('12:30 AM CDT Wednesday');
});

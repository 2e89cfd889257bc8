import {getCalendars} from 'expo-localization';

import {createNativeClock} from 'services/native/clock';

jest.mock('expo-localization');

test("the phone's time settings are read again when the app returns", () => {
  const lifecycle = {subscribe: jest.fn()};
  getCalendars.mockReturnValue([{timeZone: 'America/Denver', uses24hourClock: false}]);
  const clock = createNativeClock(lifecycle);
  getCalendars.mockReturnValue([{timeZone: 'Pacific/Guam', uses24hourClock: true}]);

  lifecycle.subscribe.mock.lastCall[0]();

  expect([clock.getTimeZone(), clock.is24Hour()]).toEqual(['Pacific/Guam', true]);
});

test('a time zone that is an offset becomes a name', () => {
  getCalendars.mockReturnValue([{timeZone: 'GMT-05:00'}]);

  expect(createNativeClock({subscribe: jest.fn()}).getTimeZone()).toBe('Etc/GMT+5');
});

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

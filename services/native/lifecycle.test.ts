import {AppState} from 'react-native';

import {nativeLifecycle} from 'services/native/lifecycle';

test.each([
  ['active', true],
  ['inactive', true],
  ['background', false],
])('the app state "%s" gives isForeground %s', (state, expected) => {
  AppState.currentState = state;

  expect(nativeLifecycle.isForeground()).toBe(expected);
});

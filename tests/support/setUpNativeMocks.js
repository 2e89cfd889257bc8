jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
require('react-native-gesture-handler/jestSetup');
require('@shopify/flash-list/jestSetup');
require('react-native-reanimated').setUpTests();

// Timers run only when a test advances them, so no result depends on the speed of the machine.
jest.useFakeTimers({doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask']});
afterEach(() => jest.clearAllTimers());

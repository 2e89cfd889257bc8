/** Reanimated logs these when react-native-sortables mounts. Every other warning is printed. */
const IGNORED_WARNINGS = [
  // The library passes dependency arrays, which are for the web and have no effect on a phone.
  '[Reanimated] Dependencies should only be used on the web',
  // The test renderer gives the scroll view no native tag.
  '[Reanimated] animatedRef is not initialized in useScrollOffset',
];

const {warn: printWarning} = console;
jest.spyOn(console, 'warn').mockImplementation((message, ...details) => {
  if (!IGNORED_WARNINGS.some(warning => String(message).startsWith(warning))) {
    printWarning(message, ...details);
  }
});

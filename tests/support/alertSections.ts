import {screen} from '@testing-library/react-native';

/** Returns the paragraphs below the heading `title` on Alert Detail. The full official text repeats them. */
export function getAlertSection(title) {
  return screen.getByTestId(`${title} section`);
}

import {screen} from '@testing-library/react-native';

export function queryDayRows() {
  return screen.queryAllByRole('button', {name: /(high|low) -?\d+ degrees/});
}

/** Returns the subject of each card that shows "Unavailable". */
export function listUnavailableCards() {
  return screen
    .queryAllByLabelText(/^Retry (?!alerts)/)
    .map(button => (button.props.accessibilityLabel ?? button.props['aria-label']).replace('Retry ', ''));
}

import {act, fireEvent, screen, within} from '@testing-library/react-native';
import {fireGestureHandler, getByGestureTestId} from 'react-native-gesture-handler/jest-utils';

export function getChart(name) {
  return screen.getByRole('adjustable', {name: new RegExp(`^${name} by hour`)});
}

/** Returns the text above a chart's cursor. Screen readers receive it as the chart's value instead. */
export function getChartReadout(name) {
  return within(getChart(name)).getByText(/ · /, {includeHiddenElements: true}).props.children;
}

/** Touches a chart at the first of `xPositions` and drags through the others. */
export async function dragOnChart(name, xPositions) {
  // The first two events begin and activate the gesture.
  const events = [xPositions[0], ...xPositions].map(x => ({x}));
  await act(async () => fireGestureHandler(getByGestureTestId(`${name} drag`), events));
}

async function stepToEnd(chart, actionName) {
  const texts = [];
  while (chart.props['aria-valuetext'] !== texts.at(-1)) {
    texts.push(chart.props['aria-valuetext']);
    await fireEvent(chart, 'accessibilityAction', {nativeEvent: {actionName}});
  }
  return texts;
}

/** Steps through a chart as a screen reader does, and returns the text of each hour. */
export async function readChartHours(name) {
  const chart = getChart(name);
  await stepToEnd(chart, 'decrement');
  return stepToEnd(chart, 'increment');
}

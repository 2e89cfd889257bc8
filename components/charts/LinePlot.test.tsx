import {render, screen} from '@testing-library/react-native';

import {createChartScale} from 'components/charts/axes';
import {LinePlot} from 'components/charts/LinePlot';
import {HOUR_MS} from 'utils/time';

/**
 * Plots `points` on an area of 200 by 100 and returns the vertices of each line as `x,y`.
 * The drawing begins 10 points above the area.
 */
async function drawLines(points) {
  const series = {
    points: points.map(point => ({...point, time: point.hour * HOUR_MS})),
    ticks: [-20, 0, 20],
    getColor: () => 'red',
  };
  await render(<LinePlot series={series} scale={createChartScale(series, 200, 100)} />);
  return screen.container
    .queryAll(({type, props}) => type === 'RNSVGPath' && props.fill === null)
    .map(path => path.props.d.split('C').map(segment => /[\d.]+,[\d.]+(?= *$)/.exec(segment)[0]));
}

test('the line passes through the coordinates of the scale, also below zero', async () => {
  expect(
    await drawLines([
      {hour: 0, value: -20},
      {hour: 1, value: 20},
    ]),
  ).toEqual([['50,110', '150,10']]);
});

test('the line spans a missing hour', async () => {
  expect(await drawLines([0, 1, 3].map(hour => ({hour, value: 0})))).toEqual([['25,60', '75,60', '175,60']]);
});

test('the area ends directly below the last point', async () => {
  await drawLines([0, 1, 3].map(hour => ({hour, value: 0})));
  const [area] = screen.container.queryAll(({type, props}) => type === 'RNSVGPath' && props.fill !== null);
  expect(area.props.d).toContain('175,60 L 175,109');
});

test('the secondary line covers only the hours that have its value', async () => {
  const points = [null, 20, 20, null].map((secondaryValue, hour) => ({hour, value: 0, secondaryValue}));
  expect((await drawLines(points))[1]).toEqual(['75,10', '125,10']);
});

test('a single hour has no line', async () => {
  expect(await drawLines([{hour: 0, value: 0}])).toEqual([]);
});

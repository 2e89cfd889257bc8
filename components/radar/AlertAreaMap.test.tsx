import {render, screen} from '@testing-library/react-native';

import {AlertAreaMap} from 'components/radar/AlertAreaMap';
import {NativeViewsContext} from 'hooks/useNativeViews';
import {createAdvisory, createRing, createWarning, TULSA_COORDINATES} from 'tests/support/alerts';

function renderMap(alert, MapView) {
  return render(
    <NativeViewsContext value={{MapView}}>
      <AlertAreaMap alert={alert} coordinates={TULSA_COORDINATES} />
    </NativeViewsContext>,
  );
}

test('the map is fitted to the polygon and marks the location', async () => {
  const MapView = jest.fn(() => null);

  await renderMap(createWarning(), MapView);

  expect(MapView.mock.lastCall[0]).toMatchObject({
    camera: {center: {lat: expect.closeTo(36.5), lon: expect.closeTo(-95.5)}, zoom: expect.closeTo(7.1, 1)},
    marker: {coordinates: TULSA_COORDINATES},
    polygons: [{strokeColor: '#FFFFFF'}, {strokeColor: '#C9302B', rings: [createRing(-96, 36)]}],
  });
});

test.each([
  ['an alert without a polygon', createAdvisory(), () => null],
  ['a build without a map', createWarning(), null],
])('%s renders nothing', async (_, alert, MapView) => {
  await renderMap(alert, MapView);

  expect(screen.queryByRole('img')).not.toBeOnTheScreen();
});

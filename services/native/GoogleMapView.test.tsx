import {fireEvent, render, screen} from '@testing-library/react-native';
import {Text} from 'react-native';

import {GoogleMapView} from 'services/native/GoogleMapView';
import {createRing} from 'tests/support/alerts';

const mockAnimateCamera = jest.fn();

jest.mock('react-native-maps', () => {
  const {useImperativeHandle} = jest.requireActual('react');
  const {View} = jest.requireActual('react-native');

  function MapView({ref, ...props}) {
    useImperativeHandle(ref, () => ({animateCamera: mockAnimateCamera}));
    return <View testID="map" {...props} />;
  }

  return {
    __esModule: true,
    default: MapView,
    Marker: props => <View testID="marker" {...props} />,
    Overlay: props => <View testID="overlay" {...props} />,
    Polygon: props => <View testID="polygon" {...props} />,
    PROVIDER_GOOGLE: 'google',
  };
});

const CAMERA = {center: {lat: 36, lon: -96}, zoom: 7};
const BOUNDS = {west: -100, south: 32, east: -92, north: 41};

function createMap(props = {}) {
  return <GoogleMapView camera={CAMERA} marker={null} polygons={[]} {...props} />;
}

function createMapWithOverlay(props = {}) {
  return createMap({
    renderOverlay: Overlay => <Overlay uri="file:///a.png" bounds={BOUNDS} opacity={0.75} {...props} />,
  });
}

beforeEach(() => mockAnimateCamera.mockClear());

test('the map is a north-up Google map between zoom 3 and 10', async () => {
  await render(createMap());

  expect(screen.getByTestId('map').props).toMatchObject({
    provider: 'google',
    initialCamera: {center: {latitude: 36, longitude: -96}, zoom: 7, heading: 0, pitch: 0},
    minZoomLevel: 3,
    maxZoomLevel: 10,
    rotateEnabled: false,
    pitchEnabled: false,
  });
});

test('the map has the colors of the theme', async () => {
  await render(createMap());

  expect(screen.getByTestId('map').props.customMapStyle[0]).toEqual({
    elementType: 'geometry',
    stylers: [{color: '#EDF0F5'}],
  });
});

test('the padding moves the logo clear of the controls', async () => {
  await render(createMap({padding: {top: 99, bottom: 124}}));

  expect(screen.getByTestId('map')).toHaveProp('mapPadding', {top: 99, right: 0, bottom: 124, left: 0});
});

test('a camera that changes before the map is ready is applied once it is', async () => {
  await render(createMap());
  await screen.rerender(createMap({camera: {...CAMERA, zoom: 5}}));

  await fireEvent(screen.getByTestId('map'), 'mapReady');

  expect(mockAnimateCamera.mock.calls).toEqual([[expect.objectContaining({zoom: 5})]]);
});

test.each([
  ['the same camera object leaves the map where the user moved it', CAMERA, 0],
  ['an equal camera object recenters the map', {...CAMERA}, 1],
])('%s', async (_, camera, expectedCallCount) => {
  await render(createMap());
  await fireEvent(screen.getByTestId('map'), 'mapReady');
  mockAnimateCamera.mockClear();

  await screen.rerender(createMap({camera}));

  expect(mockAnimateCamera).toHaveBeenCalledTimes(expectedCallCount);
});

test.each([
  ['an ordinary region', -96, 8, -100, -92],
  ['an iOS region across the antimeridian', 185, 30, 170, 200],
  ['an Android region across the antimeridian', -175, -330, -190, -160],
])('%s is reported from west to east', async (_, longitude, longitudeDelta, west, east) => {
  const onBoundsChange = jest.fn();
  await render(createMap({onBoundsChange}));

  await fireEvent(screen.getByTestId('map'), 'regionChangeComplete', {
    latitude: 50,
    latitudeDelta: 10,
    longitude,
    longitudeDelta,
  });

  expect(onBoundsChange).toHaveBeenCalledWith({west, south: 45, east, north: 55});
});

test('the overlay gets its northeast corner first', async () => {
  await render(createMapWithOverlay());

  expect(screen.getByTestId('overlay').props).toMatchObject({
    image: {uri: 'file:///a.png'},
    bounds: [
      [41, -92],
      [32, -100],
    ],
    opacity: 0.75,
  });
});

test.each([
  ['a new image reuses the native overlay', BOUNDS, true],
  ['new bounds replace the native overlay', {...BOUNDS, west: -101}, false],
])('%s', async (_, bounds, isSameOverlay) => {
  await render(createMapWithOverlay());
  const overlay = screen.getByTestId('overlay');

  await screen.rerender(createMapWithOverlay({uri: 'file:///b.png', bounds}));

  expect(screen.getByTestId('overlay') === overlay).toBe(isSameOverlay);
});

test('the first ring of a polygon is its outline and the others are holes', async () => {
  await render(createMap({polygons: [{id: 'a', rings: [createRing(-96, 36), createRing(-95, 35)]}]}));

  const {coordinates, holes} = screen.getByTestId('polygon').props;

  expect(coordinates[0]).toEqual({latitude: 36, longitude: -96});
  expect(holes[0][0]).toEqual({latitude: 35, longitude: -95});
});

test('a polygon is tappable at its zIndex', async () => {
  const onPress = jest.fn();

  await render(createMap({polygons: [{id: 'a', rings: [createRing(-96, 36)], zIndex: 4, onPress}]}));

  expect(screen.getByTestId('polygon').props).toMatchObject({tappable: true, zIndex: 4, onPress});
});

test('polygons are mounted in the order of their ids', async () => {
  const polygons = ['b', 'a'].map((id, index) => ({id, rings: [createRing(-96, 36)], zIndex: index + 1}));

  await render(createMap({polygons}));

  expect(screen.getAllByTestId('polygon').map(({props}) => props.zIndex)).toEqual([2, 1]);
});

test('the marker view is centered on its coordinates', async () => {
  await render(createMap({marker: {coordinates: CAMERA.center, view: <Text>Dot</Text>}}));

  expect(screen.getByTestId('marker')).toHaveTextContent('Dot');
  expect(screen.getByTestId('marker').props).toMatchObject({
    coordinate: {latitude: 36, longitude: -96},
    anchor: {x: 0.5, y: 0.5},
  });
});

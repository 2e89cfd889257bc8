import axios from 'axios';
import {decode} from 'fast-png';

import {fetchPolygonWarnings} from 'network/nws/alerts';
import {fetchRadarImage, fetchRadarTimes} from 'network/radar/wms';
import {readRecording, readRecordingBytes} from 'tests/recordings/readRecording';
import {createViewport} from 'tests/support/radar';
import {createConstantClient} from 'tests/support/stubClient';
import {findNearbyEchoes} from 'weather/radar/echoes';
import {selectFrameTimes} from 'weather/radar/frames';
import {selectImageArea} from 'weather/radar/imageArea';
import {createExtent} from 'weather/radar/mercator';
import {getReflectivityDbz} from 'weather/radar/reflectivity';
import {POLYGON_WARNING_EVENTS, selectMapWarnings} from 'weather/radar/warnings';

const AREA = selectImageArea(createViewport());

function fetchRecordedTimes() {
  const body = readRecordingBytes('radar/conus_bref_qcd_capabilities.xml').toString();
  return fetchRadarTimes(createConstantClient(body), AREA.region);
}

/** Returns every echo of a recorded image, by placing all of it inside the search radius. */
async function fetchRecordedEchoes(fileName) {
  const data = Uint8Array.from(readRecordingBytes(`radar/${fileName}`)).buffer;
  const png = await fetchRadarImage(axios.create({adapter: async () => ({status: 200, data})}), AREA, 0);
  return findNearbyEchoes(png, createExtent({x: 0, y: 0}, 1000, 1000), {lat: 0, lon: 0});
}

test('the recorded capabilities list 60 times', async () => {
  expect(await fetchRecordedTimes()).toHaveLength(60);
});

test('the recorded times give a loop of the last hour', async () => {
  const times = selectFrameTimes(await fetchRecordedTimes(), Date.parse('2026-09-26T15:51:00Z'));

  expect(times.map(time => new Date(time).toISOString().slice(11, 16)).join(' ')).toBe(
    '15:47 15:45 15:40 15:33 15:29 15:23 15:20 15:14 15:10 15:04 15:00 14:54',
  );
});

test('the recorded frame has 6,923 echoes, the strongest below 50 dBZ', async () => {
  const echoes = await fetchRecordedEchoes('conus_bref_qcd_frame.png');

  expect(echoes).toHaveLength(6923);
  expect(Math.max(...echoes.map(({dbz}) => dbz))).toBeLessThan(50);
});

test('the image of an expired time is a valid PNG file without echoes', async () => {
  expect(await fetchRecordedEchoes('conus_bref_qcd_expired_time.png')).toEqual([]);
});

test('each color of the recorded legend from 0 to 74 dBZ maps to its reflectivity within 1 dBZ', () => {
  const {data, width} = decode(readRecordingBytes('radar/reflectivity_legend.png'));
  const errorsDbz = Array.from({length: 75}, (_, dbz) => {
    const offset = 4 * (4 * width + 5 * (dbz + 25));
    return Math.abs(getReflectivityDbz([...data.slice(offset, offset + 3)]) - dbz);
  });

  expect(Math.max(...errorsDbz)).toBeLessThanOrEqual(1);
});

test('the service knows each requested event name', () => {
  expect(readRecording('nws/alerts/types-2026.json').eventTypes).toEqual(
    expect.arrayContaining(POLYGON_WARNING_EVENTS),
  );
});

test('the requested events include each recorded weather warning that has a polygon', async () => {
  const client = createConstantClient(readRecording('nws/alerts/active-nationwide-2026-07-15.json'));

  const events = selectMapWarnings(await fetchPolygonWarnings(client), []).map(({event}) => event);

  expect(events.filter(event => !POLYGON_WARNING_EVENTS.includes(event))).toEqual(['Civil Emergency Message']);
});

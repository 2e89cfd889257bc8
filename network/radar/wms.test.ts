import axios from 'axios';

import {fetchRadarImage, fetchRadarTimes} from 'network/radar/wms';
import {createPng, createViewport} from 'tests/support/radar';
import {createConstantClient, createStubClient} from 'tests/support/stubClient';
import {selectImageArea} from 'weather/radar/imageArea';

const AREA = selectImageArea(createViewport());
const TIME = Date.parse('2026-05-19T18:38:07Z');
const EXCEPTION = '<ServiceExceptionReport><ServiceException code="LayerNotDefined"/></ServiceExceptionReport>';

function createCapabilities(timeList) {
  const layer = `<Layer><Layer><Dimension name="time">${timeList}</Dimension></Layer></Layer>`;
  return `<WMS_Capabilities><Capability>${layer}</Capability></WMS_Capabilities>`;
}

function createBinaryClient(data, urls = []) {
  const adapter = async config => {
    urls.push(decodeURIComponent(axios.getUri(config)));
    return {status: 200, config, headers: {}, data};
  };
  return axios.create({adapter});
}

test('the times come from the capabilities of the region', async () => {
  const body = createCapabilities('1970-01-01T00:00:01.000Z,1970-01-01T00:02:00Z');
  const {client, requests} = createStubClient(() => ({body}));

  expect(await fetchRadarTimes(client, {id: 'guam'})).toEqual([1000, 120_000]);
  expect(requests[0].url).toBe(
    'https://opengeo.ncep.noaa.gov/geoserver/guam/guam_bref_qcd/ows?service=WMS&version=1.3.0&request=GetCapabilities',
  );
});

test.each([
  ['a service exception', EXCEPTION],
  ['an empty body', ''],
  ['an empty time list', createCapabilities('')],
  ['an invalid time', createCapabilities('yesterday')],
])('capabilities with %s are rejected', async (_, body) => {
  await expect(fetchRadarTimes(createConstantClient(body), AREA.region)).rejects.toMatchObject({name: 'ZodError'});
});

test('an image is requested in Web Mercator for the exact time', async () => {
  const urls = [];

  await fetchRadarImage(createBinaryClient(createPng(), urls), AREA, TIME);

  expect(urls).toEqual([
    'https://opengeo.ncep.noaa.gov/geoserver/conus/conus_bref_qcd/ows?service=WMS&version=1.3.0&request=GetMap' +
      '&layers=conus_bref_qcd&styles=&crs=EPSG:3857&bbox=-11114555,3757033,-10175297,5009377&width=768&height=1024' +
      '&format=image/png&transparent=true&time=2026-05-19T18:38:07.000Z',
  ]);
});

test.each([
  ['a service exception', new TextEncoder().encode(EXCEPTION).buffer],
  ['an empty body', new ArrayBuffer(0)],
  ['a truncated file', createPng().slice(0, -1)],
])('%s with status 200 is not an image', async (_, body) => {
  await expect(fetchRadarImage(createBinaryClient(body), AREA, TIME)).rejects.toThrow('is not a complete PNG file');
});

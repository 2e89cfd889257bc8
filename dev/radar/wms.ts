import {type FakeRequest, type FakeResponse, getListParameter, HttpError} from 'dev/providers/http';
import {floorToStep} from 'dev/providers/math';
import type {Simulation} from 'dev/providers/simulation';
import {renderRadarImage} from 'dev/radar/radarImage';
import {getStorms} from 'dev/radar/storms';
import {MINUTE_MS, SECOND_MS} from 'utils/time';
import type {Extent} from 'weather/radar/mercator';

const FRAME_COUNT = 60;
const FRAME_INTERVAL_MS = 2 * MINUTE_MS;
const PUBLICATION_DELAY_MS = 2.5 * MINUTE_MS;

/** Oldest first. The intervals are irregular, as on the real server. */
function getFrameTimes(now: number): number[] {
  const newestTime = floorToStep(now - PUBLICATION_DELAY_MS, FRAME_INTERVAL_MS);
  return Array.from({length: FRAME_COUNT}, (_, index) => {
    const time = newestTime - (FRAME_COUNT - 1 - index) * FRAME_INTERVAL_MS;
    // Pseudorandom, and the same for one frame in every response.
    const jitterSeconds = ((time / FRAME_INTERVAL_MS) * 7) % 19;
    return time + jitterSeconds * SECOND_MS;
  });
}

export function serveRadarTimes({pathParams: [layerName = ''], now}: FakeRequest): FakeResponse {
  const timestamps = getFrameTimes(now).map(time => new Date(time).toISOString());
  const body = `<?xml version="1.0" encoding="UTF-8"?>
    <WMS_Capabilities version="1.3.0" xmlns="http://www.opengis.net/wms">
      <Capability>
        <Layer>
          <CRS>EPSG:3857</CRS>
          <Layer>
            <Name>${layerName}</Name>
            <Dimension name="time" units="ISO8601" nearestValue="1">${timestamps.join(',')}</Dimension>
          </Layer>
        </Layer>
      </Capability>
    </WMS_Capabilities>`;
  return {status: 200, contentType: 'text/xml', body};
}

function parseExtent(query: URLSearchParams): Extent {
  const [minX = NaN, minY = NaN, maxX = NaN, maxY = NaN] = getListParameter(query, 'bbox')?.map(Number) ?? [];
  if (query.get('crs') !== 'EPSG:3857' || !(minX < maxX && minY < maxY)) {
    throw new HttpError(400, 'Parameter bbox is not a non-empty EPSG:3857 extent');
  }
  return {minX, minY, maxX, maxY};
}

/** An unlisted time yields a transparent image, as an expired one does on the real server. */
export function serveRadarImage({query, now}: FakeRequest, simulation: Simulation): FakeResponse {
  const time = Date.parse(query.get('time') ?? '');
  const storms = getFrameTimes(now).includes(time) ? getStorms(simulation, time) : [];
  const size = {width: Number(query.get('width')), height: Number(query.get('height'))};
  return {status: 200, contentType: 'image/png', body: renderRadarImage(storms, parseExtent(query), size)};
}

import type {AxiosInstance} from 'axios';

import {fetchRadarImage, fetchRadarTimes} from 'network/radar/wms';
import type {Coordinates} from 'types/location';
import {type Echo, findNearbyEchoes, getSearchArea} from 'weather/radar/echoes';
import {isLoopOutdated} from 'weather/radar/frames';

export interface NearbyEchoes {
  /** The time of the image, in epoch milliseconds. */
  time: number;
  echoes: Echo[];
}

/** Requests its own small image: the frames of the loop are slow to decode and need not contain `coordinates`. */
export async function fetchNearbyEchoes(
  client: AxiosInstance,
  coordinates: Coordinates,
  now: number,
  signal?: AbortSignal,
): Promise<NearbyEchoes> {
  const area = getSearchArea(coordinates);
  if (!area) {
    throw new RangeError('coordinates lie outside every radar region');
  }
  const time = Math.max(...(await fetchRadarTimes(client, area.region, signal)));
  if (isLoopOutdated(time, now)) {
    throw new RangeError(`The newest radar time ${time} is too old at now ${now}`);
  }
  const png = await fetchRadarImage(client, area, time, signal);
  return {time, echoes: findNearbyEchoes(png, area.extent, coordinates)};
}

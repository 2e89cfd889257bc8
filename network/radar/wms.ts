import type {AxiosInstance} from 'axios';
import {XMLParser} from 'fast-xml-parser';
import {z} from 'zod';

import {timestampSchema} from 'types/timestamp';
import type {ImageArea} from 'weather/radar/imageArea';
import type {RadarRegion} from 'weather/radar/regions';

const WMS_PARAMETERS = {service: 'WMS', version: '1.3.0'};

const PNG_SIGNATURE = [0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a];
/** The type and the checksum of the IEND chunk. */
const PNG_TRAILER = [0x49, 0x45, 0x4e, 0x44, 0xae, 0x42, 0x60, 0x82];

/** The server reports errors as XML with status 200. */
class InvalidImageError extends Error {
  override readonly name = 'InvalidImageError';

  constructor(byteLength: number) {
    super(`The response body of ${byteLength} bytes is not a complete PNG file`);
  }
}

const timeListSchema = z
  .string()
  .transform(text => text.split(','))
  .pipe(z.array(timestampSchema.transform(Date.parse)));

/** The endpoint of one layer lists only that layer, inside a root layer. Time is its only dimension. */
const capabilitiesSchema = z.object({
  WMS_Capabilities: z.object({
    Capability: z.object({Layer: z.object({Layer: z.object({Dimension: timeListSchema})})}),
  }),
});

/** Quality-controlled base reflectivity. */
function getLayerName({id}: RadarRegion): string {
  return `${id}_bref_qcd`;
}

function getLayerUrl(region: RadarRegion): string {
  return `https://opengeo.ncep.noaa.gov/geoserver/${region.id}/${getLayerName(region)}/ows`;
}

/** Returns the times, in epoch milliseconds, for which `region` has an image. */
export async function fetchRadarTimes(
  client: AxiosInstance,
  region: RadarRegion,
  signal?: AbortSignal,
): Promise<number[]> {
  const params = {...WMS_PARAMETERS, request: 'GetCapabilities'};
  const {data} = await client.get<string>(getLayerUrl(region), {params, responseType: 'text', signal});
  return capabilitiesSchema.parse(new XMLParser().parse(data)).WMS_Capabilities.Capability.Layer.Layer.Dimension;
}

function isCompletePng(bytes: Uint8Array): boolean {
  return (
    PNG_SIGNATURE.every((byte, index) => bytes[index] === byte) &&
    PNG_TRAILER.every((byte, index) => bytes[bytes.length - PNG_TRAILER.length + index] === byte)
  );
}

/** Returns a PNG file in Web Mercator, the projection of the map. `time` must be a recently listed time. */
export async function fetchRadarImage(
  client: AxiosInstance,
  {region, extent, width, height}: ImageArea,
  time: number,
  signal?: AbortSignal,
): Promise<ArrayBuffer> {
  const params = {
    ...WMS_PARAMETERS,
    request: 'GetMap',
    layers: getLayerName(region),
    styles: '',
    crs: 'EPSG:3857',
    bbox: [extent.minX, extent.minY, extent.maxX, extent.maxY].map(Math.round).join(','),
    width,
    height,
    format: 'image/png',
    transparent: true,
    time: new Date(time).toISOString(),
  };
  const {data} = await client.get<ArrayBuffer>(getLayerUrl(region), {params, responseType: 'arraybuffer', signal});
  const bytes = new Uint8Array(data);
  if (!isCompletePng(bytes)) {
    throw new InvalidImageError(bytes.length);
  }
  return data;
}

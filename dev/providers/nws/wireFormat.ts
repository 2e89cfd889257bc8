import type {County} from 'dev/providers/geography/counties';
import {NWS} from 'dev/providers/hosts';
import {createJsonResponse, type FakeResponse, HttpError} from 'dev/providers/http';
import {roundToStep} from 'dev/providers/math';
import {type Coordinates, coordinatesSchema} from 'types/location';

export type ZoneType = 'county' | 'forecast' | 'fire';

const POINT_PATTERN = /^(-?\d+(?:\.\d{1,4})?),(-?\d+(?:\.\d{1,4})?)$/;
const LONG_LINE_PATTERN = /(?=.{69})(.{1,68}) /g;

export function createGeoJsonResponse(body: object): FakeResponse {
  return createJsonResponse(body, 'application/geo+json');
}

export function createPointFeature({lat, lon}: Coordinates, properties: object): object {
  const coordinates = [roundToStep(lon, 0.0001), roundToStep(lat, 0.0001)];
  return {type: 'Feature', geometry: {type: 'Point', coordinates}, properties};
}

export function createQuantity(unit: string, value: number | null): {unitCode: string; value: number | null} {
  return {unitCode: `wmoUnit:${unit}`, value: value === null ? null : roundToStep(value, 0.001)};
}

export function getZoneCode(county: County, zoneType: ZoneType): string {
  return {county: county.code, forecast: county.forecastZone, fire: county.fireZone}[zoneType];
}

export function getZoneUrl(county: County, zoneType: ZoneType): string {
  return `${NWS.origin}/zones/${zoneType}/${getZoneCode(county, zoneType)}`;
}

export function getIconUrl(iconPath: string, isDaytime: boolean, size: 'small' | 'medium'): string {
  return `${NWS.origin}/icons/land/${isDaytime ? 'day' : 'night'}/${iconPath}?size=${size}`;
}

/** NWS redirects a point with more than 4 decimals. The fake refuses it, so that the extra round trip is noticed. */
export function parsePoint(text: string): Coordinates {
  const [, lat, lon] = POINT_PATTERN.exec(text) ?? [];
  const {data} = coordinatesSchema.safeParse({lat: Number(lat), lon: Number(lon)});
  if (!data) {
    throw new HttpError(400, 'Parameter "point" must be "lat,lon" with at most 4 decimals', 'InvalidParameter');
  }
  return data;
}

/** Joins `paragraphs` with blank lines and hard-wraps them at 68 columns, as in NWS text products. */
export function formatProductText(paragraphs: string[]): string {
  return paragraphs.join('\n\n').replace(LONG_LINE_PATTERN, '$1\n');
}

import {COUNTIES, type County} from 'dev/providers/geography/counties';
import {parseGridpoint} from 'dev/providers/geography/offices';
import {NWS} from 'dev/providers/hosts';
import type {FakeRequest, FakeResponse} from 'dev/providers/http';
import {createGeoJsonResponse, createPointFeature, createQuantity} from 'dev/providers/nws/wireFormat';
import type {Coordinates} from 'types/location';
import {getDistanceKm} from 'utils/coordinates';

interface Station extends Coordinates {
  id: string;
  name: string;
  county: County;
}

const DEFAULT_STATION_COUNT = 8;
/** About 6 mi northeast of the county's town. */
const STATION_OFFSET_DEG = {lat: 0.05, lon: 0.085};

function createStation(county: County, countyIndex: number): Station {
  const {countyCode, stationId, stationName} = county.referenceCity;
  const hasCity = countyCode === county.code;
  return {
    // The base-36 index starts with a digit, so it differs from every id of the city table.
    id: hasCity ? stationId : `K${countyIndex.toString(36).toUpperCase().padStart(3, '0')}`,
    name: hasCity ? stationName : `${county.town} ${countyIndex % 2 === 0 ? 'Regional' : 'Municipal'} Airport`,
    lat: county.lat + STATION_OFFSET_DEG.lat,
    lon: county.lon + STATION_OFFSET_DEG.lon,
    county,
  };
}

/** One station per county. */
export const STATIONS = COUNTIES.map(createStation);

export function getStationUrl({id}: Station): string {
  return `${NWS.origin}/stations/${id}`;
}

export function serveStations({pathParams, query}: FakeRequest): FakeResponse {
  const {office, center} = parseGridpoint(pathParams);
  const nearestStations = STATIONS.filter(({county}) => county.referenceCity.officeId === office.id)
    .map(station => ({station, distanceKm: getDistanceKm(center, station)}))
    .sort((a, b) => a.distanceKm - b.distanceKm)
    .slice(0, Number(query.get('limit') ?? DEFAULT_STATION_COUNT));
  return createGeoJsonResponse({
    type: 'FeatureCollection',
    features: nearestStations.map(({station, distanceKm}) =>
      createPointFeature(station, {
        '@id': getStationUrl(station),
        stationIdentifier: station.id,
        name: station.name,
        timeZone: station.county.referenceCity.timeZone,
        distance: createQuantity('m', distanceKm * 1000),
      }),
    ),
    observationStations: nearestStations.map(({station}) => getStationUrl(station)),
  });
}

import {COUNTIES, type County, hasListedCity} from 'dev/providers/geography/counties';
import {OFFICES, parseGridpoint} from 'dev/providers/geography/offices';
import {NWS} from 'dev/providers/hosts';
import type {FakeRequest, FakeResponse} from 'dev/providers/http';
import {createGeoJsonResponse, createPointFeature, createQuantity} from 'dev/providers/nws/wireFormat';
import type {Coordinates} from 'types/location';
import {getDistanceKm} from 'utils/coordinates';

interface Station extends Coordinates {
  id: string;
  name: string;
  officeId: string;
}

const DEFAULT_STATION_COUNT = 8;
/** About 6 mi northeast of the county's town. */
const STATION_OFFSET_DEG = {lat: 0.05, lon: 0.085};
/** About 21 mi. */
const REMOTE_STATION_OFFSET_DEG = 0.3;

function createAirport(county: County, countyIndex: number): Station {
  const {officeId, stationId, stationName} = county.referenceCity;
  const hasCity = hasListedCity(county);
  return {
    // The base-36 index starts with a digit, so it differs from every id of the city table.
    id: hasCity ? stationId : `K${countyIndex.toString(36).toUpperCase().padStart(3, '0')}`,
    name: hasCity ? stationName : `${county.town} ${countyIndex % 2 === 0 ? 'Regional' : 'Municipal'} Airport`,
    lat: county.lat + STATION_OFFSET_DEG.lat,
    lon: county.lon + STATION_OFFSET_DEG.lon,
    officeId,
  };
}

/** Each list has this station north of its grid cell, so that a point in a large county has a station in range too. */
function createRemoteStation(officeId: string, {lat, lon}: Coordinates): Station {
  return {id: `${officeId}R1`, name: 'North Ridge', lat: lat + REMOTE_STATION_OFFSET_DEG, lon, officeId};
}

/** One per county. */
const AIRPORTS = COUNTIES.map(createAirport);
export const STATIONS = [...AIRPORTS, ...OFFICES.map(({id, city}) => createRemoteStation(id, city))];

export function getStationUrl({id}: Station): string {
  return `${NWS.origin}/stations/${id}`;
}

export function serveStations({pathParams, query}: FakeRequest): FakeResponse {
  const {office, center} = parseGridpoint(pathParams);
  const airports = AIRPORTS.filter(({officeId}) => officeId === office.id);
  const nearestStations = [...airports, createRemoteStation(office.id, center)]
    .map(station => ({station, distanceKm: getDistanceKm(center, station)}))
    .sort((first, second) => first.distanceKm - second.distanceKm)
    .slice(0, Number(query.get('limit') ?? DEFAULT_STATION_COUNT));
  return createGeoJsonResponse({
    type: 'FeatureCollection',
    features: nearestStations.map(({station, distanceKm}) =>
      createPointFeature(station, {
        '@id': getStationUrl(station),
        stationIdentifier: station.id,
        name: station.name,
        timeZone: office.city.timeZone,
        distance: createQuantity('m', distanceKm * 1000),
      }),
    ),
    observationStations: nearestStations.map(({station}) => getStationUrl(station)),
  });
}

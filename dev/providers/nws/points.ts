import {findCounty} from 'dev/providers/geography/counties';
import {findGridCell, getCountyOffice} from 'dev/providers/geography/offices';
import {NWS} from 'dev/providers/hosts';
import {type FakeRequest, type FakeResponse, HttpError} from 'dev/providers/http';
import {
  createGeoJsonResponse,
  createPointFeature,
  createQuantity,
  getZoneUrl,
  parsePoint,
} from 'dev/providers/nws/wireFormat';
import type {Simulation} from 'dev/providers/simulation';
import {getDistanceKm} from 'utils/coordinates';

export function servePoint({pathParams: [pointText = '']}: FakeRequest, simulation: Simulation): FakeResponse {
  const point = parsePoint(pointText);
  const county = findCounty(point);
  if (!county) {
    throw new HttpError(404, 'The point is outside the United States', 'InvalidPoint');
  }
  simulation.knownCounties.add(county);
  const office = getCountyOffice(county);
  const cell = findGridCell(office, point);
  const gridUrl = cell && `${NWS.origin}/gridpoints/${cell.gridId}/${cell.gridX},${cell.gridY}`;
  return createGeoJsonResponse(
    createPointFeature(point, {
      '@id': `${NWS.origin}/points/${pointText}`,
      cwa: office.id,
      type: 'land',
      forecastOffice: `${NWS.origin}/offices/${office.id}`,
      ...(cell ?? {gridId: null, gridX: null, gridY: null}),
      forecast: gridUrl && `${gridUrl}/forecast`,
      forecastHourly: gridUrl && `${gridUrl}/forecast/hourly`,
      forecastGridData: gridUrl,
      observationStations: gridUrl && `${gridUrl}/stations`,
      relativeLocation: createPointFeature(county, {
        city: county.town,
        state: county.state,
        distance: createQuantity('m', getDistanceKm(point, county) * 1000),
      }),
      forecastZone: getZoneUrl(county, 'forecast'),
      county: getZoneUrl(county, 'county'),
      fireWeatherZone: getZoneUrl(county, 'fire'),
      timeZone: county.referenceCity.timeZone,
    }),
  );
}

import {CITIES, type City} from 'dev/providers/geography/cities';
import {COUNTIES, type County} from 'dev/providers/geography/counties';
import {HttpError} from 'dev/providers/http';
import type {Coordinates, GridCell} from 'types/location';

/** A forecast office. All its counties have the same weather. */
export interface Office {
  id: string;
  /** Four letters, such as `KBOU`. */
  wmoId: string;
  city: City;
  counties: County[];
  /** The center of grid cell 0,0, southwest of every county. */
  gridOrigin: Coordinates;
}

/** About 2.5 km. */
const GRID_STEP_DEG = 0.0225;
const GRID_MARGIN_DEG = 0.2;
/** American Samoa has alerts but no forecast grid. */
const OFFICE_WITHOUT_GRID = 'PPG';

function createOffice(city: City): Office {
  const counties = COUNTIES.filter(({referenceCity}) => referenceCity.officeId === city.officeId);
  const gridOrigin = {
    lat: Math.min(...counties.map(({bounds}) => bounds.south)) - GRID_MARGIN_DEG,
    lon: Math.min(...counties.map(({bounds}) => bounds.west)) - GRID_MARGIN_DEG,
  };
  return {id: city.officeId, wmoId: city.stationId.charAt(0) + city.officeId, city, counties, gridOrigin};
}

/** Where several cities share an office, it is located in the first. */
function isOfficeCity(city: City): boolean {
  return city === CITIES.find(({officeId}) => officeId === city.officeId);
}

export const OFFICES = CITIES.filter(isOfficeCity).map(createOffice);

export function getOffice(officeId: string | undefined): Office {
  const office = OFFICES.find(({id}) => id === officeId);
  if (!office) {
    throw new HttpError(404, `No office has the id ${String(officeId)}`);
  }
  return office;
}

export function getCountyOffice(county: County): Office {
  return getOffice(county.referenceCity.officeId);
}

export function findGridCell({id, gridOrigin}: Office, {lat, lon}: Coordinates): GridCell | null {
  const gridX = Math.round((lon - gridOrigin.lon) / GRID_STEP_DEG);
  const gridY = Math.round((lat - gridOrigin.lat) / GRID_STEP_DEG);
  return id === OFFICE_WITHOUT_GRID ? null : {gridId: id, gridX, gridY};
}

/** The inverse of `findGridCell`, for the office, x and y of a `/gridpoints` path. */
export function parseGridpoint([officeId, gridX, gridY]: string[]): {office: Office; center: Coordinates} {
  const office = getOffice(officeId);
  const {lat, lon} = office.gridOrigin;
  return {office, center: {lat: lat + Number(gridY) * GRID_STEP_DEG, lon: lon + Number(gridX) * GRID_STEP_DEG}};
}

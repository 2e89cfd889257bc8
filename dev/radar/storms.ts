import {type Office, OFFICES} from 'dev/providers/geography/offices';
import {getModulo} from 'dev/providers/math';
import {RAIN, SHOWERS, SNOW, THUNDERSTORMS} from 'dev/providers/model/phenomena';
import {getProfile} from 'dev/providers/model/profiles';
import type {WeatherEvent} from 'dev/providers/model/weatherProfile';
import type {Simulation} from 'dev/providers/simulation';
import {sampleNoise} from 'dev/radar/noise';
import {HOUR_MS} from 'utils/time';
import {createExtent, type Extent, getMetersPerGroundKm, projectCoordinates} from 'weather/radar/mercator';

export interface Storm {
  /** Contains all of its echoes. */
  extent: Extent;
  getDbz: (x: number, y: number) => number;
}

/** An ellipse of echoes that weaken toward its edge. */
interface StormShape {
  halfWidthKm: number;
  halfLengthKm: number;
  centerDbz: number;
  noiseDbz: number;
  /** The width of the largest features of the noise. */
  cellSizeKm: number;
}

const SHAPES = new Map<WeatherEvent['phenomenon'], StormShape>([
  [THUNDERSTORMS, {halfWidthKm: 64, halfLengthKm: 200, centerDbz: 47, noiseDbz: 36, cellSizeKm: 48}],
  [RAIN, {halfWidthKm: 150, halfLengthKm: 290, centerDbz: 33, noiseDbz: 18, cellSizeKm: 56}],
  [SNOW, {halfWidthKm: 120, halfLengthKm: 210, centerDbz: 22, noiseDbz: 13, cellSizeKm: 40}],
  [SHOWERS, {halfWidthKm: 110, halfLengthKm: 280, centerDbz: 7, noiseDbz: 52, cellSizeKm: 30}],
]);

const SPEED_KMH = 50;
/** Kilometers east per kilometer north, which tilts a storm as a cold front does. */
const TILT = 0.36;
/** A storm returns to the west after this long, so that the radar has echoes at any later time. */
const CYCLE_HOURS = 8;
const INITIAL_DISTANCES_KM = {inProgress: 12, laterToday: 58, laterDay: 110};

/** Of the events on later days, only showers are already visible, in the distance. */
function getShape({dayIndex, phenomenon}: WeatherEvent): StormShape | undefined {
  return dayIndex === undefined || phenomenon === SHOWERS ? SHAPES.get(phenomenon) : undefined;
}

/** Returns how far west of the city the storm of `event` is when the profile starts. */
function getInitialDistanceKm({dayIndex, hours: [startHour]}: WeatherEvent): number {
  if (dayIndex !== undefined) {
    return INITIAL_DISTANCES_KM.laterDay;
  }
  return startHour > 0 ? INITIAL_DISTANCES_KM.laterToday : INITIAL_DISTANCES_KM.inProgress;
}

function createStorm({city}: Office, shape: StormShape, offsetKm: number, elapsedHours: number): Storm {
  const {halfWidthKm, halfLengthKm, centerDbz, noiseDbz, cellSizeKm} = shape;
  const metersPerKm = getMetersPerGroundKm(city.lat);
  const origin = projectCoordinates(city);
  const center = {x: origin.x + offsetKm * metersPerKm, y: origin.y};
  const noiseScale = 16 / cellSizeKm;
  // Cells travel along the line, and each office samples its own part of the noise.
  const noiseOffset = 10 * city.lon - 8 * elapsedHours;
  return {
    extent: createExtent(center, 2 * (halfWidthKm + TILT * halfLengthKm) * metersPerKm, 2 * halfLengthKm * metersPerKm),
    getDbz: (x, y) => {
      const eastKm = (x - center.x) / metersPerKm;
      const northKm = (y - center.y) / metersPerKm;
      const across = (eastKm - TILT * northKm) / halfWidthKm;
      const along = northKm / halfLengthKm;
      const falloff = across * across + along * along * along * along;
      if (falloff >= 1) {
        return -Infinity;
      }
      const noise = sampleNoise(eastKm * noiseScale + 10 * city.lat, northKm * noiseScale + noiseOffset);
      return centerDbz + noiseDbz * noise - (centerDbz + noiseDbz) * falloff;
    },
  };
}

/** Returns one storm for each office whose profile begins with precipitation. */
export function getStorms({profileName, startTime}: Simulation, time: number): Storm[] {
  const elapsedHours = getModulo((time - startTime) / HOUR_MS + CYCLE_HOURS / 2, CYCLE_HOURS) - CYCLE_HOURS / 2;
  return OFFICES.flatMap(office => {
    const [event] = getProfile(profileName, office).events;
    const shape = event && getShape(event);
    return shape
      ? [createStorm(office, shape, SPEED_KMH * elapsedHours - getInitialDistanceKm(event), elapsedHours)]
      : [];
  });
}

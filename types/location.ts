import {z} from 'zod';

import {timestampSchema} from 'types/timestamp';

export const CURRENT_LOCATION_ID = 'current';
/** The current location does not count toward this limit. */
export const MAX_SAVED_LOCATIONS = 10;

export const coordinatesSchema = z.object({lat: z.number().min(-90).max(90), lon: z.number().min(-180).max(180)});
export type Coordinates = z.infer<typeof coordinatesSchema>;

const gridCellSchema = z.object({gridId: z.string(), gridX: z.int(), gridY: z.int()});
export type GridCell = z.infer<typeof gridCellSchema>;

export const zoneCodesSchema = z.object({
  forecastZone: z.string(),
  county: z.string().nullable(),
  fireZone: z.string().nullable(),
});
export type ZoneCodes = z.infer<typeof zoneCodesSchema>;

/** The part of a point lookup that is too coarse to reveal a position. */
const serviceAreaSchema = z.object({
  zones: zoneCodesSchema,
  timeZone: z.string(),
  /** The forecast office that writes the discussion, such as `BOU`. */
  officeId: z.string().nullable(),
  /** For example `Hoboken, NJ`. It can lie in another state than the point. */
  nearestTown: z.string().nullable(),
});
export type ServiceArea = z.infer<typeof serviceAreaSchema>;

/** The result of a point lookup. `grid` is null where the service issues alerts but no forecast. */
export interface ForecastPoint {
  area: ServiceArea;
  grid: GridCell | null;
}

/** For the current location, `coordinates`, `isPositionUncertain`, `grid` and `pointCheckedAt` exist in memory only. */
export const savedLocationSchema = z.object({
  id: z.string().min(1),
  name: z.string().min(1),
  isCurrent: z.boolean(),
  monitorAlerts: z.boolean(),
  createdAt: timestampSchema,
  /** Rounded to 4 decimals. Null for the current location until the position has been read. */
  coordinates: coordinatesSchema.nullable(),
  /** True while the `coordinates` of the current location are approximate or several minutes old. */
  isPositionUncertain: z.boolean().optional(),
  area: serviceAreaSchema.nullable(),
  /** The zones by which the current location stays monitored until the point lookup names its next `area`. */
  previousZones: zoneCodesSchema.nullish(),
  grid: gridCellSchema.nullable(),
  /** When the point lookup last answered for `coordinates`. With a null `area`, the answer was "not covered". */
  pointCheckedAt: timestampSchema.nullable(),
  /** The observation station that the user chose. Null selects the nearest usable one. */
  stationId: z.string().nullable(),
});
export type SavedLocation = z.infer<typeof savedLocationSchema>;

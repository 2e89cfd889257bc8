import {z} from 'zod';

import type {AlertPolygon} from 'types/alert';
import {coordinatesSchema} from 'types/location';

type Ring = AlertPolygon[number];

/** A triangle and its closing position. */
const MIN_RING_LENGTH = 4;

/** Turf throws on a ring whose last position differs from its first. */
function closeRing(ring: Ring): Ring {
  const [first] = ring;
  const last = ring.at(-1);
  if (!first || !last) {
    return ring;
  }
  const isClosed = first[0] === last[0] && first[1] === last[1];
  return isClosed ? ring : [...ring, first];
}

const positionSchema = z
  .tuple([coordinatesSchema.shape.lon, coordinatesSchema.shape.lat], z.number())
  .transform(([lon, lat]): Ring[number] => [lon, lat]);

const ringSchema = z
  .array(positionSchema)
  .transform(closeRing)
  .refine(ring => ring.length >= MIN_RING_LENGTH);

const polygonSchema = z.array(ringSchema).min(1);

/** Parses a Polygon or MultiPolygon. Any other value gives no polygons, so that the alert covers its whole zones. */
export const geometrySchema: z.ZodType<AlertPolygon[]> = z
  .union([
    z.object({coordinates: polygonSchema}).transform(({coordinates}) => [coordinates]),
    z.object({coordinates: z.array(polygonSchema)}).transform(({coordinates}) => coordinates),
  ])
  .catch([]);

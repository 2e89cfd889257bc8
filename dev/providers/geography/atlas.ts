import type {Feature, FeatureCollection, MultiPolygon, Polygon} from 'geojson';
import {feature} from 'topojson-client';

export type NamedFeature = Feature<Polygon | MultiPolygon, {name: string}>;

/** Converts the collection `objectName` of a TopoJSON `atlas` to GeoJSON features. */
export function readFeatures(atlas: object, objectName: string): NamedFeature[] {
  const collection = feature(atlas as Parameters<typeof feature>[0], objectName) as unknown as FeatureCollection;
  return collection.features as NamedFeature[];
}

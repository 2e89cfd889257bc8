import {booleanPointInPolygon} from '@turf/boolean-point-in-polygon';

/** `zonePaths` have the form `county/IAC113`, because one code can denote both a forecast zone and a fire zone. */
function affectsAnyZone({properties: {affectedZones = []}}, zonePaths) {
  return affectedZones.some(url => zonePaths.some(zonePath => url.endsWith(`/${zonePath}`)));
}

/** Answers `?point=`: a polygon must contain the point, and any other alert must name its forecast zone or county. */
export function filterByPoint(features, {lat, lon}, {forecastZone, county}) {
  return features.filter(feature =>
    feature.geometry
      ? booleanPointInPolygon([lon, lat], feature.geometry)
      : affectsAnyZone(feature, [`forecast/${forecastZone}`, `county/${county}`]),
  );
}

/** Answers `?zone=`, which ignores polygons and zone types. */
export function filterByZoneCodes(features, zoneCodes) {
  return features.filter(feature => affectsAnyZone(feature, zoneCodes));
}

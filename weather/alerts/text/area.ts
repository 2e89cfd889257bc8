import type {Alert} from 'types/alert';
import {getAlertZoneKeys} from 'weather/alerts/warnedArea';

/** The characters that fit on one line of a list row. */
const ROW_LENGTH = 36;

interface ShortAreaOptions {
  /** The names of these zones come first. */
  preferredZoneKeys?: readonly string[];
  /** The first name is always complete, so the result can be longer. */
  targetLength?: number;
}

function getAreaNames(alert: Alert, preferredZoneKeys: readonly string[]): string[] {
  const names = alert.areaDesc
    .split(';')
    .map(name => name.trim())
    .filter(name => name !== '');
  // The service lists names and zones in the same order. A civil authority's `areaDesc` is free text.
  const zoneKeys = getAlertZoneKeys(alert);
  if (zoneKeys.length !== names.length) {
    return names;
  }
  const isPreferred = zoneKeys.map(zoneKey => preferredZoneKeys.includes(zoneKey));
  return [
    ...names.filter((_name, index) => isPreferred[index]),
    ...names.filter((_name, index) => !isPreferred[index]),
  ];
}

function formatNames(names: string[], visibleCount: number): string {
  const visibleText = names.slice(0, visibleCount).join('; ');
  return visibleCount < names.length ? `${visibleText} and ${names.length - visibleCount} more` : visibleText;
}

/** `Creek, OK; Osage, OK and 9 more`. */
export function formatShortArea(
  alert: Alert,
  {preferredZoneKeys = [], targetLength = ROW_LENGTH}: ShortAreaOptions = {},
): string {
  const names = getAreaNames(alert, preferredZoneKeys);
  let visibleCount = names.length;
  while (visibleCount > 1 && formatNames(names, visibleCount).length > targetLength) {
    visibleCount -= 1;
  }
  return formatNames(names, visibleCount);
}

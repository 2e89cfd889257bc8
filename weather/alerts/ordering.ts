import {type Alert, alertCategorySchema, alertSeveritySchema} from 'types/alert';
import {toEpochMs} from 'utils/time';
import {getStartTimestamp} from 'weather/alerts/validity';

const CATEGORIES = alertCategorySchema.options;
const SEVERITIES = alertSeveritySchema.options;

/** Orders by category with warnings first, then by severity with Extreme first, then by earliest start. */
export function compareAlerts(first: Alert, second: Alert): number {
  if (first.category !== second.category) {
    return CATEGORIES.indexOf(first.category) - CATEGORIES.indexOf(second.category);
  }
  if (first.severity !== second.severity) {
    return SEVERITIES.indexOf(first.severity) - SEVERITIES.indexOf(second.severity);
  }
  return toEpochMs(getStartTimestamp(first)) - toEpochMs(getStartTimestamp(second));
}

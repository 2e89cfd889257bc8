import {type Alert, alertCategorySchema, alertSeveritySchema} from 'types/alert';
import {clampValue} from 'utils/math';
import {HOUR_MS, toEpochMs} from 'utils/time';
import {getTimeRange} from 'weather/alerts/validity';

const CATEGORY_WEIGHT = 1000;
const SEVERITY_WEIGHT = 100;
const MAX_DURATION_HOURS = SEVERITY_WEIGHT - 1;

/**
 * A lower number is delivered first. Orders by category, then by severity, then by the time from issue to end, so
 * that a tornado warning precedes a hurricane warning for a million devices.
 */
export function getDeliveryPriority(alert: Alert): number {
  const durationHours = Math.ceil((getTimeRange(alert).endsAt - toEpochMs(alert.sent)) / HOUR_MS);
  return (
    alertCategorySchema.options.indexOf(alert.category) * CATEGORY_WEIGHT +
    alertSeveritySchema.options.indexOf(alert.severity) * SEVERITY_WEIGHT +
    clampValue(durationHours, 0, MAX_DURATION_HOURS)
  );
}

import type {Alert, DamageThreat} from 'types/alert';

export const EMERGENCY_MESSAGE = 'Life-threatening. Act now.';

const EMERGENCY_TITLES = new Map([
  ['Tornado Warning', 'Tornado Emergency'],
  ['Flash Flood Warning', 'Flash Flood Emergency'],
]);

const TORNADO_LABELS: Record<NonNullable<Alert['threats']['tornado']>, string> = {
  possible: 'Tornado possible',
  radarIndicated: 'Tornado indicated by radar',
  observed: 'Tornado observed',
};

const DAMAGE_LABELS: Record<DamageThreat, string> = {
  considerable: 'Considerable damage threat',
  destructive: 'Destructive damage threat',
  catastrophic: 'Catastrophic damage threat',
};

/** An emergency keeps the event name and severity of an ordinary warning. */
export function isEmergency({threats}: Alert): boolean {
  return threats.damage === 'catastrophic';
}

/** The event name, or `Tornado Emergency` or `Flash Flood Emergency`. */
export function getAlertTitle(alert: Alert): string {
  return isEmergency(alert) ? (EMERGENCY_TITLES.get(alert.event) ?? alert.event) : alert.event;
}

/** The threats that have no unit: tornado and damage. */
export function getThreatLabels({threats: {tornado, damage}}: Alert): string[] {
  return [tornado && TORNADO_LABELS[tornado], damage && DAMAGE_LABELS[damage]].filter(label => label !== null);
}

/** Returns the headline that a civil authority wrote, or null for a generated one (`Wind Advisory issued May 19 …`). */
export function getCustomHeadline({event, headline}: Alert): string | null {
  return headline === event || headline.startsWith(`${event} issued `) ? null : headline;
}

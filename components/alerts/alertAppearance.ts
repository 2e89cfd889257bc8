import type {IconName} from 'components/core';
import {ALERT_COLORS, ALERT_TIMELINE_COLORS, type ColorPair} from 'theme';
import type {Alert} from 'types/alert';
import {isEmergency} from 'weather/alerts/text/labels';

/** The three ways in which a category is shown, so that none depends on color alone. */
export interface AlertAppearance extends ColorPair {
  icon: IconName;
  label: string;
}

type AlertLevel = keyof typeof ALERT_COLORS;

const APPEARANCES: Record<AlertLevel, AlertAppearance> = {
  emergency: {...ALERT_COLORS.emergency, icon: 'megaphone', label: 'Emergency'},
  warning: {...ALERT_COLORS.warning, icon: 'warning', label: 'Warning'},
  watch: {...ALERT_COLORS.watch, icon: 'eye', label: 'Watch'},
  advisory: {...ALERT_COLORS.advisory, icon: 'alert-circle', label: 'Advisory'},
  outlook: {...ALERT_COLORS.outlook, icon: 'telescope', label: 'Outlook'},
  other: {...ALERT_COLORS.other, icon: 'information-circle', label: 'Other alert'},
};

const HAZARD_ICONS: {eventPattern: RegExp; icon: IconName}[] = [
  {eventPattern: /thunderstorm/i, icon: 'thunderstorm'},
  {eventPattern: /flood|storm surge|surf|tsunami/i, icon: 'water'},
  {eventPattern: /fire|red flag/i, icon: 'flame'},
  {eventPattern: /blizzard|ice storm|snow|winter/i, icon: 'snow'},
  {eventPattern: /cold|freeze|heat|wind chill/i, icon: 'thermometer'},
];

function getAlertLevel(alert: Alert): AlertLevel {
  return isEmergency(alert) ? 'emergency' : alert.category;
}

/** A warning has the icon of its hazard, if there is one. Every other level keeps the icon that identifies it. */
export function getAlertAppearance(alert: Alert): AlertAppearance {
  const level = getAlertLevel(alert);
  const hazard = HAZARD_ICONS.find(({eventPattern}) => eventPattern.test(alert.event));
  return level === 'warning' && hazard ? {...APPEARANCES.warning, icon: hazard.icon} : APPEARANCES[level];
}

export function getTimelineColor(alert: Alert): string {
  return ALERT_TIMELINE_COLORS[getAlertLevel(alert)];
}

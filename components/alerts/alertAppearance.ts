import type {IconName} from 'components/core';
import {ALERT_COLORS, type ColorPair} from 'theme';
import type {Alert} from 'types/alert';
import {isEmergency} from 'weather/alerts/text/labels';

/** The three ways in which a category is shown, so that none depends on color alone. */
export interface AlertAppearance extends ColorPair {
  icon: IconName;
  label: string;
}

const APPEARANCES: Record<keyof typeof ALERT_COLORS, AlertAppearance> = {
  emergency: {...ALERT_COLORS.emergency, icon: 'megaphone', label: 'Emergency'},
  warning: {...ALERT_COLORS.warning, icon: 'warning', label: 'Warning'},
  watch: {...ALERT_COLORS.watch, icon: 'eye', label: 'Watch'},
  advisory: {...ALERT_COLORS.advisory, icon: 'alert-circle', label: 'Advisory'},
  outlook: {...ALERT_COLORS.outlook, icon: 'telescope', label: 'Outlook'},
  other: {...ALERT_COLORS.other, icon: 'information-circle', label: 'Other alert'},
};

export function getAlertAppearance(alert: Alert): AlertAppearance {
  return APPEARANCES[isEmergency(alert) ? 'emergency' : alert.category];
}

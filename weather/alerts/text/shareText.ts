import type {Alert} from 'types/alert';
import {joinParts} from 'utils/text';
import type {TimeFormat} from 'utils/timeFormat';
import {getAlertTitle} from 'weather/alerts/text/labels';
import {getAlertSections} from 'weather/alerts/text/sections';
import {formatIssuerTiming} from 'weather/alerts/text/timing';

/** Contains nothing about the user's location. The times name their zone, because the recipient's can differ. */
export function formatShareText(alert: Alert, now: number, format: TimeFormat): string {
  const {what, where, whatToDo} = getAlertSections(alert, now, format);
  return joinParts(
    [
      `${getAlertTitle(alert)}\n${formatIssuerTiming(alert, now, format.is24Hour)}`,
      `What: ${what}`,
      where && `Where: ${where}`,
      whatToDo && `What to do: ${whatToDo}`,
      alert.headline.includes(alert.sender) ? alert.headline : `${alert.headline} (${alert.sender})`,
    ],
    '\n\n',
  );
}

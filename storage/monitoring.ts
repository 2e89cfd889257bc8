import {z} from 'zod';

import {parseRecords, type PersistentStore, type StoredFormat} from 'storage/persistentStore';
import {type NotificationRecord, notificationRecordSchema} from 'weather/alerts/notification/records';

const monitoringStateSchema = z.object({
  /** `relay` pushes the alerts, and in `local` mode the phone requests them. Null while nothing is monitored. */
  mode: z.enum(['relay', 'local']).nullable().catch(null),
  /** Epoch milliseconds of the last successful local check or relay health check. */
  checkedAt: z.number().nullable().catch(null),
  /** The last request that the relay accepted. Null when the relay's state is unknown. */
  subscription: z.object({requestKey: z.string(), syncedAt: z.number()}).nullable().catch(null),
  /** The tokens whose subscriptions are still to be deleted. */
  obsoleteTokens: z.array(z.string()).catch([]),
});
export type MonitoringState = z.infer<typeof monitoringStateSchema>;

export const MONITORING_FORMAT: StoredFormat<MonitoringState> = {
  key: 'monitoring',
  version: 1,
  defaultValue: monitoringStateSchema.parse({}),
  parse: data => ({value: monitoringStateSchema.parse(data), isComplete: true}),
};

export const NOTIFIED_ALERTS_FORMAT: StoredFormat<NotificationRecord[]> = {
  key: 'notifiedAlerts',
  version: 1,
  defaultValue: [],
  parse: data => parseRecords(data, notificationRecordSchema),
};

export function updateMonitoringState(
  store: PersistentStore<MonitoringState>,
  changes: Partial<MonitoringState>,
): void {
  store.update(state => ({...state, ...changes}));
}

import type {PersistentStore, StoredFormat} from 'storage/persistentStore';
import {type Settings, settingsSchema} from 'types/settings';

export const SETTINGS_FORMAT: StoredFormat<Settings> = {
  key: 'settings',
  version: 1,
  defaultValue: settingsSchema.parse({}),
  parse: data => ({value: settingsSchema.parse(data), isComplete: true}),
};

export function updateSettings(store: PersistentStore<Settings>, changes: Partial<Settings>): void {
  store.update(settings => ({...settings, ...changes}));
}

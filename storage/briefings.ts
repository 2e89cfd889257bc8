import {parseRecords, type PersistentStore, type StoredFormat} from 'storage/persistentStore';
import {type Briefing, type BriefingDraft, briefingSchema, MAX_BRIEFINGS} from 'types/briefing';
import {createId} from 'utils/id';
import {DAYS_PER_WEEK} from 'utils/time';

export type BriefingStore = PersistentStore<Briefing[]>;

export const BRIEFINGS_FORMAT: StoredFormat<Briefing[]> = {
  key: 'briefings',
  version: 1,
  defaultValue: [],
  parse: data => parseRecords(data, briefingSchema),
};

/**
 * Adds or replaces the briefing with `id` and keeps the list in order of time. Returns false, and changes nothing, when
 * the list is full. The briefing gets new notification ids, so that no trigger of its previous version remains.
 */
export function saveBriefing(store: BriefingStore, id: string, draft: BriefingDraft): boolean {
  const briefingsById = new Map(store.getState().map(briefing => [briefing.id, briefing]));
  briefingsById.set(id, {...draft, id, notificationIds: Array.from({length: DAYS_PER_WEEK}, createId)});
  if (briefingsById.size > MAX_BRIEFINGS) {
    return false;
  }
  store.update(() => [...briefingsById.values()].sort((first, second) => first.time.localeCompare(second.time)));
  return true;
}

export function deleteBriefing(store: BriefingStore, briefingId: string): void {
  store.update(briefings => briefings.filter(({id}) => id !== briefingId));
}

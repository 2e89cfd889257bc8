import {parseRecords, type StoredFormat} from 'storage/persistentStore';
import {type Briefing, briefingSchema} from 'types/briefing';

export const BRIEFINGS_FORMAT: StoredFormat<Briefing[]> = {
  key: 'briefings',
  version: 1,
  defaultValue: [],
  parse: data => parseRecords(data, briefingSchema),
};

import {Mutex} from 'async-mutex';
import {z} from 'zod';
import {createStore, type StoreApi} from 'zustand/vanilla';

import type {KeyValueStore} from 'services/deviceServices';
import {logger} from 'utils/logger';

interface ParseResult<Value> {
  value: Value;
  /** False when `value` lacks a part of the stored data. */
  isComplete: boolean;
}

/** Describes one storage entry. Its text is the JSON of `{version, data}`. */
export interface StoredFormat<Value> {
  key: string;
  version: number;
  defaultValue: Value;
  /** Throws when nothing in `data` is readable. */
  parse: (data: unknown) => ParseResult<Value>;
  /** Removes the parts of `value` that must stay in memory. */
  redact?: (value: Value) => Value;
}

export interface PersistentStore<Value> extends Omit<StoreApi<Value>, 'setState'> {
  /** `failed` when the read was rejected, and `partial` when some of the text was invalid. */
  readStatus: 'complete' | 'partial' | 'failed';
  /** Changes the value in memory at once and writes it in the background. */
  update: (getNextValue: (value: Value) => Value) => void;
  /** Writes any unsaved change. A failure is reported to `onWriteFailure`; the promise never rejects. */
  flush: () => Promise<void>;
}

/** Parses a stored list so that one invalid record does not discard the others. */
export function parseRecords<Item>(data: unknown, schema: z.ZodType<Item>): ParseResult<Item[]> {
  const results = z
    .array(z.unknown())
    .parse(data)
    .map(record => schema.safeParse(record));
  const value = results.filter(result => result.success).map(result => result.data);
  return {value, isComplete: value.length === results.length};
}

/** Retries once. `text` is null when the entry does not exist or both reads fail. */
async function readText(keyValueStore: KeyValueStore, key: string): Promise<{text: string | null; hasFailed: boolean}> {
  try {
    const text = await keyValueStore.getItem(key).catch(() => keyValueStore.getItem(key));
    return {text, hasFailed: false};
  } catch {
    return {text: null, hasFailed: true};
  }
}

function parseText<Value>(text: string | null, format: StoredFormat<Value>): ParseResult<Value> {
  if (text === null) {
    return {value: format.defaultValue, isComplete: true};
  }
  try {
    const {data} = z.object({version: z.literal(format.version), data: z.unknown()}).parse(JSON.parse(text));
    return format.parse(data);
  } catch {
    logger.error(`Storage entry "${format.key}" is not valid for format version ${format.version}.`);
    return {value: format.defaultValue, isComplete: false};
  }
}

function serializeValue<Value>(value: Value, {version, redact}: StoredFormat<Value>): string {
  return JSON.stringify({version, data: redact ? redact(value) : value});
}

/**
 * Loads one entry into memory. Text that could not be parsed in full is copied to `<key>.unreadable` before the first
 * write. After two failed reads the entry is never written, because its content is unknown.
 */
export async function openPersistentStore<Value>(
  keyValueStore: KeyValueStore,
  format: StoredFormat<Value>,
  onWriteFailure: () => void,
): Promise<PersistentStore<Value>> {
  const {text: originalText, hasFailed: hasReadFailed} = await readText(keyValueStore, format.key);
  const {value, isComplete} = parseText(originalText, format);
  const {setState, ...store} = createStore(() => value);
  const writeMutex = new Mutex();
  let savedText = serializeValue(value, format);

  async function writeChanges(): Promise<void> {
    const text = serializeValue(store.getState(), format);
    if (text === savedText) {
      return;
    }
    if (hasReadFailed) {
      throw new Error(`Storage entry "${format.key}" could not be read.`);
    }
    if (!isComplete && originalText !== null) {
      await keyValueStore.setItem(`${format.key}.unreadable`, originalText);
    }
    await keyValueStore.setItem(format.key, text);
    savedText = text;
  }

  function flush(): Promise<void> {
    return writeMutex.runExclusive(writeChanges).catch(() => {
      logger.error(`Writing storage entry "${format.key}" failed.`);
      onWriteFailure();
    });
  }

  function update(getNextValue: (value: Value) => Value): void {
    setState(getNextValue, true);
    void flush();
  }

  const parseStatus = isComplete ? 'complete' : 'partial';
  return {...store, readStatus: hasReadFailed ? 'failed' : parseStatus, update, flush};
}

import * as v from 'valibot';

import type { KeyValueStorage } from '@/device/key-value-storage';

import { createWriteQueue } from './write-queue';

export type StorageProblem = 'damaged' | 'newerVersion' | 'readFailed' | 'writeFailed';

export interface TableDefinition<Value> {
  name: string;
  /** Part of each key, so that no release overwrites the records of another format version. */
  version: number;
  schema: v.GenericSchema<unknown, Value>;
  /** Problems with data that the app can fetch again are not reported. */
  isCache?: boolean;
}

/** No method rejects: problems go to `onProblem`. */
export interface RecordTable<Value> {
  /** Resolves to undefined when the record is missing or unreadable. */
  readRecord(id: string): Promise<Value | undefined>;
  readAllRecords(): Promise<Map<string, Value>>;
  writeRecord(id: string, value: Value): Promise<void>;
  /** Also removes a damaged predecessor of the record. */
  removeRecord(id: string): Promise<void>;
}

export interface RecordStorage {
  openTable<Value>(definition: TableDefinition<Value>): RecordTable<Value>;
  /** Retries failed writes, and resolves once no write is in flight. */
  flushWrites(): Promise<void>;
}

/** `<table>:v<version>:<id>` */
const KEY_PATTERN = /^([^:]+):v(\d+):(.*)$/s;

/** Stores each record as JSON under its own key, so that a damaged record costs only itself. */
export function createRecordStorage(
  storage: KeyValueStorage,
  onProblem: (problem: StorageProblem) => void,
): RecordStorage {
  const queue = createWriteQueue(storage);

  function openTable<Value>(definition: TableDefinition<Value>): RecordTable<Value> {
    const { name, version, schema, isCache } = definition;
    const getKey = (id: string) => `${name}:v${version}:${id}`;
    const getQuarantineKey = (id: string) => `damaged:${getKey(id)}`;

    function reportProblem(problem: StorageProblem): undefined {
      if (!isCache) onProblem(problem);
    }

    async function writeValue(id: string, json: string | null) {
      if (!(await queue.writeValue(getKey(id), json))) reportProblem('writeFailed');
    }

    /** Renames the key, so that the record is reported once and its bytes are kept. */
    async function quarantineRecord(id: string, json: string) {
      const isKept = isCache || (await queue.writeValue(getQuarantineKey(id), json));
      if (isKept) await queue.writeValue(getKey(id), null);
    }

    async function readRecord(id: string) {
      const json = await queue.readValue(getKey(id)).catch(() => reportProblem('readFailed'));
      if (typeof json !== 'string') return undefined;
      try {
        return v.parse(schema, JSON.parse(json));
      } catch {
        await quarantineRecord(id, json);
        return reportProblem('damaged');
      }
    }

    async function listRecordIds() {
      const ids: string[] = [];
      const keys = await queue.getKeys().catch(() => reportProblem('readFailed'));
      for (const key of keys ?? []) {
        const [, keyName, keyVersion, id = ''] = KEY_PATTERN.exec(key) ?? [];
        if (keyName !== name) continue;
        if (Number(keyVersion) === version) ids.push(id);
        if (Number(keyVersion) > version) reportProblem('newerVersion');
      }
      return ids;
    }

    async function readAllRecords() {
      const ids = await listRecordIds();
      const values = await Promise.all(ids.map(readRecord));
      const records = new Map<string, Value>();
      ids.forEach((id, index) => {
        const value = values[index];
        if (value !== undefined) records.set(id, value);
      });
      return records;
    }

    return {
      readRecord,
      readAllRecords,
      writeRecord: (id, value) => writeValue(id, JSON.stringify(value)),
      async removeRecord(id) {
        await Promise.all([writeValue(id, null), queue.writeValue(getQuarantineKey(id), null)]);
      },
    };
  }

  return { openTable, flushWrites: queue.flushWrites };
}

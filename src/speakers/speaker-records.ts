import isEqual from 'lodash/isEqual';
import * as v from 'valibot';

import type { RecordStorage, TableDefinition } from '@/storage/record-storage';

import { MAX_VOLUME, type Mix } from './mix';
import type { Scene } from './scene';
import { MIN_CAP } from './volume-caps';

const percentageSchema = v.pipe(v.number(), v.minValue(0), v.maxValue(MAX_VOLUME));
const levelSchema = v.pipe(percentageSchema, v.integer());
const capSchema = v.pipe(levelSchema, v.minValue(MIN_CAP));
const sceneSpeakerSchema = v.object({ id: v.string(), name: v.string(), volume: levelSchema });

const sceneSchema: v.GenericSchema<unknown, Scene> = v.object({
  id: v.string(),
  name: v.pipe(v.string(), v.nonEmpty()),
  speakers: v.pipe(v.array(sceneSpeakerSchema), v.nonEmpty()),
});

const mixSchema: v.GenericSchema<unknown, Mix> = v.object({
  masterVolume: levelSchema,
  unmuteVolume: v.nullable(levelSchema),
  speakers: v.array(
    v.object({
      ...sceneSpeakerSchema.entries,
      relativeVolume: percentageSchema,
      ...v.entriesFromList(['active', 'isTvBox', 'isComputer', 'needsPassword'], v.boolean()),
    }),
  ),
});

/** A table that is kept in memory, with one record for each `<serverId>/<id>`. */
function openServerTable<Value>(records: RecordStorage, definition: TableDefinition<Value>) {
  const table = records.openTable(definition);
  const getKey = (serverId: string, id: string) => `${encodeURIComponent(serverId)}/${id}`;
  let values = new Map<string, Value>();

  function getValues(serverId: string): Record<string, Value> {
    const prefix = getKey(serverId, '');
    const entries = [...values].filter(([key]) => key.startsWith(prefix));
    return Object.fromEntries(entries.map(([key, value]) => [key.slice(prefix.length), value]));
  }

  function removeValue(serverId: string, id: string) {
    values.delete(getKey(serverId, id));
    void table.removeRecord(getKey(serverId, id));
  }

  return {
    getValues,
    removeValue,
    async loadValues() {
      values = new Map([...(await table.readAllRecords()), ...values]);
    },
    setValue(serverId: string, id: string, value: Value) {
      const key = getKey(serverId, id);
      if (isEqual(values.get(key), value)) return;
      values.set(key, value);
      void table.writeRecord(key, value);
    },
    removeServer(serverId: string) {
      for (const id of Object.keys(getValues(serverId))) removeValue(serverId, id);
    },
  };
}

export type SpeakerRecords = ReturnType<typeof openSpeakerRecords>;

/** Starts loading at once. `ready` never rejects. */
export function openSpeakerRecords(records: RecordStorage) {
  const tables = {
    /** By speaker id. */
    caps: openServerTable(records, { name: 'volumeCaps', version: 1, schema: capSchema }),
    /** By scene id. */
    scenes: openServerTable(records, { name: 'scenes', version: 1, schema: sceneSchema }),
    /** The last known mix, which a launch paints and unmutes to. */
    mixes: openServerTable(records, {
      name: 'mixes',
      version: 1,
      schema: mixSchema,
      isCache: true,
    }),
  };
  return {
    ...tables,
    ready: Promise.all(Object.values(tables).map((table) => table.loadValues())),
    removeServer(serverId: string) {
      for (const table of Object.values(tables)) table.removeServer(serverId);
    },
  };
}

import * as v from 'valibot';

import type { Servers } from '@/servers/servers';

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

export type SpeakerRecords = ReturnType<typeof openSpeakerRecords>;

/** Starts loading at once. `ready` never rejects. */
export function openSpeakerRecords({ openServerTable }: Servers) {
  const tables = {
    /** By speaker id. */
    caps: openServerTable({ name: 'volumeCaps', version: 1, schema: capSchema }),
    /** By scene id. */
    scenes: openServerTable({ name: 'scenes', version: 1, schema: sceneSchema }),
    /** The last known mix, which a launch paints and unmutes to. */
    mixes: openServerTable({ name: 'mixes', version: 1, schema: mixSchema, isCache: true }),
  };
  return { ...tables, ready: Promise.all(Object.values(tables).map(({ ready }) => ready)) };
}

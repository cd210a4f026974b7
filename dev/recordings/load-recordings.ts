import { readFileSync } from 'node:fs';
import path from 'node:path';

import * as v from 'valibot';

const headersSchema = v.optional(v.record(v.string(), v.string()), {});

const indexSchema = v.array(
  v.looseObject({
    name: v.string(),
    request: v.nullable(v.string()),
    requestHeaders: headersSchema,
    status: v.nullable(v.number()),
    responseHeaders: headersSchema,
    body: v.nullable(v.string()),
    note: v.string(),
    truth: v.optional(v.unknown(), null),
  }),
);

/** One exchange with a real player. Fields that only some sets have are passed through. */
export interface Recording {
  name: string;
  /** The path and query of a GET, exactly as sent. Null for an mDNS entry. */
  request: string | null;
  requestHeaders: Record<string, string>;
  /** Null when the player sent no response. */
  status: number | null;
  responseHeaders: Record<string, string>;
  /** Already gunzipped, whatever `responseHeaders` say. Empty when the response had no body. */
  body: Uint8Array;
  note: string;
  /** The player's state, read through an interface other than DACP. */
  truth: unknown;
}

export interface RecordingSet {
  /** In the order of recording. */
  recordings: Recording[];
  getRecording(name: string): Recording;
}

function readRecordingSet(directory: string): RecordingSet {
  const readFile = (fileName: string) => readFileSync(path.join(directory, fileName));
  const index = v.parse(indexSchema, JSON.parse(readFile('index.json').toString()));
  const recordings = index.map((entry) => ({
    ...entry,
    request: entry.request?.replace(/^GET /, '') ?? null,
    body: new Uint8Array(entry.body === null ? [] : readFile(entry.body)),
  }));
  return {
    recordings,
    getRecording(name) {
      const recording = recordings.find((candidate) => candidate.name === name);
      if (!recording) throw new Error(`No recording named "${name}" in ${directory}`);
      return recording;
    },
  };
}

export function loadRecordings(player: 'owntone' | 'rhythmbox'): RecordingSet {
  return readRecordingSet(path.join(__dirname, player));
}

/** The iTunes recordings are not in this repository. Null unless DIVAN_ITUNES_RECORDINGS is set. */
export function loadItunesRecordings(): RecordingSet | null {
  const directory = process.env.DIVAN_ITUNES_RECORDINGS;
  return directory ? readRecordingSet(directory) : null;
}

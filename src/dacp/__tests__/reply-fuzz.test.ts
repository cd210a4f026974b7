import fc from 'fast-check';

import { parseDmap } from '@/dmap/parse-dmap';
import { RowTable } from '@/dmap/row-table';
import { loadRecordings } from '@dev/recordings/load-recordings';
import { getFuzzOptions } from '@dev/testing/fuzz-options';
import { createMutations } from '@dev/testing/mutated-bytes';

import { readPlayQueue, readUpNext } from '../control/read-queue';
import { readStatus } from '../control/read-status';
import { readSpeakers } from '../control/speaker-volume';
import { readServerInfo } from '../identify-player';
import { readContainer, readDatabase } from '../library/catalog';
import { readGroup, readItem } from '../library/read-rows';
import { selectProfile } from '../profiles';

const owntone = loadRecordings('owntone');

const readEachRow = (readRow) => async (reply, origin) =>
  (await RowTable.fromReply(reply)).mapRows((row) => readRow(row, origin));

const READERS = {
  'server-info': (reply) => readServerInfo(reply, {}),
  'status-playing': (reply, { session }) => readStatus(reply, session.profile),
  'speakers-three-active': (reply, { session }) => readSpeakers(reply, 50, session.profile),
  'queue-span-3': (reply, { session }) => readUpNext(reply, 'coming', session),
  'queue-history': (reply, { session }) => readUpNext(reply, 'history', session),
  'playlist-plain': (reply, origin) =>
    readPlayQueue(reply, 'coming', { ...origin, loadedIndex: 1 }),
  databases: readEachRow(readDatabase),
  containers: readEachRow(readContainer),
  'items-tvshows': readEachRow(readItem),
  'artist-albums': readEachRow((row, origin) => readGroup(row, origin, 'album')),
  'browse-genres': readEachRow((row) => row.toText()),
};

function isWellFormed(value) {
  if (typeof value === 'object') return value === null || Object.values(value).every(isWellFormed);
  return typeof value === 'string' || typeof value === 'boolean' || Number.isInteger(value);
}

it.each(Object.keys(READERS))(
  'reads a damaged %s as plain values or as an invalid reply',
  async (name) => {
    const { body } = owntone.getRecording(name);
    const rootTag = Buffer.from(body).toString('latin1', 0, 4);
    const profile = await selectProfile({ product: 'owntone', isSupported: true });
    const origin = { session: { profile, startedAtMs: 0 }, libraryId: 1 };

    const property = fc.asyncProperty(createMutations(fc.constant(body)), async (bytes) => {
      try {
        return isWellFormed(await READERS[name](await parseDmap(bytes, [rootTag]), origin));
      } catch (error) {
        if (error.code === 'invalidReply') return true;
        throw error;
      }
    });
    await fc.assert(property, getFuzzOptions(500));
  },
);

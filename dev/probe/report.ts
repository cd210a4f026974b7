import pick from 'lodash/pick';
import pickBy from 'lodash/pickBy';

import type { LibrarySection } from '@/player/library';
import type { LoginResult, PlayerClient } from '@/player/player-client';
import { PlayerError } from '@/player/player-error';

import {
  getMainLibraryId,
  readComingEntries,
  readFirstPage,
  readNowPlaying,
  readSearchResults,
  readSpeakerList,
} from './readings';

const SEARCH_TEXT = 'the';
const ARTWORK_SIZE_PX = 128;

export function describeFailure(error: unknown): string {
  if (error instanceof PlayerError) return `${error.code}: ${error.message}`;
  return error instanceof Error ? error.message : String(error);
}

async function runCheck<Details extends object>(readDetails: () => Promise<Details>) {
  try {
    return { works: true as const, ...(await readDetails()) };
  } catch (error) {
    return { works: false as const, error: describeFailure(error) };
  }
}

function countRows(readRows: () => Promise<unknown[]>) {
  return runCheck(async () => ({ rowCount: (await readRows()).length }));
}

async function readStatusFlags(client: PlayerClient) {
  const nowPlaying = await readNowPlaying(client);
  const flags = pickBy(nowPlaying, (_, field) => field.startsWith('can'));
  return { ...pick(nowPlaying, 'playState', 'volume'), ...flags };
}

async function readArtworkType(client: PlayerClient) {
  const { artwork } = (await client.getStatus()).nowPlaying;
  const image = artwork && (await client.getArtwork(artwork, ARTWORK_SIZE_PX));
  return { mimeType: image?.mimeType ?? null };
}

async function checkSections(client: PlayerClient, sections: LibrarySection[]) {
  const checks = [];
  for (const section of sections) {
    checks.push([section, await countRows(() => readFirstPage(client, section))] as const);
  }
  return Object.fromEntries(checks);
}

/** What works on a player. It is meant to be shared, so it holds no name, title, address or id. */
export async function buildReport(client: PlayerClient, { serverInfo, capabilities }: LoginResult) {
  const library = await runCheck(async () => ({
    libraryCount: (await client.getLibraries()).length,
    sections: await client.getSections(await getMainLibraryId(client)),
  }));
  return {
    player: pick(serverInfo, 'product', 'kind', 'protocolVersion', 'isSupported'),
    capabilities,
    status: await runCheck(() => readStatusFlags(client)),
    artwork: await runCheck(() => readArtworkType(client)),
    speakers: await countRows(() => readSpeakerList(client)),
    queue: await countRows(() => readComingEntries(client)),
    library,
    lists: await checkSections(client, library.works ? library.sections : []),
    search: await countRows(async () =>
      Object.values(await readSearchResults(client, SEARCH_TEXT)).flat(),
    ),
  };
}

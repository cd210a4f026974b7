import omit from 'lodash/omit';

import { ignoreRefusal } from '@/dacp/connection/exchange';
import { type LibraryRow, type LibrarySection, PAGE_SIZE, SEARCH_GROUPS } from '@/player/library';
import type { PlayerClient } from '@/player/player-client';

const CONTAINER_TYPE_NAMES: Record<string, string> = {
  smartPlaylist: 'smart',
  radioGenre: 'radio',
};

function formatRow(row: LibraryRow) {
  const fields = omit(row, 'artwork');
  if (row.type !== 'item') return { ...fields, type: CONTAINER_TYPE_NAMES[row.type] ?? row.type };
  return { ...fields, dateAdded: row.dateAdded === null ? null : new Date(row.dateAdded) };
}

export async function getMainLibraryId(client: PlayerClient): Promise<number> {
  const [library] = await client.getLibraries();
  if (!library) throw new Error('The player lists no library');
  return library.id;
}

export async function readNowPlaying(client: PlayerClient) {
  const { nowPlaying } = await client.getStatus();
  const volume = await ignoreRefusal(client.getMasterVolume());
  return { ...omit(nowPlaying, 'artwork'), volume: volume ?? null };
}

export async function readSpeakerList(client: PlayerClient) {
  return (await client.getSpeakers()).speakers;
}

export async function readComingEntries(client: PlayerClient) {
  const { entries } = await client.getQueue(PAGE_SIZE);
  return entries.map((entry) => omit(entry, 'artwork'));
}

export async function readFirstPage(client: PlayerClient, section: LibrarySection) {
  const libraryId = await getMainLibraryId(client);
  const query = { type: 'section', libraryId, section, order: 'name' } as const;
  return (await client.getPage(query, { offset: 0 })).rows.map(formatRow);
}

/** The first page of each group that the player has. */
export async function readSearchResults(client: PlayerClient, text: string) {
  const libraryId = await getMainLibraryId(client);
  const sections = await client.getSections(libraryId);
  const results: Record<string, ReturnType<typeof formatRow>[]> = {};
  for (const group of SEARCH_GROUPS.filter((name) => sections.includes(name))) {
    const request = client.getPage({ type: 'search', libraryId, group, text }, { offset: 0 });
    const page = await (group === 'songs' ? request : ignoreRefusal(request));
    if (page) results[group] = page.rows.map(formatRow);
  }
  return results;
}

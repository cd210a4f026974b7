import sortBy from 'lodash/sortBy';

import { createArtworkRef, getArtworkOwner } from '@/dacp/artwork-refs';
import type { Session } from '@/dacp/connection/authenticator';
import { readItem } from '@/dacp/library/read-rows';
import type { DmapNode } from '@/dmap/dmap-node';
import { RowTable } from '@/dmap/row-table';
import type { QueueEntry, QueueListing, QueueSection } from '@/player/queue';

/** Holds the entries that none of the player's sections covers. */
const COMING_SECTION: QueueSection = { key: 'coming', title: '', subtitle: '' };
const PLAYED_SECTION: QueueSection = { key: 'played', title: '', subtitle: '' };

export type QueueDirection = 'coming' | 'history';
export type QueueContents = Omit<QueueListing, 'isComplete'>;

interface SectionRange {
  section: QueueSection;
  start: number;
  end: number;
}

function readSectionRanges(reply: DmapNode): SectionRange[] {
  const rows = reply.findChild('mlcl')?.findChild('ceQS')?.getChildren('mlit') ?? [];
  const usedKeys = new Set<string>();
  return rows.map((row, index) => {
    const playerKey = row.getText('ceQk');
    const key = usedKeys.has(playerKey) ? `${playerKey}-${index}` : playerKey;
    usedKeys.add(key);
    const start = row.getSignedNumber('ceQi');
    const rowCount = row.getSignedNumber('ceQm');
    return {
      section: { key, title: row.getText('ceQl'), subtitle: row.getText('ceQh') },
      start,
      end: rowCount < 0 ? Infinity : start + rowCount,
    };
  });
}

function readUpNextEntry(row: DmapNode, session: Session) {
  const [libraryId = 0, , , itemId = 0] = row.getNumbers('ceQs', 4);
  const title = row.getText('ceQn');
  const artist = row.getText('ceQr');
  const album = row.getText('ceQa');
  const artwork = createArtworkRef(session, {
    type: 'item',
    libraryId,
    id: String(itemId),
    owner: getArtworkOwner('album', row.getId('asai')),
    names: [title, artist, album],
  });
  const durationMs = row.getNumber('astm');
  return { itemId: String(itemId), libraryId, title, artist, album, durationMs, artwork };
}

function selectEntries(
  rows: Omit<QueueEntry, 'section'>[],
  ranges: SectionRange[],
  direction: QueueDirection,
): QueueContents {
  const isComing = direction === 'coming';
  const sections = new Set<QueueSection>();
  const selected = rows.filter(({ position }) => (isComing ? position > 0 : position < 0));
  const entries = sortBy(selected, 'position').map((row) => {
    const range = ranges.find(({ start, end }) => row.position >= start && row.position < end);
    const section = range?.section ?? (isComing ? COMING_SECTION : PLAYED_SECTION);
    sections.add(section);
    return { ...row, section: section.key };
  });
  return { sections: [...sections], entries };
}

export async function readUpNext(
  reply: DmapNode,
  direction: QueueDirection,
  session: Session,
): Promise<QueueContents> {
  const { nextEntryNumber, numbersHistoryFromOldest } = session.profile.queue;
  const table = await RowTable.fromReply(reply);
  const isNumberedFromOldest = direction === 'history' && numbersHistoryFromOldest;
  const loadedTrackNumber = isNumberedFromOldest ? table.rowCount + 1 : nextEntryNumber - 1;
  const rows = await table.mapRows((row) => ({
    position: row.getSignedNumber('ceQI') - loadedTrackNumber,
    ...readUpNextEntry(row, session),
  }));
  return selectEntries(rows, readSectionRanges(reply), direction);
}

/** Reads a third-party player's flat list, which includes the played and the loaded tracks. */
export async function readPlayQueue(
  reply: DmapNode,
  direction: QueueDirection,
  source: { session: Session; libraryId: number; loadedIndex: number },
): Promise<QueueContents> {
  const table = await RowTable.fromReply(reply);
  const rows = await table.mapRows((row, index) => {
    const { id, libraryId, title, artist, album, durationMs, artwork } = readItem(row, source);
    const position = index - source.loadedIndex;
    return { position, itemId: id, libraryId, title, artist, album, durationMs, artwork };
  });
  return selectEntries(rows, [], direction);
}

import type { QueueEntry } from '@dev/fake-player/engine/play-queue';
import type { PlayerState } from '@dev/fake-player/engine/player-state';
import { REPEAT_MODES } from '@dev/fake-player/engine/transport';
import { packIds, type DmapElement } from '@dev/fake-player/wire/dmap-encoder';

import { createListResponse, readMetaNames } from './list-response';
import { readInteger } from './parameters';
import { createDmapResponse, type RouteHandler, type Routes } from './responses';
import { getMediaKindCode } from './status-encoder';
import { createTrackEncoder } from './track-encoder';

type SectionTags = { ceQk: string; ceQi: number; ceQm: number; ceQl?: string; ceQh?: string };

interface QueueContents {
  entries: QueueEntry[];
  /** The `ceQI` of the first entry. */
  firstRowNumber: number;
  sections: SectionTags[];
  counts: { mtco: number; mrco: number };
}

const CURRENT_SECTION: SectionTags = { ceQk: 'curr', ceQi: 0, ceQm: 1 };

/** A row's number is its position plus 1. */
function getItunesContents({ queue, transport }: PlayerState, span: number): QueueContents {
  const played = transport.getPlayedEntries();
  const upcoming = queue.getUpcoming();
  const addedCount = queue.countUserAdded();
  const sourceSection = {
    ceQk: addedCount > 0 ? 'subm' : 'main',
    ceQi: addedCount + 1,
    ceQm: upcoming.length - addedCount,
    ceQl: addedCount > 0 ? 'Back To' : 'Up Next',
    ceQh: upcoming[addedCount]?.source.name,
  };
  const entries = span < 0 ? played.slice(span) : upcoming.slice(0, span);
  return {
    entries,
    firstRowNumber: span < 0 ? 1 - entries.length : 2,
    sections: [
      { ceQk: 'hist', ceQi: -played.length, ceQm: played.length, ceQl: 'Previously Played' },
      ...(queue.getCurrent() ? [CURRENT_SECTION] : []),
      { ceQk: 'main', ceQi: 1, ceQm: addedCount, ceQl: 'Up Next' },
      sourceSection,
    ].filter((section) => section.ceQm > 0),
    counts: { mtco: entries.length, mrco: entries.length },
  };
}

/** Rows are numbered from 1 in both directions, and the current track counts against `span`. */
function getOwntoneContents({ queue, transport }: PlayerState, span: number): QueueContents {
  const upcoming = queue.getCurrent() ? queue.getUpcoming() : [];
  const entries =
    span < 0 ? transport.getPlayedEntries().slice(span) : upcoming.slice(0, Math.max(0, span - 1));
  const count = entries.length + (span > 0 && queue.getEntries().length > 0 ? 1 : 0);
  const mainSection = { ceQk: 'main', ceQi: 1, ceQm: count, ceQl: 'Up Next', ceQh: 'from Music' };
  return {
    entries,
    firstRowNumber: 1,
    sections: [
      { ceQk: 'hist', ceQi: -200, ceQm: 200, ceQl: 'Previously Played' },
      ...(count > 0 ? [CURRENT_SECTION, mainSection] : []),
    ],
    counts: { mtco: Math.abs(span), mrco: count },
  };
}

function encodeEntry(state: PlayerState, entry: QueueEntry, rowNumber: number): DmapElement {
  const { track, source } = entry;
  const containerItemId = state.profile.family === 'owntone' ? 0 : track.containerItemId;
  const tags = {
    ceQs: packIds([source.databaseId, source.containerId, containerItemId, track.id]),
    ceQn: track.title,
    ceQr: track.artist,
    ceQa: track.album,
    ceQg: track.genre,
    asai: track.albumId,
    cmmk: getMediaKindCode(state, track),
    casa: 1,
    astm: track.durationMs,
    casc: 1,
    caks: 6,
    ceQI: rowNumber,
  };
  return ['mlit', Object.entries(tags)];
}

const listUpNext: RouteHandler = (state, request) => {
  const getContents = state.profile.family === 'owntone' ? getOwntoneContents : getItunesContents;
  const contents = getContents(state, readInteger(request, 'span'));
  const sections = contents.sections.map((tags): DmapElement => ['mlit', Object.entries(tags)]);
  const rows = contents.entries.map((entry, index) =>
    encodeEntry(state, entry, contents.firstRowNumber + index),
  );
  return createDmapResponse(state, 'ceQR', [
    ...Object.entries(contents.counts),
    ['ceQu', 0],
    ['mlcl', [['ceQS', sections], ...rows]],
    ['apsm', state.queue.isShuffled()],
    ['aprm', REPEAT_MODES.indexOf(state.transport.getRepeatMode())],
  ]);
};

/** The third-party play queue: flat, with played tracks, and with the index as `mcti`. */
const listNowPlayingItems: RouteHandler = (state, request) => {
  const metaNames = new Set([...readMetaNames(request), 'dmap.containeritemid']);
  const encodeTrack = createTrackEncoder(state, state.catalog.getMainDatabase(), [...metaNames]);
  const rows = state.queue
    .getSequentialEntries()
    .map(({ track }, index) => encodeTrack({ ...track, containerItemId: index }));
  return createListResponse(state, 'apso', rows);
};

export const QUEUE_LIST_ROUTES: Routes = {
  '/ctrl-int/1/playqueue-contents': listUpNext,
  '/ctrl-int/1/items': listNowPlayingItems,
};

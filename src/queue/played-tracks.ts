import { createStore, type StoreApi } from 'zustand/vanilla';

import { hasErrorCode } from '@/player/player-error';
import type { Session } from '@/session/session';

import { matchInOrder } from './match-sequences';
import type { QueueAccess } from './queue-access';
import { createRows, type QueueRow } from './queue-contents';
import type { EditOutcome } from './row-commands';

const MAX_PLAYED_TRACK_COUNT = 100;

export interface PlayedTracksState {
  /** Oldest first. Null before the first read. */
  rows: QueueRow[] | null;
  error: unknown;
}

/** The player's history. It is read only on request. */
export interface PlayedTracks {
  store: StoreApi<PlayedTracksState>;
  loadRows(): Promise<void>;
  resetRows(): void;
}

export function createPlayedTracks(session: Session): PlayedTracks {
  const store = createStore<PlayedTracksState>(() => ({ rows: null, error: null }));
  let latestLoadNumber = 0;

  return {
    store,
    resetRows: () => store.setState(store.getInitialState()),
    async loadRows() {
      const loadNumber = ++latestLoadNumber;
      store.setState({ error: null });
      try {
        const { entries } = await session.runOperation((client) =>
          client.getQueueHistory(MAX_PLAYED_TRACK_COUNT),
        );
        if (loadNumber === latestLoadNumber) store.setState({ rows: createRows(entries) });
      } catch (error) {
        if (!hasErrorCode(error, 'cancelled')) store.setState({ error });
      }
    },
  };
}

/** Reads the history again, since each track change shifts the positions of `displayedRows`. */
export async function jumpToPlayedRow(
  access: QueueAccess,
  displayedRows: QueueRow[],
  row: QueueRow,
): Promise<EditOutcome> {
  const { entries } = await access.client.getQueueHistory(MAX_PLAYED_TRACK_COUNT);
  const displayedIndices = matchInOrder(
    displayedRows.map(({ itemId }) => itemId),
    entries.map(({ itemId }) => itemId),
  );
  const rowIndex = displayedRows.indexOf(row);
  const entry =
    entries.find((_entry, index) => displayedIndices.get(index) === rowIndex) ??
    entries.find(({ itemId }) => itemId === row.itemId);
  if (!entry) return 'rowMissing';
  await access.client.jumpToEntry(entry.position);
  return 'applied';
}

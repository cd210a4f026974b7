import { assertSupported, ignoreRefusal } from '@/dacp/connection/exchange';
import type { ItemRef } from '@/player/play-request';
import type { CueClient, QueueClient } from '@/player/player-client';

import type { ControlContext } from './control-context';
import { buildMoveCommand, buildRemoveCommand, buildShuffleCommand } from './queue-commands';
import { fetchQueue, getLoadedIndex, fetchQueueEntry, fetchQueueHistory } from './queue-listing';

/** iTunes lists added tracks, and then the album or playlist that playback returns to. */
const MAX_COMING_SECTIONS = 2;

export function createQueueClient(context: ControlContext, cue: CueClient): QueueClient {
  const { requester, status, transport } = context;
  const getCapabilities = () => requester.profile.capabilities.queue;
  const playEntry = (position: number) =>
    transport.sendStartCommands(`playqueue-edit?command=playnow&index=${position}`);

  async function jumpInPlayQueue(position: number) {
    const loadedIndex = getLoadedIndex(await status.getStatus());
    await transport.sendStartCommands(
      `cue?command=play&index=${loadedIndex + position}&sort=album`,
    );
  }

  /** History outlives the queue that it was played from, so the track is queued again by id. */
  async function replayItem(item: ItemRef) {
    const isStopped = async () => (await status.getPlayState()) === 'stopped';
    // Only after a loaded track is "next" a known position.
    if (await isStopped()) await ignoreRefusal(transport.sendPlayCommand());
    const isQueueEmpty = await isStopped();
    await cue.playMedia({ target: { type: 'itemList', items: [item] }, mode: 'next' });
    await (isQueueEmpty ? transport.sendPlayCommand() : playEntry(1));
  }

  async function clearUpNext() {
    for (let sectionCount = 0; sectionCount < MAX_COMING_SECTIONS; sectionCount++) {
      const [section] = (await fetchQueue(context, 1)).sections;
      if (!section && sectionCount > 0) return;
      // `mode` is the section key in hex. A stopped OwnTone lists no section, even with a queue.
      const mode = section?.key === 'subm' ? '0x7375626D' : '0x6D61696E';
      await requester.sendCommand(`playqueue-edit?command=clear&mode=${mode}`);
    }
  }

  /** These players can only empty the whole list, so the loaded track is started again. */
  async function clearPlayQueue() {
    const { itemId, libraryId, elapsedMs, playState, shuffle } = (await status.getStatus())
      .nowPlaying;
    if (itemId === null || libraryId === null) return requester.sendCommand('cue?command=clear');
    const items = [{ libraryId, id: itemId }];
    await cue.playMedia({ target: { type: 'itemList', items }, mode: 'play' });
    await transport.seekTo(elapsedMs);
    if (playState === 'paused') await transport.pausePlayback();
    if (shuffle) await requester.sendCommand(buildShuffleCommand(true));
  }

  return {
    getQueue: (maxEntryCount) => fetchQueue(context, maxEntryCount),
    getQueueHistory: (maxEntryCount) => fetchQueueHistory(context, maxEntryCount),

    async jumpToEntry(position) {
      assertSupported(getCapabilities().canJump, 'jumping to a queue entry');
      // OwnTone stops when it is sent to an entry that does not exist.
      const { libraryId, itemId } = await fetchQueueEntry(context, position);
      if (getCapabilities().listing === 'playQueue') return jumpInPlayQueue(position);
      return position > 0 ? playEntry(position) : replayItem({ libraryId, id: itemId });
    },

    async removeEntry(position) {
      assertSupported(getCapabilities().canRemove, 'removing a queue entry');
      await requester.sendCommand(buildRemoveCommand(position));
    },

    async moveEntry(fromPosition, toPosition) {
      assertSupported(getCapabilities().canMove, 'moving a queue entry');
      if (fromPosition === toPosition) return;
      await requester.sendCommand(buildMoveCommand(fromPosition, toPosition));
    },

    async clearQueue() {
      assertSupported(getCapabilities().canClear, 'clearing its queue');
      await (getCapabilities().listing === 'upNext' ? clearUpNext() : clearPlayQueue());
    },
  };
}

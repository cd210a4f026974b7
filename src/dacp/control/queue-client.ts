import { assertSupported } from '@/dacp/connection/exchange';
import { buildMoveCommand } from '@/dacp/play/play-commands';
import { formatPath, type PathParameters } from '@/dacp/query-language';
import type { CueClient, QueueClient } from '@/player/player-client';

import type { ControlContext } from './control-context';
import { fetchQueue, fetchQueueEntry, fetchQueueHistory } from './queue-listing';

/** The section keys `main` and `subm` in ASCII: added tracks, and the source that follows them. */
const ADDED_SECTION_MODE = '0x6D61696E';
const SOURCE_SECTION_MODE = '0x7375626D';

export function createQueueClient(context: ControlContext, cue: CueClient): QueueClient {
  const { requester, status, transport } = context;
  const getCapabilities = () => requester.profile.capabilities.queue;
  const editQueue = (parameters: PathParameters) =>
    requester.sendCommand(formatPath('playqueue-edit', parameters));
  const playEntry = (position: number) =>
    transport.sendStartCommand(`playqueue-edit?command=playnow&index=${position}`);

  async function jumpInPlayQueue(position: number) {
    const { nowPlaying, containerItemId } = await status.getStatus();
    const loadedIndex = nowPlaying.playState === 'stopped' ? -1 : containerItemId;
    await transport.sendStartCommand(`cue?command=play&index=${loadedIndex + position}&sort=album`);
  }

  return {
    getQueue: (maxEntryCount) => fetchQueue(context, maxEntryCount),
    getQueueHistory: (maxEntryCount) => fetchQueueHistory(context, maxEntryCount),

    async jumpToEntry(position) {
      assertSupported(getCapabilities().canJump, 'jumping to a queue entry');
      // OwnTone stops when it is sent to an entry that does not exist.
      const { libraryId, itemId } = await fetchQueueEntry(context, position);
      if (getCapabilities().listing === 'playQueue') return jumpInPlayQueue(position);
      if (position > 0) return playEntry(position);

      // History outlives the queue that it was played from, so the track is queued again by id.
      const items = [{ libraryId, id: itemId }];
      const isStopped = (await status.getPlayState()) === 'stopped';
      await cue.playMedia({ target: { type: 'itemList', items }, mode: 'next' });
      await (isStopped ? transport.sendPlayCommand() : playEntry(1));
    },

    async removeEntry(position) {
      assertSupported(getCapabilities().canRemove, 'removing a queue entry');
      await editQueue({ command: 'remove', items: position });
    },

    async moveEntry(fromPosition, toPosition) {
      assertSupported(getCapabilities().canMove, 'moving a queue entry');
      if (fromPosition === toPosition) return;
      await requester.sendCommand(buildMoveCommand(fromPosition, toPosition));
    },

    async clearQueue() {
      assertSupported(getCapabilities().canClear, 'clearing its queue');
      if (getCapabilities().listing !== 'upNext') return requester.sendCommand('cue?command=clear');
      await editQueue({ command: 'clear', mode: ADDED_SECTION_MODE });
      const { entries } = await fetchQueue(context, 1);
      if (entries.length > 0) await editQueue({ command: 'clear', mode: SOURCE_SECTION_MODE });
    },
  };
}

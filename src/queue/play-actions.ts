import noop from 'lodash/noop';

import { sleep } from '@/async/sleep';
import { i18n } from '@/i18n/i18n';
import { getElapsedMs } from '@/player/now-playing';
import type { ItemRef, PlayRequest } from '@/player/play-request';
import type { PlayerClient } from '@/player/player-client';
import { hasErrorCode } from '@/player/player-error';

import { describePlayRequest, quoteName } from './describe-play-request';
import type { QueueAccess } from './queue-access';
import type { QueueRow } from './queue-contents';
import type { QueueContext } from './queue-context';
import { createSnapshot } from './queue-snapshot';
import type { QueueTask } from './queue-tasks';
import { type EditOutcome, isApplied } from './row-commands';
import { showUndoError, showUndoNotice } from './undo-actions';
import type { ReplacementStep } from './undo-stack';

/** The longest delay of a tap that comes before the last change of the queue has been read. */
const STALE_READ_TIMEOUT_MS = 150;

async function captureSnapshot(context: QueueContext, access: QueueAccess, needsRead: boolean) {
  const { session, store } = context;
  if (session.store.getState().capabilities?.queue.listing === 'none') return null;
  const { lastStation } = store.getState();
  if (needsRead) {
    const read = access.fetchContents().catch(noop);
    const contents = await Promise.race([read, sleep(STALE_READ_TIMEOUT_MS)]);
    if (contents) {
      access.publishContents(contents);
      return createSnapshot(access.contents, contents.nowPlaying, lastStation);
    }
  }
  const { nowPlaying, receivedAtMs } = session.store.getState();
  if (!nowPlaying) return null;
  const elapsedMs = getElapsedMs(nowPlaying, receivedAtMs, Date.now());
  return createSnapshot(store.getState().contents, { ...nowPlaying, elapsedMs }, lastStation);
}

/** After any other error the queue may be lost: OwnTone clears it before it tries a station. */
function isQueueUntouched(error: unknown) {
  return hasErrorCode(error, 'notFound', 'unsupported', 'notConnected');
}

/** Runs a command that discards the loaded track and the queue, and offers Undo. */
export async function replaceQueue(
  context: QueueContext,
  command: (client: PlayerClient) => Promise<void>,
  message: string,
): Promise<void> {
  const { session, tasks, refresher, undoStack } = context;
  const hasSnapshot = undoStack.getMergeableStep()?.type === 'replacement';
  const needsRead = !hasSnapshot && !refresher.areContentsFresh();
  let step: ReplacementStep | undefined;
  try {
    await tasks.runPreemptingTask(async (access) => {
      const snapshot = await captureSnapshot(context, access, needsRead);
      access.assertActive();
      step = undoStack.recordReplacement(snapshot);
      await undoStack.keepMergeable(step, command(access.client));
    });
    showUndoNotice(context, message, step);
  } catch (error) {
    if (step && isQueueUntouched(error)) undoStack.discardReplacement(step);
    showUndoError(context, error, step);
  }
  // Some players do not answer the status poll after a command of the same remote.
  await session.refreshStatus();
}

function startPlayback(
  context: QueueContext,
  command: (client: PlayerClient) => Promise<void>,
  message: string,
) {
  async function runAndEmit(client: PlayerClient) {
    await command(client);
    context.playbackStarts.emit();
  }
  return replaceQueue(context, runAndEmit, message);
}

export function startMix(context: QueueContext, seed: ItemRef): Promise<void> {
  return startPlayback(context, (client) => client.startMix(seed), i18n.t('queue.played.mix'));
}

export async function playMedia(context: QueueContext, request: PlayRequest): Promise<void> {
  const { notices, store, tasks } = context;
  const { target, mode } = request;
  const message = describePlayRequest(request);

  async function startTarget(client: PlayerClient) {
    await client.playMedia(request);
    if (target.type === 'item' && target.item.kind === 'station') {
      store.setState({ lastStation: target.item });
    }
  }

  if (mode === 'play' || mode === 'shuffle') return startPlayback(context, startTarget, message);
  try {
    await tasks.runTask((access) => access.client.playMedia(request));
    notices.showNotice({ message });
  } catch (error) {
    notices.showError(error);
  }
}

/** A jump discards the rows that it passes, so it offers Undo as a replacement does. */
export async function playRow(
  context: QueueContext,
  row: QueueRow,
  jump: QueueTask<EditOutcome>,
): Promise<void> {
  const { session, store, tasks, undoStack } = context;
  let step: ReplacementStep | undefined;
  try {
    const outcome = await tasks.runTask(async (access) => {
      await access.readContents();
      const { contents } = access;
      const snapshot = createSnapshot(contents, contents.nowPlaying, store.getState().lastStation);
      step = undoStack.recordReplacement(snapshot);
      return jump(access);
    });
    if (isApplied(outcome)) context.playbackStarts.emit();
    if (step && outcome === 'rowMissing') undoStack.discardReplacement(step);
    const message =
      outcome === 'applied'
        ? i18n.t('queue.played.play', { name: quoteName(row.title) })
        : i18n.t(`queue.outcome.${outcome}`);
    showUndoNotice(context, message, step);
  } catch (error) {
    if (step && isQueueUntouched(error)) undoStack.discardReplacement(step);
    showUndoError(context, error, step);
  }
  await session.refreshStatus();
}

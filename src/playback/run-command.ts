import { sleep } from '@/async/sleep';
import type { Notices } from '@/notices/notices';
import type { NowPlaying } from '@/player/now-playing';
import type { PlayerClient } from '@/player/player-client';
import { hasErrorCode, PlayerError } from '@/player/player-error';
import type { Session } from '@/session/session';

/** Before each check, since a player may answer a command before it has applied it. */
const CONFIRMATION_DELAYS_MS = [0, 250, 750, 2000];

export interface CommandContext {
  session: Session;
  notices: Notices;
}

export interface Command {
  send(client: PlayerClient): Promise<unknown>;
  /** Asks the player whether the command has taken effect. */
  checkEffect(): Promise<boolean>;
  /** True where success can leave the status as it was, so that the reply must be trusted. */
  mayHaveNoEffect?: boolean;
  /** Aborts when the outcome no longer matters. Nothing is reported afterwards. */
  signal: AbortSignal;
}

/** Reads the status anew: not every command wakes the poll, and a polled status may predate it. */
export async function checkStatus(
  session: Session,
  predicate: (nowPlaying: NowPlaying) => boolean,
): Promise<boolean> {
  await session.refreshStatus();
  const { nowPlaying } = session.store.getState();
  return nowPlaying !== null && predicate(nowPlaying);
}

async function waitForEffect(session: Session, { checkEffect, signal }: Command) {
  for (const delayMs of CONFIRMATION_DELAYS_MS) {
    await sleep(delayMs, signal);
    if (signal.aborted || session.store.getState().problem) return false;
    if (await checkEffect()) return true;
  }
  return false;
}

/** Sends `command` once. Resolves to whether the player applied it, and shows why if it did not. */
export async function runCommand(
  { session, notices }: CommandContext,
  command: Command,
): Promise<boolean> {
  try {
    const lostReplyError = await session.runOperation(command.send).then(
      () => null,
      (error: unknown) => (hasErrorCode(error, 'connectionLost') ? error : Promise.reject(error)),
    );
    if (await waitForEffect(session, command)) return !command.signal.aborted;
    if (command.mayHaveNoEffect && !lostReplyError) return true;
    throw lostReplyError ?? new PlayerError('requestFailed', 'The command had no effect');
  } catch (error) {
    if (!command.signal.aborted) notices.showError(error);
    return false;
  }
}

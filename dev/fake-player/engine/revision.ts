import type { OpenRequest } from '@dev/fake-player/wire/http-server';

/** Clients send revision 1 for an immediate answer, so counting starts above it. */
const FIRST_REVISION = 2;

export type PollOutcome = 'changed' | 'superseded' | 'aborted';

interface HeldPoll {
  sessionId: string | null;
  settle(outcome: PollOutcome): void;
}

export type Revision = ReturnType<typeof createRevision>;

/** A revision number and the long-polls that wait for it to change. */
export function createRevision() {
  const polls = new Set<HeldPoll>();
  let number = FIRST_REVISION;

  function settlePolls(outcome: PollOutcome, shouldSettle: (poll: HeldPoll) => boolean) {
    for (const poll of [...polls].filter(shouldSettle)) poll.settle(outcome);
  }

  return {
    getNumber: () => number,
    getHeldPollCount: () => polls.size,

    reset() {
      number = FIRST_REVISION;
    },

    /** Polls of `exceptSessionId` keep waiting. */
    increment(exceptSessionId: string | null = null) {
      number += 1;
      settlePolls('changed', ({ sessionId }) => !exceptSessionId || sessionId !== exceptSessionId);
    },

    supersedePolls(sessionId: string | null) {
      settlePolls('superseded', (poll) => poll.sessionId === sessionId);
    },

    holdPoll: (request: OpenRequest) =>
      new Promise<PollOutcome>((resolve) => {
        const removeAbortListener = request.onAbort(() => poll.settle('aborted'));
        const poll: HeldPoll = {
          sessionId: request.params.get('session-id'),
          settle(outcome) {
            polls.delete(poll);
            removeAbortListener();
            resolve(outcome);
          },
        };
        polls.add(poll);
      }),
  };
}

import type { PlayerState } from '@dev/fake-player/engine/player-state';
import type { Revision } from '@dev/fake-player/engine/revision';
import type { HttpResponse } from '@dev/fake-player/wire/http-messages';
import type { HandlerResult, OpenRequest } from '@dev/fake-player/wire/http-server';

import { readInteger } from './parameters';
import {
  createDmapResponse,
  createFailure,
  PlayerCrash,
  ProtocolViolation,
  type RouteHandler,
  type Routes,
} from './responses';
import { encodeStatus } from './status-encoder';

/** Answers at once when the client's revision is out of date, and otherwise after the next change. */
function answerPoll(
  state: PlayerState,
  request: OpenRequest,
  revision: Revision,
  createResponse: () => HttpResponse,
): HandlerResult {
  const { poll, session } = state.profile;
  const lead = readInteger(request, 'revision-number') - revision.getNumber();
  if (lead < 0 || (lead > 0 && !poll.holdsFutureRevision)) return createResponse();

  const sessionId = request.params.get('session-id') ?? '';
  if (poll.isTiedToSession) revision.supersedePolls(sessionId);
  return revision.holdPoll(request).then((outcome) => {
    if (outcome === 'aborted' && poll.isTiedToSession) state.sessionIds.delete(sessionId);
    if (outcome !== 'changed') return null;
    if (!state.sessionIds.has(sessionId)) return { status: session.expiredControlStatus };
    return createResponse();
  });
}

const pollStatus: RouteHandler = (state, request) => {
  if (!request.params.has('revision-number')) {
    const message = 'Missing parameter revision-number';
    if (state.profile.family === 'rhythmbox') throw new PlayerCrash(message);
    throw new ProtocolViolation(message, createFailure(state, 'cmst', 'Invalid request'));
  }
  const createResponse = () => createDmapResponse(state, 'cmst', encodeStatus(state));
  if (state.faultModes.has('immediatePolls')) return createResponse();
  return answerPoll(state, request, state.statusRevision, createResponse);
};

const pollLibrary: RouteHandler = (state, request) =>
  answerPoll(state, request, state.libraryRevision, () =>
    createDmapResponse(state, 'mupd', [['musr', state.libraryRevision.getNumber()]]),
  );

export const STATUS_ROUTES: Routes = {
  '/ctrl-int/1/playstatusupdate': pollStatus,
  '/update': pollLibrary,
};

import type { PlayerState } from '@dev/fake-player/engine/player-state';
import type { HttpRequest } from '@dev/fake-player/wire/http-messages';
import type { HandlerResult, OpenRequest } from '@dev/fake-player/wire/http-server';

import { ARTWORK_ROUTES } from './artwork-routes';
import { CUE_ROUTES } from './cue-routes';
import { DATABASE_ROUTES } from './database-routes';
import { GROUP_ROUTES } from './group-routes';
import { ITEM_ROUTES } from './item-routes';
import { PLAYSPEC_ROUTES } from './playspec-routes';
import { PROPERTY_ROUTES } from './property-routes';
import { QUEUE_EDIT_ROUTES } from './queue-edit-routes';
import { QUEUE_LIST_ROUTES } from './queue-list-routes';
import {
  NO_CONTENT,
  PlayerCrash,
  ProtocolViolation,
  recordViolation,
  SERVER_ERROR,
} from './responses';
import { SESSION_ROUTES } from './session-routes';
import { SPEAKER_ROUTES } from './speaker-routes';
import { STATUS_ROUTES } from './status-routes';
import { TRANSPORT_ROUTES } from './transport-routes';

const CONTROL_PREFIX = '/ctrl-int/1/';
const PUBLIC_PATHS = ['/server-info', '/ctrl-int', '/login'];

const ROUTES = Object.entries({
  ...SESSION_ROUTES,
  ...DATABASE_ROUTES,
  ...ITEM_ROUTES,
  ...GROUP_ROUTES,
  ...ARTWORK_ROUTES,
  ...STATUS_ROUTES,
  ...TRANSPORT_ROUTES,
  ...PROPERTY_ROUTES,
  ...SPEAKER_ROUTES,
  ...CUE_ROUTES,
  ...PLAYSPEC_ROUTES,
  ...QUEUE_LIST_ROUTES,
  ...QUEUE_EDIT_ROUTES,
}).map(([path, handler]) => ({
  pattern: new RegExp(`^${path.replace(/:id/g, '(\\d+)')}$`),
  handler,
}));

function validateRequest({ profile }: PlayerState, { method, target, headers }: HttpRequest) {
  const { requiredHeaders, acceptsEncodedQuotes, requiresSessionIdLast } = profile.http;
  if (method !== 'GET' || /[^!-~]|#|%(?![\dA-F]{2})/i.test(target)) {
    throw new ProtocolViolation('Malformed request line');
  }
  if (/&[^=&]*(&|$)/.test(target)) {
    throw new ProtocolViolation('Unescaped "&" in a parameter value', SERVER_ERROR);
  }
  const missingHeader = requiredHeaders.find((name) => !(name in headers));
  if (missingHeader) throw new ProtocolViolation(`Missing header ${missingHeader}`);
  if (!acceptsEncodedQuotes && target.includes('%27')) {
    throw new ProtocolViolation('Quote encoded as %27', SERVER_ERROR);
  }
  if (requiresSessionIdLast && /[?&]session-id=\d+&/.test(target)) {
    throw new ProtocolViolation('Parameter session-id must come last', NO_CONTENT);
  }
}

function isAuthorized({ profile, sessionIds }: PlayerState, { path, params }: HttpRequest) {
  if (PUBLIC_PATHS.includes(path)) return true;
  if (path === '/update' && profile.family === 'rhythmbox') return true;
  return sessionIds.has(params.get('session-id') ?? '');
}

function dispatchRequest(state: PlayerState, request: OpenRequest): HandlerResult {
  const { family, control, session } = state.profile;
  const { path, target } = request;
  const unsupported = { status: control.unsupportedStatus };
  validateRequest(state, request);

  const route = ROUTES.find(({ pattern }) => pattern.test(path));
  if (!route) throw new ProtocolViolation('Unknown request', unsupported);
  if (!isAuthorized(state, request)) {
    const isControl = path.startsWith(CONTROL_PREFIX);
    return { status: isControl ? session.expiredControlStatus : session.expiredLibraryStatus };
  }
  if (control.unsupportedCommands.includes(path.replace(CONTROL_PREFIX, ''))) return unsupported;
  // dacp-net routes by substring, and takes this for a request for an image that it lacks.
  if (family === 'dacpNet' && /^\/databases\/.*\?.*artwork/.test(target)) return NO_CONTENT;

  const pathIds = route.pattern.exec(path)?.slice(1).map(Number) ?? [];
  return route.handler(state, request, pathIds);
}

export function routeRequest(
  state: PlayerState,
  request: OpenRequest,
  onCrash: () => void,
): HandlerResult {
  state.activeSessionId = request.params.get('session-id');
  try {
    return dispatchRequest(state, request);
  } catch (error) {
    if (!(error instanceof ProtocolViolation)) throw error;
    const { message, response } = error;
    const isCrash = error instanceof PlayerCrash;
    recordViolation(state, request, isCrash ? `Crash: ${message}` : message);
    if (isCrash) onCrash();
    return isCrash ? null : response;
  } finally {
    state.activeSessionId = null;
  }
}

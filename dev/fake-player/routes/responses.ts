import type { PlayerState } from '@dev/fake-player/engine/player-state';
import { encodeDmap, type DmapElement } from '@dev/fake-player/wire/dmap-encoder';
import type { HttpRequest, HttpResponse } from '@dev/fake-player/wire/http-messages';
import type { HandlerResult, OpenRequest } from '@dev/fake-player/wire/http-server';

/** `pathIds` are the numbers that the route's pattern captured. */
export type RouteHandler = (
  state: PlayerState,
  request: OpenRequest,
  pathIds: number[],
) => HandlerResult;

/** Handlers by path, in which `:id` stands for a decimal number. */
export type Routes = Record<string, RouteHandler>;

export const NO_CONTENT: HttpResponse = { status: 204 };
export const NOT_FOUND: HttpResponse = { status: 404 };
export const SERVER_ERROR: HttpResponse = { status: 500 };

/** A request that a correct client never sends. It is recorded, and answered with `response`. */
export class ProtocolViolation extends Error {
  readonly response: HttpResponse;

  constructor(message: string, response: HttpResponse = { status: 400 }) {
    super(message);
    this.response = response;
  }
}

/** A violation that ends the real player with a segmentation fault. */
export class PlayerCrash extends ProtocolViolation {}

export function recordViolation(state: PlayerState, request: HttpRequest, message: string) {
  const target = request.target.replace(/(pairing-guid=)[^&]*/, '$1…');
  state.violations.push(`${message}: ${target}`);
}

/** Encodes `rootTag{ mstt 200, ...children }`. */
export function createDmapResponse(
  state: PlayerState,
  rootTag: string,
  children: Iterable<DmapElement>,
) {
  const root: DmapElement = [rootTag, [['mstt', 200], ...children]];
  return { status: 200, body: encodeDmap(root, state.profile.http.tagWidths) };
}

/** OwnTone reports most failures inside an HTTP 200. */
export function createFailure(state: PlayerState, rootTag: string, message: string): HttpResponse {
  if (state.profile.family !== 'owntone') return SERVER_ERROR;
  return { status: 200, body: encodeDmap([rootTag, Object.entries({ mstt: 500, msts: message })]) };
}

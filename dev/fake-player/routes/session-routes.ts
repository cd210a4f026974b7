import { expireSessions, type PlayerState } from '@dev/fake-player/engine/player-state';
import { hashToId } from '@dev/fake-player/library/track';
import { delayRequest } from '@dev/fake-player/wire/http-server';

import { createListResponse } from './list-response';
import { createDmapResponse, NO_CONTENT, type RouteHandler, type Routes } from './responses';

const SESSION_TIMEOUT_SECONDS = 1800;

const packVersion = (major: number, minor: number) => major * 0x10000 + minor;
const setFlags = (tags: string, value: number) =>
  Object.fromEntries(tags.split(' ').map((tag) => [tag, value]));

const getServerInfo: RouteHandler = (state, { headers }) => {
  const { family } = state.profile;
  const common = {
    minm: state.libraryName,
    mstm: SESSION_TIMEOUT_SECONDS,
    msau: 0,
    msup: 1,
    msdc: state.catalog.getDatabases().length,
  };
  if (family === 'rhythmbox') {
    const versions = { mpro: packVersion(3, 0), apro: packVersion(3, 0) };
    const flags = setFlags('mslr msal mspi msex msbr msqy msix msrs', 0);
    return createDmapResponse(state, 'msrv', Object.entries({ ...versions, ...common, ...flags }));
  }
  const hidesGroups = family === 'owntone' && /^(Music|iTunes)/.test(headers['user-agent'] ?? '');
  const macAddress = hashToId(state.serviceName) >> 16n;
  const tags = {
    mpro: packVersion(2, 10),
    apro: packVersion(3, 12),
    aeSV: packVersion(3, 12),
    ...common,
    ated: 7,
    asgr: hidesGroups ? 0 : 3,
    msed: 0,
    ...setFlags('aeMQ aeTr aeSL aeSR mslr msal mspi msex msbr msqy msix', 1),
    msml: family === 'apple' ? Object.entries({ msma: macAddress }) : undefined,
  };
  return createDmapResponse(state, 'msrv', Object.entries(tags));
};

/** `ceSX`: bit 0 is Up Next, bit 1 iTunes Radio and bit 2 Genius Shuffle. */
function getFeatureMask({ profile }: PlayerState): number | undefined {
  if (profile.control.unsupportedCommands.includes('playqueue-edit')) return undefined;
  return profile.library.hasGenius ? 0b111 : 0b011;
}

// Every player claims every feature here, whatever it really does.
const getControlInfo: RouteHandler = (state) => {
  const isRhythmbox = state.profile.family === 'rhythmbox';
  const tags = {
    miid: 1,
    cmpr: packVersion(2, isRhythmbox ? 1 : 2),
    capr: packVersion(2, isRhythmbox ? 2 : 5),
    aeFR: 100,
    ...setFlags(`cmik cmsp cmsv cass caov casu cmrl ${isRhythmbox ? 'caSG' : 'ceSG'}`, 1),
    ceSX: getFeatureMask(state),
  };
  return createListResponse(state, 'caci', [Object.entries(tags)]);
};

const logIn: RouteHandler = (state, request) => {
  const guid = request.params.get('pairing-guid');
  if (![...state.pairings.values()].some((pairedGuid) => guid === `0x${pairedGuid}`)) {
    const { loginRefusalDelayMs } = state.profile.session;
    const status = state.loginRefusalStatus;
    const refusal = status === 200 ? createDmapResponse(state, 'mlog', []) : { status };
    if (loginRefusalDelayMs === 0) return refusal;
    return delayRequest(request, loginRefusalDelayMs).then(() => refusal);
  }
  if (state.faultModes.has('singleSession')) expireSessions(state);
  // Above 2^31, where a client that reads the id as signed fails.
  const sessionId = state.random.getInteger(2 ** 31, 2 ** 32 - 1);
  state.sessionIds.add(String(sessionId));
  return createDmapResponse(state, 'mlog', [['mlid', sessionId]]);
};

const logOut: RouteHandler = (state, { params }) => {
  state.sessionIds.delete(params.get('session-id') ?? '');
  return NO_CONTENT;
};

export const SESSION_ROUTES: Routes = {
  '/server-info': getServerInfo,
  '/ctrl-int': getControlInfo,
  '/login': logIn,
  '/logout': logOut,
};

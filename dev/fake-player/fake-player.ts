import type { Discovery } from '@/device/discovery';
import { createMemoryDiscovery } from '@dev/stand-ins/memory-discovery';

import { DEFAULT_SPEAKERS, type PartialSpeaker } from './engine/mixer';
import { createPlayerState } from './engine/player-state';
import type { FakeLibrary } from './library/create-library';
import { createDemoLibrary } from './library/demo/demo-library';
import { formatHexId, hashToId } from './library/track';
import { createPairingDialog } from './pairing';
import { createPlayerActions } from './player-actions';
import { createPlayerFaults } from './player-faults';
import { createPlayerLifecycle } from './player-lifecycle';
import { createPlayerReaders } from './player-readers';
import { extendProfile, type ProfileOverrides } from './profiles/profile';
import { PROFILES, type ProfileName } from './profiles/profiles';
import { routeRequest } from './routes/router';
import { createFaultRules, matchesPattern, type RequestPattern } from './wire/faults';
import type { HttpRequest } from './wire/http-messages';
import { createHttpServer, type HandlerResult } from './wire/http-server';
import { listenOnLoopback, type Listen } from './wire/loopback-listener';

/** The GUID that every fake player accepts, unless it starts unpaired. */
export const TEST_PAIRING_GUID = 'FEDCBA9876543210';

export interface FakePlayerOptions {
  /** `itunes12` by default. */
  profile?: ProfileName;
  /** For example `{ control: { bufferingMs: 50 } }`. */
  profileOverrides?: ProfileOverrides;
  /** The name that users see. */
  name?: string;
  /** The DNS-SD instance name, in hex. Derived from `profile` and `name` by default. */
  serviceName?: string;
  /** The demo library by default. */
  library?: FakeLibrary;
  /** The first is the computer. Profiles without speaker selection use only that one. */
  speakers?: PartialSpeaker[];
  /** Where the player advertises itself and looks for remotes. A private registry by default. */
  discovery?: Discovery;
  isPaired?: boolean;
  port?: number;
  /** Replaces the loopback listener, for example with an in-memory network. */
  listen?: Listen;
  /** Wraps the handling of every request, for example to add a real player's latency. */
  interceptRequest?(request: HttpRequest, handleRequest: () => HandlerResult): HandlerResult;
  /** Decides session ids and shuffle orders. */
  seed?: number;
}

export type FakePlayer = Awaited<ReturnType<typeof startFakePlayer>>;

/** Starts a DACP player on 127.0.0.1, with playback stopped and an empty queue. */
export async function startFakePlayer(options: FakePlayerOptions = {}) {
  const {
    profile: profileName = 'itunes12',
    name = 'Test Library',
    library = createDemoLibrary(),
    speakers = DEFAULT_SPEAKERS,
    discovery = createMemoryDiscovery(),
    listen = listenOnLoopback,
    interceptRequest = (_request, handleRequest) => handleRequest(),
    isPaired = true,
    seed = 1,
  } = options;
  const profile = extendProfile(PROFILES[profileName], options.profileOverrides ?? {});
  const serviceName =
    options.serviceName ??
    formatHexId(hashToId(`${profileName} ${name}`)).slice(0, profile.service.nameDigitCount);

  const state = createPlayerState({ profile, name, serviceName, library, speakers, seed });
  if (isPaired) state.pairings.set('test remote', TEST_PAIRING_GUID);

  const faultRules = createFaultRules();
  const server = createHttpServer({
    profile,
    faultRules,
    listen,
    isSilent: () => state.faultModes.has('silent'),
    handleRequest: (request) =>
      interceptRequest(request, () => routeRequest(state, request, crashPlayer)),
  });
  const lifecycle = createPlayerLifecycle({ state, server, discovery, name });
  const readers = createPlayerReaders(state);

  function crashPlayer() {
    void lifecycle.stop();
  }

  await lifecycle.start({ port: options.port });

  const player = {
    ...lifecycle,
    ...readers,
    ...createPlayerActions(state, readers),
    faults: createPlayerFaults(state, faultRules, server),
    enterPairingCode: createPairingDialog(state, discovery),
    profile: profileName,
    name,
    serviceName,
    pairingGuid: TEST_PAIRING_GUID,
    /** Replaced on each start, so a copy taken earlier keeps the old port. */
    address: { host: '127.0.0.1', port: lifecycle.getPort() },
    /** Requests that a correct client never sends. Tests assert that this stays empty. */
    violations: state.violations,
    requests: server.requests,
    getRequests: (pattern: RequestPattern) =>
      server.requests.filter(({ target }) => matchesPattern(target, pattern)),
    /** The state of all speakers at the start and after every change. */
    speakerLog: state.mixer.levelLog,
    getOpenSocketCount: server.getOpenSocketCount,
    subscribe: state.changes.subscribe,
  };
  state.changes.subscribe((kind) => {
    if (kind === 'lifecycle') player.address = { ...player.address, port: lifecycle.getPort() };
  });
  return player;
}

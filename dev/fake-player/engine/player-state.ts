import { createEmitter } from '@/async/emitter';
import { createCatalog } from '@dev/fake-player/library/catalog';
import type { FakeLibrary } from '@dev/fake-player/library/create-library';
import type { ChangeKind, Profile } from '@dev/fake-player/profiles/profile';
import { createRandom } from '@dev/fake-player/seeded-random';

import { createMixer, type PartialSpeaker } from './mixer';
import { createPlayQueue } from './play-queue';
import { createRevision } from './revision';
import { createTransport } from './transport';

/** Faults that affect the whole player, not single requests. */
export type FaultMode = 'silent' | 'singleSession' | 'immediatePolls';

interface PlayerStateOptions {
  profile: Profile;
  name: string;
  serviceName: string;
  library: FakeLibrary;
  speakers: PartialSpeaker[];
  seed: number;
}

export type PlayerState = ReturnType<typeof createPlayerState>;

/** Everything that a player knows, without its network side. */
export function createPlayerState(options: PlayerStateOptions) {
  const { profile, serviceName, library, speakers, seed } = options;
  const libraryName = profile.family === 'rhythmbox' ? serviceName : options.name;
  const changes = createEmitter<ChangeKind>();
  const random = createRandom(seed);
  const queue = createPlayQueue(random, changes.emit);

  const state = {
    profile,
    serviceName,
    libraryName,
    changes,
    random,
    queue,
    catalog: createCatalog({ profile, name: libraryName, library, emitChange: changes.emit }),
    transport: createTransport(profile, queue, changes.emit),
    mixer: createMixer(profile, speakers, changes.emit),
    statusRevision: createRevision(),
    libraryRevision: createRevision(),
    /** Pairing GUIDs by the service name of their remote. */
    pairings: new Map<string, string>(),
    sessionIds: new Set<string>(),
    /** The session whose request is being handled right now. */
    activeSessionId: null as string | null,
    loginRefusalStatus: profile.session.loginRefusalStatus,
    faultModes: new Set<FaultMode>(),
    violations: [] as string[],
    isVisualizerOn: false,
    isPairingPageOpen: false,
  };

  changes.subscribe((kind) => {
    const { wakingChanges, wakesForOwnCommands, libraryChanges } = profile.poll;
    if (libraryChanges.includes(kind)) state.libraryRevision.increment();
    if (wakingChanges.includes(kind)) {
      state.statusRevision.increment(wakesForOwnCommands ? null : state.activeSessionId);
    }
  });
  return state;
}

/** Ends every session. Their held polls are answered as any request of an expired session is. */
export function expireSessions(state: PlayerState) {
  state.sessionIds.clear();
  state.statusRevision.increment();
}

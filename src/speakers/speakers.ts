import isEqual from 'lodash/isEqual';
import omitBy from 'lodash/omitBy';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Notices } from '@/notices/notices';
import type { Servers } from '@/servers/servers';
import type { Session } from '@/session/session';

import { createMixCommands, type MixCommands } from './mix-commands';
import { createSceneCommands, type SceneCommands } from './scene-commands';
import { createServerMixer, type ServerMixer } from './server-mixer';
import { openSpeakerRecords } from './speaker-records';
import { EMPTY_SPEAKERS_STATE, type SpeakersState } from './speakers-state';

/** The only way to change a volume, so that the caps always hold. */
export interface Speakers extends MixCommands, SceneCommands {
  /** Kept current while the session is connected. */
  store: StoreApi<SpeakersState>;
  /** Reads the player into the store. Never rejects. */
  refreshSpeakers(): Promise<void>;
  dismissFailure(speakerId: string): void;
  dispose(): void;
}

export interface SpeakersDependencies {
  session: Session;
  servers: Servers;
  notices: Notices;
}

export function createSpeakers(dependencies: SpeakersDependencies): Speakers {
  const { session, servers, notices } = dependencies;
  const store = createStore(() => EMPTY_SPEAKERS_STATE);
  const records = openSpeakerRecords(servers);
  let mixer: ServerMixer | undefined;

  function publishState() {
    const previous: Record<string, unknown> = { ...store.getState() };
    const state = mixer?.getState() ?? EMPTY_SPEAKERS_STATE;
    const changes = omitBy(state, (value, key) => isEqual(value, previous[key]));
    if (Object.keys(changes).length > 0) store.setState(changes);
  }

  const context = { store, records, notices, publishState, getMixer: () => mixer };
  const { reportDropouts, ...mixCommands } = createMixCommands(context);

  function selectServer(serverId: string | null) {
    mixer?.dispose();
    const options = { session, records, onStateChange: publishState, onDropouts: reportDropouts };
    mixer = serverId === null ? undefined : createServerMixer({ ...options, serverId });
    publishState();
  }

  const unsubscribeFromSession = session.store.subscribe(({ serverId }, previous) => {
    if (serverId !== previous.serverId) selectServer(serverId);
  });
  void records.ready.then(publishState);

  return {
    store,
    ...mixCommands,
    ...createSceneCommands(context),
    refreshSpeakers: async () => mixer?.refreshMix(),
    dismissFailure: (speakerId) => mixer?.dismissFailure(speakerId),
    dispose() {
      unsubscribeFromSession();
      mixer?.dispose();
    },
  };
}

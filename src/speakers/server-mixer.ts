import sortBy from 'lodash/sortBy';
import throttle from 'lodash/throttle';
import unionBy from 'lodash/unionBy';

import type { Session } from '@/session/session';
import { createServerDeselectedError } from '@/session/session-errors';
import { foldText } from '@/text/fold-text';

import { findSpeaker, type Mix } from './mix';
import type { MixChange } from './mix-change';
import { type ChangeResult, createMixQueue } from './mix-queue';
import { findDropouts, type SpeakerFailure } from './speaker-failure';
import type { SpeakerRecords } from './speaker-records';
import type { SpeakersState } from './speakers-state';

const SAVE_INTERVAL_MS = 1000;
/** For players with one fixed speaker, of which Rhythmbox sends a status every second. */
const FIXED_SPEAKER_REFRESH_INTERVAL_MS = 10_000;

interface ServerMixerOptions {
  serverId: string;
  session: Session;
  records: SpeakerRecords;
  onStateChange(): void;
  onDropouts(dropouts: SpeakerFailure[]): void;
}

export type ServerMixer = ReturnType<typeof createServerMixer>;

/** The speakers of one server, from its selection until the user leaves it. */
export function createServerMixer(options: ServerMixerOptions) {
  const { serverId, session, records, onStateChange } = options;
  let mix: Mix | null = null;
  let failures: SpeakerFailure[] = [];
  let loadError: unknown = null;
  /** False while `mix` predates the connection or a failed request: a change since is no dropout. */
  let isMixLive = false;
  let isDisposed = false;

  const getMix = () => mix ?? records.mixes.getValue(serverId) ?? null;
  const getCaps = () => records.caps.getItems(serverId);
  const saveMix = () => mix && records.mixes.setValue(serverId, mix);
  const saveThrottled = throttle(saveMix, SAVE_INTERVAL_MS);

  const queue = createMixQueue({
    getMix,
    getCaps,
    async runOperation(operation) {
      // Nothing is sent before the caps are loaded.
      await records.ready;
      if (isDisposed) throw createServerDeselectedError();
      return session.runOperation(operation);
    },
    setMix(newMix) {
      if (isDisposed) return;
      mix = newMix;
      loadError = null;
      failures = failures.filter(({ id }) => !findSpeaker(newMix, id)?.active);
      void saveThrottled();
      onStateChange();
    },
    onRead(listing) {
      const dropouts = mix && isMixLive ? findDropouts(mix, listing) : [];
      isMixLive = true;
      failures = unionBy(dropouts, failures, 'id');
      if (dropouts.length > 0) options.onDropouts(dropouts);
    },
    onError(error) {
      isMixLive = false;
      loadError = error;
      onStateChange();
    },
  });

  function refreshIfConnected() {
    if (session.store.getState().state === 'connected') void queue.refreshMix();
  }

  const refreshThrottled = throttle(refreshIfConnected, FIXED_SPEAKER_REFRESH_INTERVAL_MS);
  const unsubscribeFromSession = session.store.subscribe((current, previous) => {
    if (current.state !== 'connected') isMixLive = false;
    if (current.statusCount === previous.statusCount) return;
    if (!isMixLive || current.capabilities?.canSelectSpeakers) refreshIfConnected();
    else refreshThrottled();
  });

  return {
    serverId,
    refreshMix: queue.refreshMix,
    getState(): SpeakersState {
      const { masterVolume = null, speakers = [] } = queue.getOptimisticMix() ?? {};
      const scenes = sortBy(records.scenes.getItems(serverId), ({ name }) => foldText(name));
      return { masterVolume, speakers, caps: getCaps(), scenes, failures, loadError };
    },
    async sendChange(change: MixChange): Promise<ChangeResult> {
      const pendingResult = queue.enqueueChange(change);
      onStateChange();
      const result = await pendingResult;
      if (result.type === 'sent' && result.failures.length > 0) {
        failures = unionBy(result.failures, failures, 'id');
        onStateChange();
      }
      return result;
    },
    dismissFailure(speakerId: string) {
      failures = failures.filter((failure) => failure.id !== speakerId);
      onStateChange();
    },
    dispose() {
      isDisposed = true;
      unsubscribeFromSession();
      refreshThrottled.cancel();
      // lodash's `flush` would leave its timer running.
      saveThrottled.cancel();
      void saveMix();
    },
  };
}

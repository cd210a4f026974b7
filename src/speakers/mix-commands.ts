import { i18n } from '@/i18n/i18n';

import type { CommandContext } from './command-context';
import { clampLevel, getActiveSpeakers, MAX_VOLUME } from './mix';
import type { MixChange } from './mix-change';
import type { Scene } from './scene';
import { describeFailures, type SpeakerFailure } from './speaker-failure';
import { MIN_CAP } from './volume-caps';

/**
 * Each change shows in the store at once, clamped and capped. Its promise never rejects: it resolves
 * to whether the player took the change, and a notice says why not.
 */
export interface MixCommands {
  /**
   * Keeps the balance between the speakers, also through 0. A slider passes the value that it moved
   * from as `fromVolume`, so that the volume never rises by more than the slider did.
   */
  setMasterVolume(volume: number, fromVolume?: number): Promise<boolean>;
  /** Moves the master volume by `VOLUME_STEP` from its true value. */
  stepMasterVolume(direction: 1 | -1): Promise<boolean>;
  setMuted(isMuted: boolean): Promise<boolean>;
  setSpeakerVolume(speakerId: string, volume: number, fromVolume?: number): Promise<boolean>;
  setSpeakerActive(speaker: NamedSpeaker, isActive: boolean): Promise<boolean>;
  /** Stores the cap and lowers the speaker to it. `MAX_VOLUME` removes the cap. */
  setVolumeCap(speakerId: string, cap: number): Promise<boolean>;
  /** Resolves to false when a speaker is missing or fails. The others still apply. */
  recallScene(scene: Scene): Promise<boolean>;
}

interface NamedSpeaker {
  id: string;
  name: string;
}

export function createMixCommands(context: CommandContext) {
  const { store, records, notices, getMixer } = context;

  /** Resolves to null when the change was not sent. */
  async function sendChange(change: MixChange): Promise<SpeakerFailure[] | null> {
    const result = await getMixer()?.sendChange(change);
    if (result?.type === 'failed') notices.showError(result.error);
    if (result?.type === 'expired')
      notices.showNotice({ message: i18n.t('speakers.raiseExpired') });
    return result?.type === 'sent' ? result.failures : null;
  }

  async function runChange(change: MixChange) {
    return (await sendChange(change)) !== null;
  }

  function showFailures(failures: SpeakerFailure[], retryChange: () => void) {
    const mixer = getMixer();
    notices.showNotice({
      message: describeFailures(failures),
      action: {
        label: i18n.t('common.retry'),
        // The notice can outlast a switch to another server.
        onPress: () => getMixer() === mixer && retryChange(),
      },
    });
  }

  /** Sends a change that should leave `expectedSpeakers` active, and names those that are not. */
  async function runActivation(change: MixChange, expectedSpeakers: NamedSpeaker[]) {
    const refusals = await sendChange(change);
    if (!refusals) return false;
    const { speakers } = store.getState();
    const failures = expectedSpeakers.flatMap(({ id, name }): SpeakerFailure[] =>
      speakers.some((speaker) => speaker.id === id)
        ? refusals.filter((refusal) => refusal.id === id)
        : [{ id, name, reason: 'missing' }],
    );
    if (failures.length > 0) showFailures(failures, () => runActivation(change, expectedSpeakers));
    return failures.length === 0;
  }

  async function setSpeakerActive(speaker: NamedSpeaker, isActive: boolean) {
    const change = { type: 'setActive', speakerId: speaker.id, isActive } as const;
    if (isActive) return runActivation(change, [speaker]);
    if (!(await runChange(change))) return false;

    const isLastSpeaker = getActiveSpeakers(store.getState()).every(({ id }) => id === speaker.id);
    if (isLastSpeaker) {
      notices.showNotice({ message: i18n.t('speakers.lastSpeaker', { name: speaker.name }) });
    }
    return !isLastSpeaker;
  }

  async function setVolumeCap(speakerId: string, requestedCap: number) {
    const serverId = getMixer()?.serverId;
    if (serverId === undefined) return false;
    const cap = Math.max(MIN_CAP, clampLevel(requestedCap, MAX_VOLUME));
    if (cap === MAX_VOLUME) void records.caps.removeValue(serverId, speakerId);
    else void records.caps.setValue(serverId, cap, speakerId);
    return runChange({ type: 'enforceCap', speakerId });
  }

  const commands: MixCommands = {
    setMasterVolume: (volume, fromVolume) => runChange({ type: 'setMaster', volume, fromVolume }),
    stepMasterVolume: (direction) => runChange({ type: 'stepMaster', direction }),
    setMuted: (isMuted) => runChange({ type: 'setMuted', isMuted }),
    setSpeakerVolume: (speakerId, volume, fromVolume) =>
      runChange({ type: 'setLevel', speakerId, volume, fromVolume }),
    setSpeakerActive,
    setVolumeCap,
    recallScene: (scene) => runActivation({ type: 'recallScene', scene }, scene.speakers),
  };

  return {
    ...commands,
    reportDropouts(dropouts: SpeakerFailure[]) {
      showFailures(dropouts, () => dropouts.forEach((speaker) => setSpeakerActive(speaker, true)));
    },
  };
}

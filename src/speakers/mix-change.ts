import { clampLevel, getActiveSpeakers, type Mix, scaleMix, updateSpeakers } from './mix';
import { getSceneLevel, type Scene } from './scene';
import { getCap, getMasterLimit, type VolumeCaps } from './volume-caps';

export const VOLUME_STEP = 5;
/** For a master volume that reached 0 without the mute command. */
const DEFAULT_UNMUTE_VOLUME = 20;

/** What the user asked for. It is applied to the player's state as read just before sending. */
export type MixChange =
  | { type: 'setMaster'; volume: number; fromVolume?: number }
  | { type: 'stepMaster'; direction: 1 | -1 }
  | { type: 'setMuted'; isMuted: boolean }
  | { type: 'setLevel'; speakerId: string; volume: number; fromVolume?: number }
  | { type: 'setActive'; speakerId: string; isActive: boolean }
  | { type: 'enforceCap'; speakerId: string }
  | { type: 'recallScene'; scene: Scene };

/** A slider may show a stale, higher level. Its travel then applies to the true one. */
function rebaseVolume(
  move: { volume: number; fromVolume?: number },
  currentVolume: number,
): number {
  const { volume, fromVolume = currentVolume } = move;
  return volume - Math.max(0, fromVolume - currentVolume);
}

function setMaster(mix: Mix, volume: number, caps: VolumeCaps): Mix {
  const allowedVolume = clampLevel(volume, getMasterLimit(mix, caps).volume);
  // Another remote can exceed the limit. A request to go higher still must not lower the volume.
  const isRaise = volume > mix.masterVolume;
  return scaleMix(mix, isRaise ? Math.max(allowedVolume, mix.masterVolume) : allowedVolume);
}

function muteMix(mix: Mix): Mix {
  return mix.masterVolume > 0 ? { ...scaleMix(mix, 0), unmuteVolume: mix.masterVolume } : mix;
}

function unmuteMix(mix: Mix, caps: VolumeCaps): Mix {
  if (mix.masterVolume > 0) return mix;
  return setMaster(mix, mix.unmuteVolume ?? DEFAULT_UNMUTE_VOLUME, caps);
}

function setLevel(
  mix: Mix,
  speakerId: string,
  getLevel: (currentLevel: number) => number,
  caps: VolumeCaps,
): Mix {
  return updateSpeakers(mix, ({ id, active, volume }) =>
    id === speakerId && active ? { volume: clampLevel(getLevel(volume), getCap(caps, id)) } : {},
  );
}

function setActive(mix: Mix, speakerId: string, active: boolean, caps: VolumeCaps): Mix {
  // A muted mix is edited at its audible levels, so that unmuting restores the right ones.
  const updated = updateSpeakers(unmuteMix(mix, caps), ({ id, volume }) =>
    id === speakerId ? { active, volume: Math.min(volume, getCap(caps, id)) } : {},
  );
  if (getActiveSpeakers(updated).length === 0) return mix;
  return mix.masterVolume === 0 ? muteMix(updated) : updated;
}

function recallScene(mix: Mix, scene: Scene, caps: VolumeCaps): Mix {
  const updated = updateSpeakers(mix, ({ id }) => {
    const volume = getSceneLevel(scene, id, caps);
    return volume === null ? { active: false } : { active: true, volume };
  });
  return getActiveSpeakers(updated).length > 0 ? updated : mix;
}

/** Never raises a speaker above its cap, and never switches the last active speaker off. */
export function applyChange(mix: Mix, change: MixChange, caps: VolumeCaps): Mix {
  switch (change.type) {
    case 'setMaster':
      return setMaster(mix, rebaseVolume(change, mix.masterVolume), caps);
    case 'stepMaster':
      return setMaster(mix, mix.masterVolume + change.direction * VOLUME_STEP, caps);
    case 'setMuted':
      return change.isMuted ? muteMix(mix) : unmuteMix(mix, caps);
    case 'setLevel':
      return setLevel(mix, change.speakerId, (level) => rebaseVolume(change, level), caps);
    case 'setActive':
      return setActive(mix, change.speakerId, change.isActive, caps);
    case 'enforceCap':
      return setLevel(mix, change.speakerId, (level) => level, caps);
    case 'recallScene':
      return recallScene(mix, change.scene, caps);
  }
}

import { i18n } from '@/i18n/i18n';
import type { Speaker } from '@/player/speaker';
import { foldText } from '@/text/fold-text';

import { getActiveSpeakers, isSameLevel } from './mix';
import { getCap, type VolumeCaps } from './volume-caps';

/** The name is kept so that a missing speaker can still be named. */
export type SceneSpeaker = Pick<Speaker, 'id' | 'name' | 'volume'>;

export interface Scene {
  id: string;
  name: string;
  /** The active speakers. Recalling the scene switches all others off. */
  speakers: SceneSpeaker[];
}

export function captureSceneSpeakers(speakers: Speaker[]): SceneSpeaker[] {
  return getActiveSpeakers({ speakers }).map(({ id, name, volume }) => ({ id, name, volume }));
}

export function describeSceneSpeakers(speakers: SceneSpeaker[]): string {
  return speakers
    .map(({ name, volume }) => i18n.t('speakers.scenes.speakerLevel', { name, volume }))
    .join(i18n.t('speakers.nameSeparator'));
}

/** The level that recalling `scene` gives a speaker, or null when it switches the speaker off. */
export function getSceneLevel(scene: Scene, speakerId: string, caps: VolumeCaps): number | null {
  const saved = scene.speakers.find(({ id }) => id === speakerId);
  return saved ? Math.min(saved.volume, getCap(caps, speakerId)) : null;
}

/** Whether the available speakers are as recalling `scene` would leave them. */
export function isSceneCurrent(scene: Scene, speakers: Speaker[], caps: VolumeCaps): boolean {
  return (
    speakers.some(({ active }) => active) &&
    speakers.every(({ id, active, volume }) => {
      const level = getSceneLevel(scene, id, caps);
      return level === null ? !active : active && isSameLevel(level, volume);
    })
  );
}

/** Ignores case, accents and stray spaces. */
export function findSceneByName(scenes: Scene[], name: string): Scene | undefined {
  return scenes.find((scene) => foldText(scene.name) === foldText(name));
}

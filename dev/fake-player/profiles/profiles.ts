import { ITUNES_10, ITUNES_12, MUSIC } from './apple-profiles';
import type { Profile } from './profile';
import { MONKEY_TUNES, OWNTONE, RHYTHMBOX, TOUCH_REMOTE } from './third-party-profiles';

export const PROFILE_NAMES = [
  'itunes12',
  'itunes10',
  'music',
  'monkeytunes',
  'touchremote',
  'owntone',
  'rhythmbox',
] as const;
export type ProfileName = (typeof PROFILE_NAMES)[number];

export const PROFILES: Record<ProfileName, Profile> = {
  itunes12: ITUNES_12,
  itunes10: ITUNES_10,
  music: MUSIC,
  monkeytunes: MONKEY_TUNES,
  touchremote: TOUCH_REMOTE,
  owntone: OWNTONE,
  rhythmbox: RHYTHMBOX,
};

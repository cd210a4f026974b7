import type { StoreApi } from 'zustand/vanilla';

import type { Notices } from '@/notices/notices';

import type { ServerMixer } from './server-mixer';
import type { SpeakerRecords } from './speaker-records';
import type { SpeakersState } from './speakers-state';

export interface CommandContext {
  store: StoreApi<SpeakersState>;
  records: SpeakerRecords;
  notices: Notices;
  /** Undefined while no server is selected. */
  getMixer(): ServerMixer | undefined;
  /** Updates `store` after a change to `records`. */
  publishState(): void;
}

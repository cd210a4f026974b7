import type { StoreApi } from 'zustand/vanilla';

import type { ArtworkService } from '@/artwork/artwork';
import type { Device } from '@/device/device';
import type { AndroidGlanceDevice } from '@/device/glance/glance-device';
import type { Notices } from '@/notices/notices';
import type { Playback } from '@/playback/playback';
import type { SleepCountdown } from '@/playback/sleep-countdown';
import type { Queue } from '@/queue/queue';
import type { Servers } from '@/servers/servers';
import type { Session } from '@/session/session';
import type { Settings } from '@/settings/settings';
import type { Speakers } from '@/speakers/speakers';

import type { PlayerPresence } from './player-presence';

export interface GlanceDependencies {
  device: Device;
  notices: Notices;
  settings: Settings;
  servers: Servers;
  session: Session;
  artwork: ArtworkService;
  playback: Playback;
  queue: Queue;
  speakers: Speakers;
  sleepCountdown: SleepCountdown;
  /** Resolves once the settings are loaded and the last server is selected. */
  ready: Promise<void>;
}

export interface GlanceContext extends GlanceDependencies {
  presence: StoreApi<PlayerPresence>;
}

export interface AndroidGlanceContext extends GlanceContext {
  android: AndroidGlanceDevice;
}

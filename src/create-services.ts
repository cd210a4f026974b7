import { createArtwork, type ArtworkService } from '@/artwork/artwork';
import { createDacpClient } from '@/dacp/dacp-client';
import type { Device } from '@/device/device';
import { createDiagnostics, type Diagnostics } from '@/diagnostics/diagnostics';
import { createGlance, type Glance } from '@/glance/glance';
import { i18n } from '@/i18n/i18n';
import { createLibraryBrowser, type LibraryBrowser } from '@/library/library-browser';
import { createNotices, type Notices } from '@/notices/notices';
import { createPairing, type Pairing } from '@/pairing/pairing';
import { createPlayback, type Playback } from '@/playback/playback';
import { createSleepCountdown, type SleepCountdown } from '@/playback/sleep-countdown';
import { createQueue, type Queue } from '@/queue/queue';
import { createSearch, type Search } from '@/search/search';
import { createServers, type Servers } from '@/servers/servers';
import { createSession, type Session } from '@/session/session';
import { createSettings, type Settings } from '@/settings/settings';
import { syncLanguage } from '@/settings/sync-language';
import { createSpeakers, type Speakers } from '@/speakers/speakers';
import { createRecordStorage, type RecordStorage } from '@/storage/record-storage';

/** Everything that lives outside React. The entry point builds it once. */
export interface Services {
  device: Device;
  records: RecordStorage;
  notices: Notices;
  settings: Settings;
  servers: Servers;
  pairing: Pairing;
  session: Session;
  diagnostics: Diagnostics;
  artwork: ArtworkService;
  library: LibraryBrowser;
  playback: Playback;
  speakers: Speakers;
  sleepCountdown: SleepCountdown;
  search: Search;
  queue: Queue;
  glance: Glance;
  /** Resolves once storage is loaded and the last server is selected. Never rejects. */
  ready: Promise<void>;
  /** Closes every socket, timer and listener. */
  dispose(): void;
}

export function createServices(device: Device): Services {
  const notices = createNotices(device.lifecycle);
  const records = createRecordStorage(device.storage, (problem) => {
    notices.showNotice({ message: i18n.t(`errors.storage.${problem}`), isPersistent: true });
  });
  const settings = createSettings(records);
  const stopLanguageSync = syncLanguage(settings, device);
  const servers = createServers({ device, records, createClient: createDacpClient });
  const session = createSession({
    device,
    servers,
    settings,
    createClient: createDacpClient,
    onUnsupportedPlayer: () => notices.showNotice({ message: i18n.t('errors.unsupportedPlayer') }),
  });
  const pairing = createPairing({ device, records, servers, onPaired: session.connect });
  const diagnostics = createDiagnostics({ device, servers, session });
  const artwork = createArtwork({ device, session });
  const library = createLibraryBrowser({ session, servers, notices });
  const playback = createPlayback({ session, notices });
  const speakers = createSpeakers({ session, servers, notices });
  const sleepCountdown = createSleepCountdown({ session, playback, speakers, servers, notices });
  const search = createSearch({ session, servers, records, library });
  const queue = createQueue({ device, session, notices });

  // The user may have freed some storage while away.
  const unsubscribeFromLifecycle = device.lifecycle.subscribe((isForeground) => {
    if (isForeground) void records.flushWrites();
  });

  async function loadServices() {
    await Promise.all([
      settings.loadSettings(),
      servers.loadServers(),
      library.ready,
      search.recents.loadRecentSearches(),
    ]);
    await session.restoreSession();
  }

  const subjects = {
    device,
    records,
    notices,
    settings,
    servers,
    pairing,
    session,
    diagnostics,
    artwork,
    library,
    playback,
    speakers,
    sleepCountdown,
    search,
    queue,
    ready: loadServices(),
  };
  const glance = createGlance(subjects);

  return {
    ...subjects,
    glance,
    dispose() {
      unsubscribeFromLifecycle();
      stopLanguageSync();
      glance.dispose();
      queue.dispose();
      search.dispose();
      sleepCountdown.dispose();
      speakers.dispose();
      playback.dispose();
      library.dispose();
      artwork.dispose();
      diagnostics.cancelChecks();
      pairing.cancelPairing();
      session.dispose();
      notices.dispose();
    },
  };
}

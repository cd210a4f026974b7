import type { Provider, ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';

import { ArtworkProvider } from '@/artwork/artwork-provider';
import { DeviceProvider } from '@/device/device-provider';
import { DiagnosticsProvider } from '@/diagnostics/diagnostics-provider';
import { GlanceProvider } from '@/glance/glance-provider';
import { i18n } from '@/i18n/i18n';
import { LibraryBrowserProvider } from '@/library/library-browser-provider';
import { NoticesProvider } from '@/notices/notices-provider';
import { PairingProvider } from '@/pairing/pairing-provider';
import { PlaybackProvider } from '@/playback/playback-provider';
import { SleepCountdownProvider } from '@/playback/sleep-countdown-provider';
import { QueueProvider } from '@/queue/queue-provider';
import { SearchProvider } from '@/search/search-provider';
import { ServersProvider } from '@/servers/servers-provider';
import { SessionProvider } from '@/session/session-provider';
import { SettingsProvider } from '@/settings/settings-provider';
import { SpeakersProvider } from '@/speakers/speakers-provider';

import type { Services } from './create-services';

export function ServicesProvider({
  services,
  children,
}: {
  services: Services;
  children: ReactNode;
}) {
  const providers = [
    bindProvider(DeviceProvider, services.device),
    bindProvider(NoticesProvider, services.notices),
    bindProvider(SettingsProvider, services.settings),
    bindProvider(ServersProvider, services.servers),
    bindProvider(PairingProvider, services.pairing),
    bindProvider(SessionProvider, services.session),
    bindProvider(DiagnosticsProvider, services.diagnostics),
    bindProvider(ArtworkProvider, services.artwork),
    bindProvider(LibraryBrowserProvider, services.library),
    bindProvider(PlaybackProvider, services.playback),
    bindProvider(SpeakersProvider, services.speakers),
    bindProvider(SleepCountdownProvider, services.sleepCountdown),
    bindProvider(SearchProvider, services.search),
    bindProvider(QueueProvider, services.queue),
    bindProvider(GlanceProvider, services.glance),
  ];
  return (
    <I18nextProvider i18n={i18n}>
      {providers.reduce((content, wrapContent) => wrapContent(content), children)}
    </I18nextProvider>
  );
}

function bindProvider<Value>(ValueProvider: Provider<Value | null>, value: Value) {
  return function wrapContent(content: ReactNode): ReactNode {
    return <ValueProvider value={value}>{content}</ValueProvider>;
  };
}

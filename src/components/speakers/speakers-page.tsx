import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { PendingState } from '@/components/pending-state';
import { ScrollPage } from '@/components/scroll-page';
import { useSessionState } from '@/session/session-provider';
import { useSpeakers, useSpeakersState } from '@/speakers/speakers-provider';

import { FixedSpeakerGroup } from './fixed-speaker-group';
import { MasterGroup } from './master-group';
import { SceneGroup } from './scene-group';
import { SpeakerGroup } from './speaker-group';
import { useSpeakerPolling } from './use-speaker-polling';

export function SpeakersPage() {
  const { t } = useTranslation();
  useSpeakerPolling();
  return (
    <ScrollPage title={t('shell.speakers')} navigation="menu">
      <SpeakersContent />
    </ScrollPage>
  );
}

function SpeakersContent() {
  const hasSpeakers = useSpeakersState((state) => state.speakers.length > 0);
  const canSelectSpeakers = useSessionState((state) => state.capabilities?.canSelectSpeakers);
  if (!hasSpeakers) return <NoSpeakersState />;

  return canSelectSpeakers ? (
    <>
      <SceneGroup />
      <MasterGroup />
      <SpeakerGroup />
    </>
  ) : (
    <>
      <MasterGroup />
      <FixedSpeakerGroup />
    </>
  );
}

function NoSpeakersState() {
  const { t } = useTranslation();
  const { refreshSpeakers } = useSpeakers();
  const isLoaded = useSpeakersState((state) => state.masterVolume !== null);
  const loadError = useSpeakersState((state) => state.loadError);

  if (!isLoaded || loadError) return <PendingState error={loadError} onRetry={refreshSpeakers} />;
  return (
    <EmptyState
      icon="volume-mute-outline"
      title={t('speakers.emptyTitle')}
      hint={t('speakers.emptyHint')}
    >
      <Button icon="refresh" label={t('common.retry')} onPress={refreshSpeakers} />
    </EmptyState>
  );
}

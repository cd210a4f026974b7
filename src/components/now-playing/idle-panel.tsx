import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/button';
import { useShuffleAll } from '@/components/library/use-shuffle-all';
import { Spinner } from '@/components/spinner';
import { ThemedText } from '@/components/themed-text';
import { openTopLevelScreen } from '@/navigation/navigate';
import { useSession, useSessionState } from '@/session/session-provider';
import type { SessionState } from '@/session/session-state';
import { SPACING } from '@/theme/tokens';

import { PlayPauseButton } from './play-pause-button';
import { StatusOverline } from './status-overline';

const PLAY_BUTTON_SIZE = 60;

function getIdleReason({ problem, nowPlaying }: SessionState) {
  if (problem) return 'offline';
  return nowPlaying ? 'stopped' : 'connecting';
}

/** Stands in for the track and its controls while none is loaded or known. */
export function IdlePanel() {
  const { t } = useTranslation();
  const { retry } = useSession();
  const reason = useSessionState(getIdleReason);
  const isRetrying = useSessionState((state) => state.isRetrying);

  return (
    <View style={styles.panel}>
      <StatusOverline track={null} />
      <ThemedText role="heading" variant="pageTitle">
        {t(`playback.idle.${reason}.title`)}
      </ThemedText>
      <ThemedText variant="bodyLarge" color="onSurfaceVariant">
        {t(`playback.idle.${reason}.hint`)}
      </ThemedText>
      <View style={styles.actions}>
        {reason === 'stopped' && <StartActions />}
        {reason === 'offline' && (
          <Button icon="refresh" label={t('common.retry')} onPress={retry} />
        )}
        {(reason === 'connecting' || isRetrying) && <Spinner />}
      </View>
    </View>
  );
}

function StartActions() {
  const { t } = useTranslation();
  const shuffleAll = useShuffleAll();

  return (
    <>
      <PlayPauseButton size={PLAY_BUTTON_SIZE} />
      {shuffleAll && <Button tone="tonal" {...shuffleAll} />}
      <Button
        tone="tonal"
        label={t('playback.idle.browse')}
        onPress={() => openTopLevelScreen('/library/albums')}
      />
    </>
  );
}

const styles = StyleSheet.create({
  panel: { gap: SPACING.xs },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: PLAY_BUTTON_SIZE,
    marginVertical: SPACING.md,
  },
});

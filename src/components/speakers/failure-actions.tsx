import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/button';
import { useSessionState } from '@/session/session-provider';
import type { SpeakerFailure } from '@/speakers/speaker-failure';
import { useSpeakers } from '@/speakers/speakers-provider';
import { SPACING } from '@/theme/tokens';

export function FailureActions({ failure }: { failure: SpeakerFailure }) {
  const { t } = useTranslation();
  const { setSpeakerActive, dismissFailure } = useSpeakers();
  const areControlsEnabled = useSessionState((state) => state.areControlsEnabled);

  return (
    <View role="group" aria-label={failure.name} style={styles.row}>
      <Button
        tone="text"
        label={t('speakers.dismiss')}
        onPress={() => dismissFailure(failure.id)}
      />
      <Button
        tone="tonal"
        icon="refresh"
        label={t('common.retry')}
        disabled={!areControlsEnabled}
        onPress={() => setSpeakerActive(failure, true)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: SPACING.sm,
    padding: SPACING.md,
    paddingTop: 0,
  },
});

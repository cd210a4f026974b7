import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Group } from '@/components/group';
import { GroupItem } from '@/components/group-item';
import { ThemedText } from '@/components/themed-text';
import { useSessionState } from '@/session/session-provider';
import { useSpeakersState } from '@/speakers/speakers-provider';
import { getMasterLimit } from '@/speakers/volume-caps';
import { SPACING, TOUCH_TARGET_SIZE } from '@/theme/tokens';

import { MasterVolume } from './master-volume';

export function MasterGroup() {
  const { t } = useTranslation();
  const canSetVolume = useSessionState((state) => state.nowPlaying?.canSetVolume ?? true);
  const cappedName = useSpeakersState((state) => {
    const { volume, speaker } = getMasterLimit(state, state.caps);
    return (state.masterVolume ?? 0) >= volume ? speaker?.name : undefined;
  });

  return (
    <Group title={t('speakers.masterVolume')}>
      {canSetVolume ? (
        <View style={styles.row}>
          <MasterVolume />
{cappedName !== undefined && <ThemedText aria-live="polite" color="onSurfaceVariant" style={styles.hint}>{t('speakers.cap.reached', { name: cappedName })}</ThemedText>}
        </View>
      ) : (
        <GroupItem
          icon="lock-closed-outline"
          title={t('speakers.fixedVolumeTitle')}
          caption={t('speakers.fixedVolumeHint')}
        />
      )}
    </Group>
  );
}

const styles = StyleSheet.create({ row: { padding: SPACING.sm }, hint: { marginLeft: TOUCH_TARGET_SIZE + SPACING.sm, marginBottom: SPACING.xs } });

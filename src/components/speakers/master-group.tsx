import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Group } from '@/components/group';
import { GroupItem } from '@/components/group-item';
import { useSessionState } from '@/session/session-provider';
import { SPACING } from '@/theme/tokens';

import { MasterVolume } from './master-volume';

export function MasterGroup() {
  const { t } = useTranslation();
  const canSetVolume = useSessionState((state) => state.nowPlaying?.canSetVolume ?? true);

  return (
    <Group title={t('speakers.masterVolume')}>
      {canSetVolume ? (
        <View style={styles.row}>
          <MasterVolume />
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

const styles = StyleSheet.create({ row: { padding: SPACING.sm, paddingRight: 0 } });

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/icon-button';
import { NavigationButton } from '@/components/navigation-button';
import { type LoadedTrack, usePlayback } from '@/playback/playback-provider';
import { isVideoKind } from '@/playback/playback-rules';
import { useSleepPlan } from '@/playback/sleep-countdown-provider';
import { useSessionState } from '@/session/session-provider';
import { SPACING } from '@/theme/tokens';

import { NowPlayingMenu } from './now-playing-menu';
import { describeSleepPlan, SleepPicker } from './sleep-picker';

interface TopBarProps {
  track: LoadedTrack | null;
  tone: 'overlay' | 'tonal';
}

export function TopBar({ track, tone }: TopBarProps) {
  const { t } = useTranslation();
  const { setVisualizer } = usePlayback();
  const sleepPlan = useSleepPlan();
  const areControlsEnabled = useSessionState((state) => state.areControlsEnabled);
  const [openSheet, setOpenSheet] = useState<'menu' | 'sleep' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const openSleepPicker = () => setOpenSheet('sleep');

  return (
    <View style={styles.bar}>
      <NavigationButton type="menu" tone={tone} />
      <View style={styles.spacer} />
      {sleepPlan && (
        <IconButton
          icon="moon"
          tone="filled"
          label={`${t('playback.sleep.title')}, ${describeSleepPlan(sleepPlan, t)}`}
          onPress={openSleepPicker}
        />
      )}
      {track?.canSetVisualizer && !isVideoKind(track.kind) && (
        <IconButton
          role="switch"
          aria-checked={track.visualizer}
          icon="pulse"
          tone={track.visualizer ? 'filled' : tone}
          label={t('playback.visualizer')}
          disabled={!areControlsEnabled}
          onPress={() => setVisualizer(!track.visualizer)}
        />
      )}
      <IconButton
        icon="ellipsis-vertical"
        tone={tone}
        label={t('common.moreActions')}
        onPress={() => setOpenSheet('menu')}
      />
      {openSheet === 'menu' && (
        <NowPlayingMenu track={track} onOpenSleepPicker={openSleepPicker} onClose={closeSheet} />
      )}
      {openSheet === 'sleep' && <SleepPicker track={track} onClose={closeSheet} />}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm },
  spacer: { flex: 1 },
});

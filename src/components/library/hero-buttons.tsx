import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/button';
import { IconButton } from '@/components/icon-button';
import { listPlayModes } from '@/library/row-rules';
import type { Collection } from '@/player/library';
import type { PlayMode } from '@/player/play-request';
import { useQueue } from '@/queue/queue-provider';
import { useSessionState } from '@/session/session-provider';
import { SPACING, TOUCH_TARGET_SIZE } from '@/theme/tokens';

import { usePane } from './browse-pane';

interface HeroButtonsProps {
  collection: Collection;
  isStretched: boolean;
}

export function HeroButtons({ collection, isStretched }: HeroButtonsProps) {
  const { t } = useTranslation();
  const { playMedia } = useQueue();
  const { canPlay, showRowMenu } = usePane();
  const capabilities = useSessionState((state) => state.capabilities);
  const modes = listPlayModes(collection, capabilities);
  const buttonProps = { disabled: !canPlay, style: isStretched && styles.stretched };

  function playCollection(mode: PlayMode) {
    void playMedia({ target: { type: 'collection', collection }, mode });
  }

  return (
    <View style={styles.buttons}>
      <Button
        label={t('common.play')}
        icon="play"
        onPress={() => playCollection('play')}
        {...buttonProps}
      />
      {modes.includes('shuffle') && (
        <Button
          label={t('common.shuffle')}
          icon="shuffle"
          tone="tonal"
          onPress={() => playCollection('shuffle')}
          {...buttonProps}
        />
      )}
      {modes.includes('append') && (
        <IconButton
          icon="ellipsis-vertical"
          size={TOUCH_TARGET_SIZE}
          label={t('common.moreActions')}
          onPress={() => showRowMenu(collection)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  stretched: { flexGrow: 1, paddingHorizontal: SPACING.md },
});

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ActionSheet } from '@/components/action-sheet';
import { playSelectionHaptic } from '@/components/haptics';
import { Icon } from '@/components/icon';
import { MoreButton } from '@/components/more-button';
import { PressableContainer } from '@/components/pressable-container';
import { ThemedText } from '@/components/themed-text';
import { useSessionState } from '@/session/session-provider';
import { describeSceneSpeakers, isSceneCurrent, type Scene } from '@/speakers/scene';
import { useSpeakers, useSpeakersState } from '@/speakers/speakers-provider';
import { DISABLED_OPACITY, SPACING } from '@/theme/tokens';

import { SceneNameDialog } from './scene-name-dialog';

export function SceneCard({ scene }: { scene: Scene }) {
  const { name, speakers } = scene;
  const { t } = useTranslation();
  const { recallScene, updateScene, deleteScene } = useSpeakers();
  const isCurrent = useSpeakersState((state) => isSceneCurrent(scene, state.speakers, state.caps));
  const areControlsEnabled = useSessionState((state) => state.areControlsEnabled);
  const [modal, setModal] = useState<'menu' | 'rename' | null>(null);
  const caption = t('speakers.scenes.speakerCount', { count: speakers.length });
  const label = `${name}, ${caption}`;
  const openMenu = () => setModal('menu');
  const closeModal = () => setModal(null);

  function handlePress() {
    playSelectionHaptic();
    void recallScene(scene);
  }

  return (
    <>
      <PressableContainer
        label={isCurrent ? t('speakers.scenes.current', { name: label }) : label}
        isSelected={isCurrent}
        disabled={!areControlsEnabled}
        onPress={handlePress}
        onLongPress={openMenu}
        contentStyle={[styles.content, !areControlsEnabled && styles.disabled]}
        trailing={<MoreButton name={name} onPress={openMenu} />}
      >
        <Icon
          name={isCurrent ? 'checkmark-circle' : 'bookmark-outline'}
          color={isCurrent ? 'primary' : 'onSurfaceVariant'}
        />
        <View style={styles.texts}>
          <ThemedText variant="denseTitle" numberOfLines={1}>
            {name}
          </ThemedText>
          <ThemedText variant="caption" color="onSurfaceVariant" numberOfLines={1}>
            {caption}
          </ThemedText>
        </View>
      </PressableContainer>
      {modal === 'rename' && <SceneNameDialog scene={scene} onClose={closeModal} />}
      {modal === 'menu' && (
        <ActionSheet
          title={name}
          caption={describeSceneSpeakers(speakers)}
          onClose={closeModal}
          actions={[
            {
              icon: 'sync-outline',
              label: t('speakers.scenes.update'),
              disabled: !areControlsEnabled,
              onPress: () => updateScene(scene),
            },
            {
              icon: 'create-outline',
              label: t('common.rename'),
              onPress: () => setModal('rename'),
            },
            {
              icon: 'trash-outline',
              label: t('common.delete'),
              isDestructive: true,
              onPress: () => deleteScene(scene),
            },
          ]}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: {
    flexBasis: 'auto',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingLeft: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  texts: { maxWidth: 200 },
  disabled: { opacity: DISABLED_OPACITY },
});

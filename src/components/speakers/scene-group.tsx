import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/button';
import { GroupHeading } from '@/components/group-heading';
import { HorizontalScroller } from '@/components/horizontal-scroller';
import { ThemedText } from '@/components/themed-text';
import { useSessionState } from '@/session/session-provider';
import { useSpeakersState } from '@/speakers/speakers-provider';
import { PAGE_GUTTER, SPACING } from '@/theme/tokens';

import { SceneCard } from './scene-card';
import { SceneNameDialog } from './scene-name-dialog';

export function SceneGroup() {
  const { t } = useTranslation();
  const scenes = useSpeakersState((state) => state.scenes);
  const areControlsEnabled = useSessionState((state) => state.areControlsEnabled);
  const [isNaming, setIsNaming] = useState(false);

  return (
    <View>
      <GroupHeading title={t('speakers.scenes.title')}>
        <Button
          tone="text"
          icon="add"
          label={t('speakers.scenes.saveTitle')}
          disabled={!areControlsEnabled}
          onPress={() => setIsNaming(true)}
        />
      </GroupHeading>
      {scenes.length === 0 ? (
        <ThemedText color="onSurfaceVariant" style={styles.hint}>
          {t('speakers.scenes.saveHint')}
        </ThemedText>
      ) : (
        <HorizontalScroller style={styles.scroller}>
          {scenes.map((scene) => (
            <SceneCard key={scene.id} scene={scene} />
          ))}
        </HorizontalScroller>
      )}
      {isNaming && <SceneNameDialog onClose={() => setIsNaming(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  hint: { marginTop: -SPACING.xs, paddingHorizontal: SPACING.sm },
  scroller: { marginHorizontal: -PAGE_GUTTER },
});

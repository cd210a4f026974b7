import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { SectionLabel } from '@/components/section-label';
import { useSpeakersState } from '@/speakers/speakers-provider';
import { PAGE_GUTTER, SPACING } from '@/theme/tokens';

import { SceneCard } from './scene-card';

export function SceneRow() {
  const { t } = useTranslation();
  const scenes = useSpeakersState((state) => state.scenes);
  if (scenes.length === 0) return null;

  return (
    <View>
      <SectionLabel title={t('speakers.scenes.title')} />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        // The rename dialog is inside this view, and its buttons need the first tap.
        keyboardShouldPersistTaps="handled"
        style={styles.scroller}
        contentContainerStyle={styles.cards}
      >
        {scenes.map((scene) => (
          <SceneCard key={scene.id} scene={scene} />
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  scroller: { marginHorizontal: -PAGE_GUTTER },
  cards: { gap: SPACING.sm, paddingHorizontal: PAGE_GUTTER },
});

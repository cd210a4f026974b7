import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/button';
import { MoreButton } from '@/components/more-button';
import { ThemedText } from '@/components/themed-text';
import { useQueue } from '@/queue/queue-provider';
import { useSessionState } from '@/session/session-provider';
import { useTheme } from '@/theme/theme-provider';
import { PAGE_GUTTER, SPACING } from '@/theme/tokens';

import type { SectionItem } from './queue-layout';
import { useSectionTexts } from './use-section-texts';

interface SectionHeaderProps {
  item: SectionItem;
  onOpenMenu(item: SectionItem): void;
}

export function SectionHeader({ item, onOpenMenu }: SectionHeaderProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const queue = useQueue();
  const isEnabled = useSessionState((state) => state.areControlsEnabled);
  const { title, caption } = useSectionTexts(item.section);

  return (
    <View style={[styles.header, { backgroundColor: colors.background }]}>
      <View style={styles.texts}>
        <ThemedText role="heading" variant="overline" color="primary" numberOfLines={1}>
          {title}
        </ThemedText>
        <ThemedText variant="caption" color="onSurfaceVariant" numberOfLines={1}>
          {caption}
        </ThemedText>
      </View>
      {item.isOnlySection ? (
        <Button
          label={t('queue.actions.clear')}
          tone="text"
          disabled={!isEnabled}
          onPress={() => queue.clearQueue()}
        />
      ) : (
        <MoreButton name={title} onPress={() => onOpenMenu(item)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flex: 1, flexDirection: 'row', alignItems: 'center', paddingHorizontal: PAGE_GUTTER },
  texts: { flex: 1, gap: 2, paddingHorizontal: SPACING.sm },
});

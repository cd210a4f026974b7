import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/icon-button';
import { PageHeader } from '@/components/page-header';
import { ThemedText } from '@/components/themed-text';
import { joinFacts } from '@/library/row-text';
import { SPACING } from '@/theme/tokens';
import { useWindowLayout } from '@/theme/use-window-layout';

import { usePane } from './browse-pane';
import { SectionTools, type SectionToolsProps } from './section-tools';

const SINGLE_LINE_MIN_WIDTH = 680;

interface SectionHeaderProps extends SectionToolsProps {
  /** Undefined until the first page has arrived. */
  rowCount?: number;
}

export function SectionHeader({ query, canSort, rowCount }: SectionHeaderProps) {
  const { t } = useTranslation();
  const { catalog, width } = usePane();
  // A phone on its side has width to spare, and no height for a second line.
  const isSingleLine = !useWindowLayout().isTablet && width >= SINGLE_LINE_MIN_WIDTH;
  const { isShared, name } = catalog.selectedLibrary;
  const choices = joinFacts([
    isShared && name,
    query.order === 'dateAdded' && t('library.newestFirst'),
  ]);

  const toolbar = (
    <View style={[styles.toolbar, !isSingleLine && styles.secondLine]}>
      <View style={isSingleLine ? styles.inlineSummary : styles.summary}>
        {rowCount !== undefined && (
          <ThemedText variant="denseTitle" color="onSurfaceVariant">
            {t(`library.counts.${query.section}`, { count: rowCount })}
          </ThemedText>
        )}
        {choices ? (
          <ThemedText variant="caption" color="primary" numberOfLines={2}>
            {choices}
          </ThemedText>
        ) : null}
      </View>
      <SectionTools query={query} canSort={canSort} />
    </View>
  );

  return (
    <>
      <PageHeader
        title={t(`library.sections.${query.section}`)}
        navigation="menu"
        actions={
          <>
            {isSingleLine && toolbar}
            <IconButton
              icon="search"
              label={t('shell.search')}
              onPress={() => router.push({ pathname: '/search', params: { origin: 'library' } })}
            />
          </>
        }
      />
      {!isSingleLine && toolbar}
    </>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', alignItems: 'center' },
  secondLine: { marginTop: -SPACING.sm, marginBottom: SPACING.sm, paddingHorizontal: SPACING.md },
  summary: { flex: 1, marginHorizontal: SPACING.sm },
  inlineSummary: { alignItems: 'flex-end', maxWidth: 180, marginRight: SPACING.md },
});

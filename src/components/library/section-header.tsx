import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { HorizontalScroller } from '@/components/horizontal-scroller';
import { IconButton } from '@/components/icon-button';
import { PageHeader } from '@/components/page-header';
import type { LibrarySection } from '@/player/library';
import { SPACING } from '@/theme/tokens';

import { usePane } from './browse-pane';
import { SectionChips, type SectionChipsProps } from './section-chips';
import { useShuffleAll } from './use-shuffle-all';

const SINGLE_LINE_MIN_WIDTH = 720;
const SHUFFLE_ALL_SECTIONS: LibrarySection[] = ['songs', 'artists', 'albums', 'genres'];

interface SectionHeaderProps extends SectionChipsProps {
  /** Undefined until the first page has arrived. */
  rowCount?: number;
}

export function SectionHeader({ query, canSort, rowCount }: SectionHeaderProps) {
  const { section } = query;
  const { t } = useTranslation();
  const shuffleAll = useShuffleAll();
  const isSingleLine = usePane().width >= SINGLE_LINE_MIN_WIDTH;
  const chips = (
    <HorizontalScroller style={isSingleLine ? styles.inlineChips : styles.secondLine}>
      <SectionChips query={query} canSort={canSort} />
    </HorizontalScroller>
  );

  return (
    <>
      <PageHeader
        title={t(`library.sections.${section}`)}
        caption={rowCount === undefined ? '' : t(`library.counts.${section}`, { count: rowCount })}
        navigation="menu"
        actions={
          <>
            {isSingleLine && chips}
            <IconButton
              icon="search"
              label={t('shell.search')}
              onPress={() => router.push({ pathname: '/search', params: { origin: 'library' } })}
            />
            {shuffleAll && SHUFFLE_ALL_SECTIONS.includes(section) && (
              <IconButton icon="shuffle" tone="filled" {...shuffleAll} />
            )}
          </>
        }
      />
      {!isSingleLine && chips}
    </>
  );
}

const styles = StyleSheet.create({
  inlineChips: { maxWidth: '56%' },
  secondLine: { marginTop: -SPACING.xs, marginBottom: SPACING.xs },
});

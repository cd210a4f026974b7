import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/empty-state';
import { getListKey } from '@/library/list-queries';
import { canSortSection, getSectionQuery, type SectionQuery } from '@/library/section-query';
import { useFirstPage } from '@/library/use-pages';
import type { LibrarySection } from '@/player/library';
import { useSessionState } from '@/session/session-provider';
import { useSetting } from '@/settings/settings-provider';

import { usePane } from './browse-pane';
import { SECTION_ICONS } from './library-icons';
import { PagedList } from './paged-list';
import { SectionHeader } from './section-header';

/** A shorter list is quicker to scroll than to jump through. */
const LETTER_RAIL_MIN_ROW_COUNT = 25;

export function SectionPage({ section }: { section: LibrarySection }) {
  const { t } = useTranslation();
  const { catalog } = usePane();
  const [preferredOrder] = useSetting('sort');
  const canSort = useSessionState((state) => canSortSection(section, state.capabilities));
  const query = getSectionQuery(catalog, section, canSort ? preferredOrder : 'name');

  if (catalog.sections.includes(section)) return <SectionList query={query} canSort={canSort} />;
  return (
    <>
      <SectionHeader query={query} canSort={false} />
      <EmptyState
        icon={`${SECTION_ICONS[section]}-outline`}
        title={t('library.unavailable.title')}
        hint={t('library.unavailable.hint')}
      />
    </>
  );
}

function SectionList({ query, canSort }: { query: SectionQuery; canSort: boolean }) {
  const { catalog } = usePane();
  const [viewMode] = useSetting('viewMode');
  const rowCount = useFirstPage(catalog, query)?.totalCount;
  const listKey = getListKey(catalog, query);
  const hasLetterRail = query.order === 'name' && (rowCount ?? 0) >= LETTER_RAIL_MIN_ROW_COUNT;

  return (
    <>
      <SectionHeader query={query} canSort={canSort} rowCount={rowCount} />
      <PagedList
        key={listKey}
        positionKey={listKey}
        blocks={[{ type: viewMode, query }]}
        letterQuery={hasLetterRail ? query : undefined}
      />
    </>
  );
}

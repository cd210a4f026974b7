import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { ErrorState } from '@/components/error-state';
import { LoadingState } from '@/components/loading-state';
import type { PageHeaderProps } from '@/components/page-header';
import { ScrollPage } from '@/components/scroll-page';
import { useCatalogQuery } from '@/library/library-browser-provider';
import { goHome } from '@/navigation/navigate';
import { useSessionState } from '@/session/session-provider';

import { BrowsePanes, type BrowsePanesProps } from './browse-panes';

interface BrowseScreenProps extends Omit<BrowsePanesProps, 'catalog'> {
  /** Shown until the catalog is known. After that, `children` draw their own header. */
  header: PageHeaderProps;
}

/** The frame of every library and search screen. `children` can call `usePane`. */
export function BrowseScreen({ header, ...panesProps }: BrowseScreenProps) {
  const { data: catalog } = useCatalogQuery();
  if (!catalog) {
    return (
      <ScrollPage {...header}>
        <MissingCatalogState />
      </ScrollPage>
    );
  }
  const libraryKey = `${catalog.serverId}:${catalog.selectedLibrary.persistentId}`;
  return <BrowsePanes key={libraryKey} catalog={catalog} {...panesProps} />;
}

function MissingCatalogState() {
  const { t } = useTranslation();
  const { error, refetch } = useCatalogQuery();
  const hasServer = useSessionState((state) => state.serverId !== null);

  if (hasServer) return error ? <ErrorState error={error} onRetry={refetch} /> : <LoadingState />;
  return (
    <EmptyState
      icon="desktop-outline"
      title={t('library.noPlayer.title')}
      hint={t('library.noPlayer.hint')}
    >
      <Button label={t('library.noPlayer.action')} onPress={goHome} />
    </EmptyState>
  );
}

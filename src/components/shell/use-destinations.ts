import { type Href, usePathname } from 'expo-router';
import compact from 'lodash/compact';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { FilledIconName } from '@/components/icon';
import { SECTION_ICONS } from '@/components/library/library-icons';
import { useCatalogQuery } from '@/library/library-browser-provider';
import { useSectionPrefetch } from '@/library/use-section-prefetch';
import { useSessionState } from '@/session/session-provider';

export interface Destination {
  href: Href & string;
  label: string;
  icon: FilledIconName;
  prefetchContent?(): void;
}

interface DestinationGroup {
  id: string;
  title?: string;
  destinations: Destination[];
}

/** Lists only the screens that do something on the selected player. */
function useDestinationGroups(): DestinationGroup[] {
  const { t } = useTranslation();
  const hasServer = useSessionState((state) => state.serverId !== null);
  const capabilities = useSessionState((state) => state.capabilities);
  const queueListing = capabilities?.queue.listing ?? 'none';
  const sections = useCatalogQuery().data?.sections ?? [];
  const prefetchSection = useSectionPrefetch();

  const groups: DestinationGroup[] = [
    {
      id: 'playback',
      destinations: compact<Destination>([
        hasServer && { href: '/', icon: 'play-circle', label: t('shell.nowPlaying') },
        capabilities && { href: '/search', icon: 'search', label: t('shell.search') },
        queueListing !== 'none' && {
          href: '/up-next',
          icon: 'list',
          label: t(`shell.${queueListing}`),
        },
        capabilities && {
          href: '/speakers',
          icon: 'radio',
          label: t('shell.speakers'),
        },
      ]),
    },
    {
      id: 'library',
      title: t('library.title'),
      destinations: sections.map((section) => ({
        href: `/library/${section}`,
        icon: SECTION_ICONS[section],
        label: t(`library.sections.${section}`),
        prefetchContent: () => prefetchSection(section),
      })),
    },
    {
      id: 'app',
      destinations: [
        { href: hasServer ? '/servers' : '/', icon: 'desktop', label: t('servers.title') },
        { href: '/settings', icon: 'settings', label: t('settings.title') },
      ],
    },
  ];
  return groups.filter(({ destinations }) => destinations.length > 0);
}

/** `activeHref` stays on the last top-level screen while a detail is open above it. */
export function useDestinations() {
  const groups = useDestinationGroups();
  const pathname = usePathname();
  const [activeHref, setActiveHref] = useState(pathname);
  const isTopLevel = groups.some((group) =>
    group.destinations.some(({ href }) => href === pathname),
  );
  if (isTopLevel && pathname !== activeHref) setActiveHref(pathname);
  return { groups, activeHref };
}

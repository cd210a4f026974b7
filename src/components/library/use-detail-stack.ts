import { useNavigation } from 'expo-router';
import { useEffect, useState } from 'react';

import { useLibraryBrowser } from '@/library/library-browser-provider';
import type { CollectionRef } from '@/player/library';

function getPositionKey(depth: number): string {
  return `detail:${depth}`;
}

/** The collections that are open in a tablet's detail pane. Back closes them one by one. */
export function useDetailStack(isEnabled: boolean) {
  const navigation = useNavigation();
  const { listPositions } = useLibraryBrowser();
  const [details, setDetails] = useState<CollectionRef[]>([]);
  // A foldable or a split screen can become too narrow for two panes.
  if (!isEnabled && details.length > 0) setDetails([]);

  useEffect(() => {
    if (details.length === 0) return undefined;
    return navigation.addListener('beforeRemove', (event) => {
      if (event.data.action.type !== 'GO_BACK') return;
      event.preventDefault();
      setDetails(details.slice(0, -1));
    });
  }, [navigation, details]);

  function showDetails(newDetails: CollectionRef[]) {
    listPositions.delete(getPositionKey(newDetails.length));
    setDetails(newDetails);
  }

  return {
    details,
    positionKey: getPositionKey(details.length),
    replaceDetails: (collection: CollectionRef) => showDetails([collection]),
    pushDetail: (collection: CollectionRef) => showDetails([...details, collection]),
  };
}

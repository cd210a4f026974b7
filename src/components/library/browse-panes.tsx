import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { getListPaneWidth } from '@/library/pane-layout';
import { openCollection } from '@/navigation/open-collection';
import { useTheme } from '@/theme/theme-provider';
import { useWindowLayout } from '@/theme/use-window-layout';
import { SIDE_BAR_WIDTHS } from '@/theme/window-layout';

import { BrowsePane, type BrowsePaneProps } from './browse-pane';
import { CollectionDetail } from './collection-detail';
import { useDetailStack } from './use-detail-stack';

export interface BrowsePanesProps extends Pick<
  BrowsePaneProps,
  'catalog' | 'onRowInteraction' | 'children'
> {
  /** Whether a tablet opens collections beside `children` instead of on a new screen. */
  hasDetailPane: boolean;
}

/** Computed instead of measured, so that the first rows need no extra layout pass. */
function useScreenWidth(): number {
  const { width } = useWindowDimensions();
  const { left, right } = useSafeAreaInsets();
  const { isTablet, sideBar } = useWindowLayout();
  return width - left - right - (isTablet ? SIDE_BAR_WIDTHS[sideBar] + left : 0);
}

export function BrowsePanes({ hasDetailPane, ...paneProps }: BrowsePanesProps) {
  const { colors } = useTheme();
  const screenWidth = useScreenWidth();
  const isSplit = useWindowLayout().isTablet && hasDetailPane;
  const { details, positionKey, replaceDetails, pushDetail } = useDetailStack(isSplit);
  const detail = details.at(-1);
  const listWidth = detail ? getListPaneWidth(screenWidth) : screenWidth;

  return (
    <View style={styles.panes}>
      <BrowsePane
        width={listWidth}
        selectedCollection={details[0]}
        onOpenCollection={isSplit ? replaceDetails : openCollection}
        {...paneProps}
      />
      {detail && (
        <>
          <View style={[styles.divider, { backgroundColor: colors.outlineVariant }]} />
          <BrowsePane
            key={`${positionKey}:${detail.type}:${detail.id}`}
            catalog={paneProps.catalog}
            width={screenWidth - listWidth - StyleSheet.hairlineWidth}
            onOpenCollection={pushDetail}
          >
            <CollectionDetail collection={detail} positionKey={positionKey} />
          </BrowsePane>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  divider: { width: StyleSheet.hairlineWidth, opacity: 0.6 },
});

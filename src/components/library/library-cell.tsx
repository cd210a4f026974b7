import compact from 'lodash/compact';
import { useTranslation } from 'react-i18next';

import { ListRow, ROW_ARTWORK_SIZE } from '@/components/list-row';
import { MoreButton } from '@/components/more-button';
import { getMaxTitleLength } from '@/library/pane-layout';
import { getParentType, isCurrentTrack, isPlayedOnPress } from '@/library/row-rules';
import { getRowCaption, getRowTitle } from '@/library/row-text';
import { shortenTitle } from '@/library/shorten-title';
import type { LibraryRow } from '@/player/library';
import type { ListContext } from '@/player/play-request';
import { useSessionState } from '@/session/session-provider';
import { TEXT_STYLES } from '@/theme/typography';

import { usePane } from './browse-pane';
import { getCardArtworkSize, GridCard } from './grid-card';
import type { RowBlock } from './list-blocks';
import { RowArtwork } from './row-artwork';
import { TRACK_NUMBER_WIDTH, TrackNumber } from './track-number';

/** A shortened title takes about two lines. The others are for wide scripts and large text. */
const TITLE_LINE_COUNT = 6;
/** The width that paddings and the overflow button take from a cell's text. */
const ROW_CHROME_WIDTH = 78;
const CARD_CHROME_WIDTH = 44;

interface LibraryCellProps extends ListContext {
  row: LibraryRow;
  viewMode: RowBlock['type'];
  width: number;
}

/** A track or collection as a row or card. */
export function LibraryCell({ row, query, index, viewMode, width }: LibraryCellProps) {
  const { t } = useTranslation();
  const { pressRow, showRowMenu, selectedCollection, canPlay } = usePane();
  const isCurrent = useSessionState(
    ({ nowPlaying }) => row.type === 'item' && isCurrentTrack(row, nowPlaying),
  );
  const parentType = getParentType(query);
  const title = getRowTitle(t, row);
  const caption = getRowCaption(t, row, parentType);
  const isNumbered = row.type === 'item' && parentType === 'album';
  const showMenu = () => showRowMenu(row, { query, index });

  const cellProps = {
    caption,
    label: compact([
      isNumbered && row.trackNumber,
      title,
      caption,
      isCurrent && t('library.currentTrack'),
    ]).join(', '),
    titleLineCount: TITLE_LINE_COUNT,
    isSelected:
      isCurrent || (row.type === selectedCollection?.type && row.id === selectedCollection.id),
    disabled: !canPlay && isPlayedOnPress(row),
    trailing: <MoreButton name={title} onPress={showMenu} />,
    onPress: () => pressRow(row, { query, index }),
    onLongPress: showMenu,
  };

  if (viewMode === 'grid') {
    const maxLength = getMaxTitleLength(width - CARD_CHROME_WIDTH, TEXT_STYLES.denseTitle.fontSize);
    return (
      <GridCard
        width={width}
        title={shortenTitle(title, maxLength)}
        leading={<RowArtwork row={row} size={getCardArtworkSize(width)} isCurrent={isCurrent} />}
        {...cellProps}
      />
    );
  }

  const textWidth = width - ROW_CHROME_WIDTH - (isNumbered ? TRACK_NUMBER_WIDTH : ROW_ARTWORK_SIZE);
  return (
    <ListRow
      title={shortenTitle(title, getMaxTitleLength(textWidth, TEXT_STYLES.title.fontSize))}
      leading={
        isNumbered ? (
          <TrackNumber trackNumber={row.trackNumber} isCurrent={isCurrent} />
        ) : (
          <RowArtwork row={row} size={ROW_ARTWORK_SIZE} isCurrent={isCurrent} />
        )
      }
      {...cellProps}
    />
  );
}

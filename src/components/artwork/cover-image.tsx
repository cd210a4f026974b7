import { Image } from 'expo-image';
import { useState } from 'react';
import { PixelRatio } from 'react-native';

import { useArtworkService, useArtworkUri } from '@/artwork/artwork-provider';
import type { IconName } from '@/components/icon';
import type { ArtworkRef } from '@/player/artwork-ref';
import { useTheme } from '@/theme/theme-provider';

import { ArtworkPlaceholder } from './artwork-placeholder';

export interface CoverProps {
  artwork: ArtworkRef | null;
  /** Varies the placeholder. Pass the album's name for a track, and otherwise the row's name. */
  seed: string;
  /** The placeholder's icon. */
  icon?: IconName;
}

interface CoverImageProps extends CoverProps {
  width: number;
  height: number;
  /** Keeps one image until the next has loaded, and then dissolves into it. */
  hasTransition?: boolean;
  /** Reduces the cover to a wash of its colours. */
  isBlurred?: boolean;
}

const TRANSITION_MS = 400;
const BLURRED_SIZE_PX = 192;
const BLUR_RADIUS = 60;

/** Decorative: the text beside a cover names it. Renders nothing while the cover is loading. */
export function CoverImage(props: CoverImageProps) {
  const { artwork, seed, icon = 'musical-notes', width, height, hasTransition } = props;
  const { motionScale } = useTheme();
  const service = useArtworkService();
  const displayedSizePx = PixelRatio.getPixelSizeForLayoutSize(Math.max(width, height));
  const knownUri = useArtworkUri(artwork, props.isBlurred ? BLURRED_SIZE_PX : displayedSizePx);
  const [heldUri, setHeldUri] = useState(knownUri);
  if (hasTransition && knownUri !== undefined && knownUri !== heldUri) setHeldUri(knownUri);
  const uri = hasTransition ? heldUri : knownUri;

  if (uri === undefined) return null;
  if (uri === null || !artwork) {
    const shownIcon = props.isBlurred ? null : icon;
    return <ArtworkPlaceholder seed={seed} icon={shownIcon} width={width} height={height} />;
  }
  return (
    <Image
      source={{ uri }}
      accessibilityLabel=""
      contentFit="cover"
      // The file is in the disk cache already.
      cachePolicy="memory"
      // A new key blanks the view at once, which a recycled row needs and a transition must avoid.
      recyclingKey={hasTransition ? null : artwork.cacheKey}
      transition={hasTransition ? TRANSITION_MS * motionScale : 0}
      blurRadius={props.isBlurred ? BLUR_RADIUS : 0}
      onError={() => service.discardArtworkUri(artwork, uri)}
      style={{ width, height }}
    />
  );
}

'use no memo';

import { FlexWidget, ImageWidget, type ImageWidgetSource } from 'react-native-android-widget';

import { WidgetIcon } from './widget-icon';
import type { WidgetProps } from './widget-props';

/** Fills `widthDp` by `heightDp` with the cover, or with a placeholder where there is none. */
export function WidgetArtwork(props: WidgetProps & { cornerDp: number }) {
  const { content, getColor, widthDp, heightDp, cornerDp } = props;
  const size = { width: widthDp, height: heightDp };

  if (content.type === 'track' && content.artworkUri) {
    // The library stretches the bitmap to imageWidth by imageHeight before it crops.
    const sideDp = Math.max(widthDp, heightDp);
    return (
      <ImageWidget
        // The native side also reads file URIs, which the library's type leaves out.
        image={content.artworkUri as ImageWidgetSource}
        imageWidth={sideDp}
        imageHeight={sideDp}
        resizeMode="cover"
        radius={cornerDp}
        style={size}
      />
    );
  }

  return (
    <FlexWidget
      style={{
        ...size,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: cornerDp,
        backgroundColor: getColor('secondaryContainer'),
      }}
    >
      <WidgetIcon
        name="note"
        color={getColor('onSecondaryContainer')}
        sizeDp={Math.min(56, widthDp / 2, heightDp / 2)}
      />
    </FlexWidget>
  );
}

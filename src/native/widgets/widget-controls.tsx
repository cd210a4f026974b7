'use no memo';

import { FlexWidget } from 'react-native-android-widget';

import { SPACING } from '@/theme/tokens';

import { WidgetIcon, type WidgetIconName } from './widget-icon';
import type { WidgetProps } from './widget-props';

interface WidgetButtonProps extends Pick<WidgetProps, 'getColor'> {
  action: Exclude<WidgetIconName, 'note'>;
  label: string;
  sizeDp: number;
  isSpacious: boolean;
}

function WidgetButton({ action, label, sizeDp, isSpacious, getColor }: WidgetButtonProps) {
  const isPrimary = action !== 'previous' && action !== 'next';
  const secondaryRole = isSpacious ? 'secondaryContainer' : 'surfaceContainer';
  return (
    <FlexWidget
      clickAction={action}
      accessibilityLabel={label}
      style={{
        width: sizeDp,
        height: sizeDp,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: sizeDp / 2,
        backgroundColor: getColor(isPrimary ? 'primary' : secondaryRole),
      }}
    >
      <WidgetIcon
        name={action}
        color={getColor(isPrimary ? 'onPrimary' : 'onSurface')}
        sizeDp={sizeDp / 2}
      />
    </FlexWidget>
  );
}

interface WidgetControlsProps extends Pick<WidgetProps, 'content' | 'getColor'> {
  buttonSizeDp: number;
  /** Separates the buttons and gives each a tonal circle. */
  isSpacious?: boolean;
}

/** The transport buttons, or a refresh button where there is no track. */
export function WidgetControls({
  content,
  getColor,
  buttonSizeDp,
  isSpacious = false,
}: WidgetControlsProps) {
  const buttons =
    content.type === 'track'
      ? content.buttons
      : [{ action: 'refresh' as const, label: content.refreshLabel }];

  return (
    <FlexWidget style={{ flexDirection: 'row', flexGap: isSpacious ? SPACING.sm : 0 }}>
      {buttons.map((button) => (
        <WidgetButton
          key={button.action}
          {...button}
          sizeDp={buttonSizeDp}
          isSpacious={isSpacious}
          getColor={getColor}
        />
      ))}
    </FlexWidget>
  );
}

import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { useTheme } from '@/theme/theme-provider';
import { CORNERS } from '@/theme/tokens';

import { GroupItem, type GroupItemProps } from './group-item';

interface SwitchItemProps extends Pick<GroupItemProps, 'icon' | 'title' | 'caption' | 'disabled'> {
  isOn: boolean;
  onChange(isOn: boolean): void;
}

/** A group item that is one switch as a whole. */
export function SwitchItem({ isOn, onChange, ...itemProps }: SwitchItemProps) {
  return (
    <GroupItem
      role="switch"
      aria-checked={isOn}
      indicator={<SwitchIndicator isOn={isOn} />}
      onPress={() => onChange(!isOn)}
      {...itemProps}
    />
  );
}

function SwitchIndicator({ isOn }: { isOn: boolean }) {
  const { colors, motionScale } = useTheme();
  const trackStyle = isOn
    ? { backgroundColor: colors.primary, borderColor: colors.primary }
    : { backgroundColor: colors.surfaceContainerHighest, borderColor: colors.outline };

  return (
    <View style={[styles.track, trackStyle]}>
      <Animated.View
        style={[
          styles.thumb,
          {
            backgroundColor: isOn ? colors.onPrimary : colors.outline,
            transform: [{ translateX: isOn ? 20 : 0 }, { scale: isOn ? 1 : 0.67 }],
            transitionProperty: 'transform',
            transitionDuration: 150 * motionScale,
          },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { width: 52, height: 32, padding: 2, borderWidth: 2, borderRadius: CORNERS.full },
  thumb: { width: 24, height: 24, borderRadius: CORNERS.full },
});

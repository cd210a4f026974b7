import { StyleSheet } from 'react-native';

import { CORNERS } from '@/theme/tokens';

import { IconDisc, type IconDiscProps } from './icon-disc';
import { Touchable, type TouchableProps } from './touchable';

export type IconButtonProps = IconDiscProps & Omit<TouchableProps, 'children' | 'style'>;

/** For a toggle, pass `role="switch"` and `aria-checked`. */
export function IconButton({ icon, tone, size, ...touchableProps }: IconButtonProps) {
  return (
    <Touchable style={styles.button} {...touchableProps}>
      <IconDisc icon={icon} tone={tone} size={size} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: CORNERS.full },
});

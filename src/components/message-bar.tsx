import { StyleSheet, View } from 'react-native';

import type { Notice } from '@/notices/notices';
import { useTheme } from '@/theme/theme-provider';
import { CORNERS, SPACING } from '@/theme/tokens';

import { ThemedText } from './themed-text';
import { Touchable } from './touchable';

const MIN_MESSAGE_WIDTH = 160;

/** A message on the inverse surface. Its action moves to a second line where it does not fit. */
export function MessageBar({ message, action }: Pick<Notice, 'message' | 'action'>) {
  const { colors } = useTheme();
  return (
    <View role="alert" style={[styles.bar, { backgroundColor: colors.inverseSurface }]}>
      <ThemedText color="inverseOnSurface" style={styles.message}>
        {message}
      </ThemedText>
      {action && (
        <Touchable label={action.label} style={styles.action} onPress={() => action.onPress()}>
          <ThemedText variant="denseTitle" color="inversePrimary">
            {action.label}
          </ThemedText>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    alignSelf: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    width: '100%',
    maxWidth: 520,
    borderRadius: CORNERS.artwork,
  },
  message: {
    flexGrow: 1,
    flexBasis: MIN_MESSAGE_WIDTH,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 14,
  },
  action: {
    justifyContent: 'center',
    paddingHorizontal: SPACING.lg,
    borderRadius: CORNERS.artwork,
  },
});

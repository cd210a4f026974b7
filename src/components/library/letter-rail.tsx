import clamp from 'lodash/clamp';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';

import { getAdjustableProps } from '@/components/adjustable-props';
import { playSelectionHaptic } from '@/components/haptics';
import { ThemedText } from '@/components/themed-text';
import { useLayoutSize } from '@/components/use-layout-size';
import { INDEX_LETTERS } from '@/text/sort-key';
import { useTheme } from '@/theme/theme-provider';
import { CORNERS, SPACING, TOUCH_TARGET_SIZE } from '@/theme/tokens';

export const LETTER_RAIL_WIDTH = TOUCH_TARGET_SIZE;
const LAST_INDEX = INDEX_LETTERS.length - 1;
const MIN_LETTER_HEIGHT = 14;
const MAX_LETTER_HEIGHT = 24;
const BUBBLE_SIZE = 64;
/** A drag jumps only to a letter that it rests on, so the letters that it crosses cost nothing. */
const DRAG_JUMP_DELAY_MS = 150;
const KEY_DIRECTIONS = { ArrowDown: 1, ArrowUp: -1 };

/** For a screen reader it is one adjustable control that steps through the letters. */
export function LetterRail({ onSelect }: { onSelect(letter: string): void }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [{ height }, onLayout] = useLayoutSize();
  const [letterIndex, setLetterIndex] = useState(0);
  const [isDragging, setIsDragging] = useState(false);
  const [isJumpPending, setIsJumpPending] = useState(false);
  const letter = INDEX_LETTERS[letterIndex] ?? '';
  const letterHeight = height / INDEX_LETTERS.length;

  const jumpToLetter = useEffectEvent((targetLetter: string) => {
    setIsJumpPending(false);
    onSelect(targetLetter);
  });

  useEffect(() => {
    if (!isJumpPending) return undefined;
    const timer = setTimeout(() => jumpToLetter(letter), isDragging ? DRAG_JUMP_DELAY_MS : 0);
    return () => clearTimeout(timer);
  }, [letter, isDragging, isJumpPending]);

  function selectIndex(index: number) {
    playSelectionHaptic();
    setLetterIndex(index);
    setIsJumpPending(true);
  }

  function dragTo(y: number) {
    const index = clamp(Math.floor(y / letterHeight), 0, LAST_INDEX);
    if (!isDragging || index !== letterIndex) selectIndex(index);
    setIsDragging(true);
  }

  function stepLetter(direction: number) {
    selectIndex(clamp(letterIndex + direction, 0, LAST_INDEX));
  }

  const gesture = Gesture.Pan()
    .minDistance(0)
    .onBegin((event) => scheduleOnRN(dragTo, event.y))
    .onUpdate((event) => scheduleOnRN(dragTo, event.y))
    .onFinalize(() => scheduleOnRN(setIsDragging, false));

  const bubbleStyle = {
    top: Math.max(0, (letterIndex + 0.5) * letterHeight - BUBBLE_SIZE),
    backgroundColor: colors.primary,
  };

  return (
    <View style={styles.column}>
      <GestureDetector gesture={gesture}>
        <View
          {...getAdjustableProps(KEY_DIRECTIONS, stepLetter)}
          aria-label={t('library.jumpToLetter')}

          aria-valuemax={LAST_INDEX}
          aria-valuenow={letterIndex}
          aria-valuetext={letter}

          onLayout={onLayout}
          style={styles.rail}
        >
          {isDragging && (
            <View style={[styles.track, { backgroundColor: colors.secondaryContainer }]} />
          )}
          {height > 0 && <RailLetters letterHeight={letterHeight} />}
          {isDragging && (
            <View style={[styles.bubble, bubbleStyle]}>
              <ThemedText variant="pageTitle" color="onPrimary" selectable={false}>
                {letter}
              </ThemedText>
            </View>
          )}
        </View>
      </GestureDetector>
    </View>
  );
}

/** A short rail draws only every second or third letter. All of them can still be reached. */
function RailLetters({ letterHeight }: { letterHeight: number }) {
  const interval = Math.ceil(MIN_LETTER_HEIGHT / letterHeight);
  return INDEX_LETTERS.map(
    (letter, index) =>
      index % interval === 0 && (
        <ThemedText
          key={letter}
          variant="caption"
          color="primary"
          selectable={false}
          maxFontSizeMultiplier={1}
          style={[styles.letter, { top: (index + 0.5) * letterHeight }]}
        >
          {letter}
        </ThemedText>
      ),
  );
}

const styles = StyleSheet.create({
  column: {
    position: 'absolute',
    top: SPACING.xs,
    right: 0,
    bottom: SPACING.xs,
    justifyContent: 'center',
  },
  rail: {
    flex: 1,
    width: LETTER_RAIL_WIDTH,
    maxHeight: MAX_LETTER_HEIGHT * INDEX_LETTERS.length,
  },
  track: { flex: 1, marginHorizontal: SPACING.md, borderRadius: CORNERS.full },
  letter: {
    position: 'absolute',
    alignSelf: 'center',
    marginTop: -SPACING.sm,
    fontSize: 11,
    fontWeight: '700',
  },
  bubble: {
    position: 'absolute',
    right: LETTER_RAIL_WIDTH + SPACING.sm,
    alignItems: 'center',
    justifyContent: 'center',
    width: BUBBLE_SIZE,
    height: BUBBLE_SIZE,
    borderRadius: BUBBLE_SIZE / 2,
    borderBottomRightRadius: CORNERS.small,
    pointerEvents: 'none',
  },
});

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, Pressable, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import { useTheme } from '@/theme/theme-provider';
import { OVERLAY_COLORS } from '@/theme/tokens';

const FADE_IN = { from: { opacity: 0 }, to: { opacity: 1 } };

interface ModalLayerProps {
  label: string;
  alignment: 'center' | 'flex-end';
  onClose(): void;
  children: ReactNode;
}

/** The scrim behind a sheet or dialog. A tap on it, Android's Back and Escape all close it. */
export function ModalLayer({ label, alignment, onClose, children }: ModalLayerProps) {
  const { t } = useTranslation();
  const { motionScale } = useTheme();
  const fadeStyle = { animationName: FADE_IN, animationDuration: 150 * motionScale };

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      aria-label={label}
      onRequestClose={onClose}
    >
      {/* An Android modal is its own window, which the app's gesture root does not cover. */}
      <GestureHandlerRootView>
        <Animated.View style={[styles.scrim, fadeStyle]}>
          <KeyboardAvoidingView
            behavior="padding"
            style={[styles.content, { justifyContent: alignment }]}
          >
            <Pressable
              role="button"
              aria-label={t('common.close')}
              onPress={onClose}
              style={styles.closeArea}
            />
            {children}
          </KeyboardAvoidingView>
        </Animated.View>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: OVERLAY_COLORS.scrim },
  content: { flex: 1, alignItems: 'center' },
  closeArea: { ...StyleSheet.absoluteFill, outlineWidth: 0, outlineStyle: 'solid' },
});

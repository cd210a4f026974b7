import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useTheme } from '@/theme/theme-provider';
import { CORNERS, SPACING } from '@/theme/tokens';

import { Button } from './button';
import { ModalLayer } from './modal-layer';
import { ThemedText } from './themed-text';

export interface DialogProps {
  title: string;
  message?: string;
  confirmLabel: string;
  /** Defaults to "Cancel". */
  cancelLabel?: string;
  isDestructive?: boolean;
  isConfirmDisabled?: boolean;
  /** Does not close the dialog. */
  onConfirm(): void;
  onClose(): void;
  children?: ReactNode;
}

/** A centred question with two buttons. It is open while it is mounted. */
export function Dialog(props: DialogProps) {
  const { title, message, onClose } = props;
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <ModalLayer label={title} alignment="center" onClose={onClose}>
      <View style={[styles.panel, { backgroundColor: colors.surfaceContainerHigh }]}>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          <ThemedText role="heading" variant="headline">
            {title}
          </ThemedText>
          {message ? <ThemedText color="onSurfaceVariant">{message}</ThemedText> : null}
          {props.children}
          <View style={styles.buttons}>
            <Button tone="text" label={props.cancelLabel ?? t('common.cancel')} onPress={onClose} />
            <Button
              tone={props.isDestructive ? 'destructive' : 'text'}
              label={props.confirmLabel}
              disabled={props.isConfirmDisabled}
              onPress={props.onConfirm}
            />
          </View>
        </ScrollView>
      </View>
    </ModalLayer>
  );
}

const styles = StyleSheet.create({
  panel: { width: '88%', maxWidth: 380, maxHeight: '85%', borderRadius: CORNERS.sheet },
  content: { gap: SPACING.lg, padding: SPACING.xl, paddingBottom: SPACING.md },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: SPACING.sm },
});

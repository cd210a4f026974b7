import { useEffect, useRef, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';

import { useTheme } from '@/theme/theme-provider';
import { CORNERS, SPACING } from '@/theme/tokens';

import { Dialog, type DialogProps } from './dialog';
import { Spinner } from './spinner';
import { ThemedText } from './themed-text';

/** Android shows no keyboard for a field that is focused before the dialog's window is. */
const FOCUS_DELAY_MS = 100;

interface TextInputDialogProps extends Pick<
  DialogProps,
  'title' | 'message' | 'confirmLabel' | 'onClose'
> {
  fieldLabel: string;
  initialText?: string;
  inputProps?: TextInputProps;
  /** Returns the error to show beside the field. Returning nothing closes the dialog. */
  onSubmit(trimmedText: string): string | void | Promise<string | void>;
}

export function TextInputDialog({
  fieldLabel,
  initialText = '',
  inputProps,
  onSubmit,
  ...dialogProps
}: TextInputDialogProps) {
  const { colors, inputColorProps } = useTheme();
  const inputRef = useRef<TextInput>(null);
  const [text, setText] = useState(initialText);
  const [errorMessage, setErrorMessage] = useState<string>();
  const [isSubmitting, setIsSubmitting] = useState(false);
  const canSubmit = text.trim() !== '' && !isSubmitting;
  const accentColor = errorMessage ? 'error' : 'primary';

  useEffect(() => {
    const timer = setTimeout(() => inputRef.current?.focus(), FOCUS_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  function changeText(newText: string) {
    setText(newText);
    setErrorMessage(undefined);
  }

  async function submitText() {
    if (!canSubmit) return;
    setIsSubmitting(true);
    const submitError = await onSubmit(text.trim());
    setIsSubmitting(false);
    if (submitError) setErrorMessage(submitError);
    else dialogProps.onClose();
  }

  return (
    <Dialog isConfirmDisabled={!canSubmit} onConfirm={submitText} {...dialogProps}>
      <View style={styles.field}>
        <ThemedText variant="label" color={accentColor}>
          {fieldLabel}
        </ThemedText>
        <TextInput
          ref={inputRef}
          selectTextOnFocus
          aria-label={fieldLabel}
          value={text}
          onChangeText={changeText}
          onSubmitEditing={submitText}
          submitBehavior="submit"
          {...inputColorProps}
          style={[styles.input, { color: colors.onSurface, borderColor: colors[accentColor] }]}
          {...inputProps}
        />
        {isSubmitting && <Spinner />}
        {errorMessage ? (
          <ThemedText role="alert" aria-live="polite" color="error">
            {errorMessage}
          </ThemedText>
        ) : null}
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.sm },
  input: {
    minHeight: 52,
    paddingHorizontal: SPACING.lg,
    borderWidth: 2,
    borderRadius: CORNERS.artwork,
    fontSize: 16,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});

import { StyleSheet } from 'react-native';

import { SPACING } from '@/theme/tokens';

import { Icon, type IconName } from './icon';
import { Sheet, type SheetProps } from './sheet';
import { ThemedText } from './themed-text';
import { Touchable } from './touchable';

export interface SheetAction {
  label: string;
  icon?: IconName;
  /** Set on every action of a picker: it makes the row a radio button. */
  isChecked?: boolean;
  isDestructive?: boolean;
  disabled?: boolean;
  onPress(): void;
}

interface ActionSheetProps extends Omit<SheetProps, 'children'> {
  /** Falsy entries are skipped, so that an action can be written as `condition && action`. */
  actions: (SheetAction | false | null | undefined)[];
}

/** A menu or picker. Choosing an action closes it. */
export function ActionSheet({ actions, ...sheetProps }: ActionSheetProps) {
  function chooseAction(action: SheetAction) {
    sheetProps.onClose();
    // A modal that the action opens is not shown while this one is still mounted.
    requestAnimationFrame(() => action.onPress());
  }

  return (
    <Sheet {...sheetProps}>
      {actions.map(
        (action, index) =>
          action && <ActionRow key={index} {...action} onPress={() => chooseAction(action)} />,
      )}
    </Sheet>
  );
}

function ActionRow({ icon, isChecked, isDestructive, ...touchableProps }: SheetAction) {
  const color = isDestructive ? 'error' : 'onSurface';
  return (
    <Touchable
      role={isChecked === undefined ? 'button' : 'radio'}
      aria-checked={isChecked}
      style={styles.row}
      {...touchableProps}
    >
      {icon && <Icon name={icon} color={color} />}
      <ThemedText variant={isChecked ? 'title' : 'bodyLarge'} color={color} style={styles.label}>
        {touchableProps.label}
      </ThemedText>
      {isChecked && <Icon name="checkmark" color="primary" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.lg,
    minHeight: 52,
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.sm,
  },
  label: { flex: 1 },
});

import isEqual from 'lodash/isEqual';

/** Wraps `applyValue` so that it is not called again with the last value that it accepted. */
export function skipRepeats<Value>(
  applyValue: (value: Value) => Promise<void>,
  isSameValue: (applied: Value, next: Value) => boolean = isEqual,
): (value: Value) => Promise<void> {
  let applied: { value: Value } | undefined;
  return async (value) => {
    if (applied && isSameValue(applied.value, value)) return;
    await applyValue(value);
    applied = { value };
  };
}

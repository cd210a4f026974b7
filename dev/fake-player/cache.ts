export type Cache<Value> = ReturnType<typeof createCache<Value>>;

/** Memoizes by string key. Past `maxSize` entries, the least recently used one is evicted. */
export function createCache<Value>(maxSize = Infinity) {
  const values = new Map<string, Value>();
  return {
    clear: () => values.clear(),

    getOrCompute(key: string, computeValue: (key: string) => Value): Value {
      const cached = values.get(key);
      if (cached !== undefined && maxSize === Infinity) return cached;
      const value = cached ?? computeValue(key);
      values.delete(key);
      values.set(key, value);
      if (values.size > maxSize) values.delete(values.keys().next().value ?? key);
      return value;
    },
  };
}

import { createContext, type Provider, use } from 'react';

/** Returns a provider and the hook that reads its value. The hook throws outside the provider. */
export function createRequiredContext<Value>(name: string): [Provider<Value | null>, () => Value] {
  const Context = createContext<Value | null>(null);
  Context.displayName = name;

  function useRequiredValue(): Value {
    const value = use(Context);
    if (value === null) throw new Error(`${name}Provider is missing above this component`);
    return value;
  }

  return [Context.Provider, useRequiredValue];
}

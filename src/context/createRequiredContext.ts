import { createContext, useContext, type Context } from 'react';

/** A context without a default value, and a hook that throws when it is used outside the provider. */
export function createRequiredContext<Value>(name: string): [Context<Value | undefined>, () => Value] {
  const RequiredContext = createContext<Value | undefined>(undefined);

  function useRequiredContext(): Value {
    const value = useContext(RequiredContext);
    if (value === undefined) {
      throw new Error(`${name} has no provider above this component`);
    }
    return value;
  }

  return [RequiredContext, useRequiredContext];
}

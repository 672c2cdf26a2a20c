import {createContext, useContext, type Context} from 'react';

/** A context with no sensible default, and the hook that reads it. */
export function createRequiredContext<Value>(
  name: string,
): [Context<Value | null>, () => Value] {
  const context = createContext<Value | null>(null);
  function useValue(): Value {
    const value = useContext(context);
    if (value === null) throw new Error(`No ${name} is provided here`);
    return value;
  }
  return [context, useValue];
}

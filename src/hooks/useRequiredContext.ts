import { useContext, type Context } from 'react';

/** Returns the value of `context`, and throws when no provider is mounted. */
export function useRequiredContext<Value>(context: Context<Value | null>, name: string): Value {
  const value = useContext(context);
  if (value === null) throw new Error(`${name} has no provider above this component`);
  return value;
}

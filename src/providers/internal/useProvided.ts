import { useContext, type Context } from 'react';

export function useProvided<T>(context: Context<T | null>, provider: string): T {
  const value = useContext(context);
  if (value === null) throw new Error(`This hook needs a ${provider} above it`);
  return value;
}

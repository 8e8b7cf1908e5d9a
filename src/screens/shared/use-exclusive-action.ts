import { useRef } from 'react';

/** Ignores calls while `action` runs, because a second file picker or share sheet would be rejected. */
export function useExclusiveAction<Args extends unknown[]>(
  action: (...args: Args) => Promise<void>,
): (...args: Args) => Promise<void> {
  const isRunningRef = useRef(false);
  return async (...args) => {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    await action(...args).finally(() => (isRunningRef.current = false));
  };
}

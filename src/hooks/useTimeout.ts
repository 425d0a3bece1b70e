import { useEffect, useEffectEvent } from 'react';

/** Calls `onTimeout` once `isRunning` has stayed true for `delayMs`. */
export function useTimeout(isRunning: boolean, delayMs: number, onTimeout: () => void): void {
  const handleTimeout = useEffectEvent(onTimeout);

  useEffect(() => {
    if (!isRunning) return;
    const timer = setTimeout(() => handleTimeout(), delayMs);
    return () => clearTimeout(timer);
  }, [isRunning, delayMs]);
}

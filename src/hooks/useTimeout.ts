import { useEffect, useRef } from 'react';

/** Calls `onTimeout` once `isRunning` has stayed true for `delayMs`. */
export function useTimeout(isRunning: boolean, delayMs: number, onTimeout: () => void): void {
  // In a memo component, React 19.2's useEffectEvent keeps the callback of the first render.
  const onTimeoutRef = useRef(onTimeout);

  useEffect(() => {
    onTimeoutRef.current = onTimeout;
  });

  useEffect(() => {
    if (!isRunning) return;
    const timer = setTimeout(() => onTimeoutRef.current(), delayMs);
    return () => clearTimeout(timer);
  }, [isRunning, delayMs]);
}

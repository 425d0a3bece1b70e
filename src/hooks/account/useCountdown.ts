import { useEffect, useState } from 'react';

const TICK_INTERVAL_MS = 250;

/** The seconds left since mounting. It reads the clock, because timers stop in the background. */
export function useCountdown(durationSeconds: number): number {
  const [remainingSeconds, setRemainingSeconds] = useState(durationSeconds);

  useEffect(() => {
    const deadline = Date.now() + durationSeconds * 1000;
    const interval = setInterval(() => {
      const seconds = Math.max(0, Math.ceil((deadline - Date.now()) / 1000));
      setRemainingSeconds(seconds);
      if (seconds === 0) clearInterval(interval);
    }, TICK_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [durationSeconds]);

  return remainingSeconds;
}

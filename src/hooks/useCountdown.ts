import { useEffect, useState } from 'react';

/** Counts down from `durationSeconds` by the clock, so time in the background counts too. */
export function useCountdown(durationSeconds: number) {
  const [now, setNow] = useState(Date.now);
  const [startedAt, setStartedAt] = useState(now);
  const remainingSeconds = Math.max(
    0,
    durationSeconds - Math.round((now - startedAt) / 1000),
  );
  const isRunning = remainingSeconds > 0;

  useEffect(() => {
    if (isRunning) {
      const timer = setInterval(() => setNow(Date.now()), 1000);
      return () => clearInterval(timer);
    }
  }, [isRunning]);

  function restartCountdown() {
    setNow(Date.now());
    setStartedAt(Date.now());
  }

  return { remainingSeconds, restartCountdown };
}

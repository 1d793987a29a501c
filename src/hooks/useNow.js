import { useEffect, useState } from 'react';

/** Returns the time in epoch milliseconds, updated at each multiple of `intervalMs`. */
export const useNow = (intervalMs = 60_000) => {
  const [now, setNow] = useState(Date.now);

  useEffect(() => {
    let timer;
    const scheduleUpdate = () => {
      timer = setTimeout(
        () => {
          setNow(Date.now());
          scheduleUpdate();
        },
        intervalMs - (Date.now() % intervalMs),
      );
    };
    scheduleUpdate();
    return () => clearTimeout(timer);
  }, [intervalMs]);

  return now;
};

import { useEffect, useState } from 'react';

const SLOW_THRESHOLD_MS = 300;

/** Turns true shortly after mount, so an indicator does not flash for work that ends at once. */
export function useIsSlow(): boolean {
  const [isSlow, setIsSlow] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsSlow(true), SLOW_THRESHOLD_MS);
    return () => clearTimeout(timer);
  }, []);
  return isSlow;
}

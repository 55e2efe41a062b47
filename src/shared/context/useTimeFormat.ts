import dayjs from 'dayjs';
import { createContext, useContext, useEffect, useMemo, useState } from 'react';
import type { Services } from '../ports';

export interface TimeFormat {
  /** Start of the current local day. */
  today: number;
  uses24Hours: boolean;
}

const TimeFormatContext = createContext<TimeFormat | null>(null);

export const TimeFormatProvider = TimeFormatContext.Provider;

export function useTimeFormat(): TimeFormat {
  const timeFormat = useContext(TimeFormatContext);
  if (!timeFormat) throw new Error('useTimeFormat requires a TimeFormatProvider ancestor');
  return timeFormat;
}

/** Updates at midnight and on foreground, where the time zone or clock format may have changed. */
export function useCurrentTimeFormat({ clock, system }: Services): TimeFormat {
  const [now, setNow] = useState(() => clock.now());
  useEffect(() => system.subscribeToLifecycle(() => setNow(clock.now())), [clock, system]);
  useEffect(() => {
    const midnightDelayMs = dayjs(now).endOf('day').diff(now) + 1;
    const timer = setTimeout(() => setNow(clock.now()), midnightDelayMs);
    return () => clearTimeout(timer);
  }, [clock, now]);

  const today = dayjs(now).startOf('day').valueOf();
  const uses24Hours = clock.uses24HourFormat();
  return useMemo(() => ({ today, uses24Hours }), [today, uses24Hours]);
}

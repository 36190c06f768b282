import { createContext, use, useEffect, useState, type ReactElement, type ReactNode } from 'react';

import { MS_PER_MINUTE, toLocalDate, type LocalDate } from '@/core/localDate';
import { useServices } from '@/services/useServices';

import { useOnResume } from './useOnResume';

const NowContext = createContext(new Date(0));
const TodayContext = createContext<LocalDate>('');

/** Reads the clock at the start of each minute and on resume. */
export function ClockProvider({ children }: { children: ReactNode }): ReactElement {
  const { clock } = useServices();
  const [now, setNow] = useState(() => clock.getNow());
  useOnResume(() => setNow(clock.getNow()));
  useEffect(() => {
    const timer = setTimeout(
      () => setNow(clock.getNow()),
      MS_PER_MINUTE - (now.getTime() % MS_PER_MINUTE),
    );
    return () => clearTimeout(timer);
  }, [clock, now]);
  return (
    <NowContext value={now}>
      <TodayContext value={toLocalDate(now)}>{children}</TodayContext>
    </NowContext>
  );
}

/** For display: up to a minute old. A new entry takes its time from `services.clock`. */
export function useNow(): Date {
  return use(NowContext);
}

export function useToday(): LocalDate {
  return use(TodayContext);
}

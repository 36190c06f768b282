import type { Clock } from '@/services/clock/clock';

export interface FakeClock extends Clock {
  /** Moves the clock, which keeps running from `now`. */
  setNow(now: Date): void;
}

export function createFakeClock(): FakeClock {
  let offsetMs = 0;
  return {
    getNow: () => new Date(Date.now() + offsetMs),
    setNow(now) {
      offsetMs = now.getTime() - Date.now();
    },
  };
}

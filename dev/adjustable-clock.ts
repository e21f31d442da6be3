import type { Clock } from '@halal/domain/time';

export interface AdjustableClock extends Clock {
  /** Stops the clock at `time`. */
  setTime: (time: Date | string) => void;
  advanceTime: (durationMs: number) => void;
  /** Follows the system clock again. */
  resetTime: () => void;
}

/** Returns a clock that follows the system clock until it is set. */
export function createAdjustableClock(): AdjustableClock {
  let fixedTimeMs: number | null = null;
  let offsetMs = 0;
  return {
    now: () => new Date((fixedTimeMs ?? Date.now()) + offsetMs),
    setTime(time) {
      fixedTimeMs = new Date(time).getTime();
      offsetMs = 0;
    },
    advanceTime(durationMs) {
      offsetMs += durationMs;
    },
    resetTime() {
      fixedTimeMs = null;
      offsetMs = 0;
    },
  };
}

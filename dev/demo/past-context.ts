import { DAY_MS } from '@halal/domain/time';
import type { Context } from '@halal/server/infrastructure/context';

/** Returns `context` with a clock that is stopped at `time`, so that the server's own services write history. */
export function createContextAt(context: Context, time: Date): Context {
  return { ...context, clock: { now: () => time } };
}

export function backdateContext(context: Context, dayCount: number): Context {
  return createContextAt(context, new Date(context.clock.now().getTime() - dayCount * DAY_MS));
}

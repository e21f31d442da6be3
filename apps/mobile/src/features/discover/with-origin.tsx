import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { useOrigin, type Origin } from './origin.ts';

/** For screens above Discover. Opened by a link before there is an origin, they lead to Discover, which finds one. */
export function WithOrigin({ children }: { children: (origin: Origin) => ReactNode }): ReactNode {
  const origin = useOrigin();
  return origin ? children(origin) : <Redirect href="/" />;
}

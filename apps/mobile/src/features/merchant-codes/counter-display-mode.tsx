import { useKeepAwake } from 'expo-keep-awake';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';

/** While mounted, the screen stays on, since a sleeping phone neither shows the code nor polls for payments. */
export function CounterDisplayMode(): ReactNode {
  // Android rejects the release when its activity is already gone.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return <StatusBar style="light" />;
}

import type { ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { useAction } from '../data/use-action.ts';
import { useColors } from './theme.ts';

/** Returns the `refreshControl` of a scroll view. It spins only for a pull, not for a background refresh. */
export function useRefreshControl(onRefresh?: () => Promise<unknown>): ReactElement<RefreshControlProps> | undefined {
  const { brand } = useColors();
  const refresh = useAction(async () => onRefresh?.());
  if (!onRefresh) return undefined;
  return <RefreshControl refreshing={refresh.isRunning} onRefresh={refresh.run} tintColor={brand} colors={[brand]} />;
}

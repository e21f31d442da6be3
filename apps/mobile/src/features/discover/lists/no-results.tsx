import { MAX_RADIUS_KM } from '@halal/contracts/discover';
import { router } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import type { LabeledAction } from '../../../ui/banner.tsx';
import { EmptyState } from '../../../ui/empty-state.tsx';
import { useDiscoverState, useFilterCount } from '../store.ts';

/** An empty list that the filters and the radius govern, with the ways to widen it. */
export function NoResults({ title }: { title: string }): ReactNode {
  const hasFilters = useFilterCount() > 0;
  const { radiusKm, setRadius, clearFilters } = useDiscoverState((state) => state);

  const actions: LabeledAction[] = [];
  if (hasFilters) actions.push({ label: 'Clear filters', onPress: clearFilters });
  if (radiusKm < MAX_RADIUS_KM)
    actions.push({ label: `Look within ${MAX_RADIUS_KM} km`, onPress: () => setRadius(MAX_RADIUS_KM) });
  actions.push({ label: 'Look in another city', onPress: () => router.push('/city') });

  const message = hasFilters
    ? `Nothing within ${radiusKm} km matches your filters.`
    : `There's nothing within ${radiusKm} km right now.`;
  return <EmptyState icon={SearchX} title={title} message={message} action={actions[0]} secondaryAction={actions[1]} />;
}

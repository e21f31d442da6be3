import type { Viewport } from '@halal/contracts/discover';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { getErrorText } from '../../../data/error-text.ts';
import type { Query } from '../../../data/queries.ts';
import { Banner, ErrorBanner, type LabeledAction } from '../../../ui/banner.tsx';
import { useDiscoverState, useFilterCount } from '../store.ts';

interface ViewportNoticeProps {
  viewport: Query<Viewport>;
  onShowNearest: (() => void) | undefined;
  onZoomOut: () => void;
}

/** Says why the map shows no pins. */
export function ViewportNotice({ viewport, onShowNearest, onZoomOut }: ViewportNoticeProps): ReactNode {
  const hasFilters = useFilterCount() > 0;
  const clearFilters = useDiscoverState((state) => state.clearFilters);
  const { data, error, isLoading, refresh } = viewport;

  if (error) return <ErrorBanner message={getErrorText(error)} actions={[{ label: 'Retry', onPress: refresh }]} />;
  if (!data) return <Banner message="Loading places…" />;
  if (isLoading || data.pins.length + data.clusters.length > 0) return null;

  const actions: LabeledAction[] = [
    onShowNearest ? { label: 'Show the nearest', onPress: onShowNearest } : { label: 'Zoom out', onPress: onZoomOut },
  ];
  if (hasFilters) actions.push({ label: 'Clear filters', onPress: clearFilters });
  return (
    <Banner
      icon={SearchX}
      message={hasFilters ? 'No places here match your filters.' : 'No places in this area yet.'}
      actions={actions}
    />
  );
}

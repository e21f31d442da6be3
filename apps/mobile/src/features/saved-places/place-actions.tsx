import type { BusinessSummary } from '@halal/contracts/businesses';
import { isNewVisit } from '@halal/domain/visits';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Heart from 'lucide-react-native/icons/heart';
import type { ReactNode } from 'react';
import { useCurrentMinute } from '../../device/hooks.ts';
import { useServices } from '../../device/services.ts';
import { ActionTile } from '../../ui/action-tile.tsx';
import { showToast } from '../../ui/toast.tsx';
import { useEditPlace, useSavedPlace } from './hooks.ts';

function VisitedTile({ business }: { business: BusinessSummary }): ReactNode {
  const services = useServices();
  const lastVisitTime = useSavedPlace(business.id)?.visitedAt ?? null;
  const hasRecentVisit = !isNewVisit(lastVisitTime, useCurrentMinute().getTime());
  const editPlace = useEditPlace(business);
  if (!business.isAvailable) return null;

  function markVisited(): void {
    if (hasRecentVisit) showToast(services, 'This visit is counted. You can add another 24 hours after it.');
    else editPlace({ visitedAt: services.clock.now().toISOString() });
  }

  return (
    <ActionTile
      icon={CircleCheck}
      label={hasRecentVisit ? 'Visited' : 'Mark visited'}
      isSelected={hasRecentVisit}
      onPress={markVisited}
    />
  );
}

function ReactionTile({ business }: { business: BusinessSummary }): ReactNode {
  const isReacted = useSavedPlace(business.id)?.reacted ?? false;
  const editPlace = useEditPlace(business);
  if (!business.isAvailable && !isReacted) return null;

  return (
    <ActionTile
      icon={Heart}
      label="Go again"
      isSelected={isReacted}
      isIconFilled={isReacted}
      onPress={() => editPlace({ reacted: !isReacted })}
    />
  );
}

/** The Mark visited and heart tiles, for the detail screen's `ActionTileRow`. */
export function PlaceActions({ business }: { business: BusinessSummary }): ReactNode {
  return (
    <>
      <VisitedTile business={business} />
      <ReactionTile business={business} />
    </>
  );
}

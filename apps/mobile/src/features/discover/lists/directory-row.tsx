import type { NearbyBusiness } from '@halal/contracts/discover';
import { memo, type ReactNode } from 'react';
import { ListSkeleton } from '../../../ui/skeleton.tsx';
import { BUSINESS_ROW_COVER_SIZE, BusinessRow, openBusiness } from '../../businesses/business-row.tsx';
import { FavoriteButton } from '../../saved-places/favorite-button.tsx';
import { useDistanceMeters } from '../origin.ts';

interface DirectoryRowProps {
  business: NearbyBusiness;
  note?: string;
  rank?: number;
  onOpen?: () => void;
}

/** Memoized, so that loading a page renders only that page's rows. */
export const DirectoryRow = memo(function DirectoryRowView({
  business,
  note,
  rank,
  onOpen,
}: DirectoryRowProps): ReactNode {
  function handlePress(): void {
    onOpen?.();
    openBusiness(business.id);
  }
  return (
    <BusinessRow
      business={business}
      distanceMeters={useDistanceMeters(business)}
      note={note}
      rank={rank}
      accessory={<FavoriteButton business={business} variant="plain" />}
      onPress={handlePress}
    />
  );
});

export function DirectorySkeleton(): ReactNode {
  return <ListSkeleton imageSize={BUSINESS_ROW_COVER_SIZE} />;
}

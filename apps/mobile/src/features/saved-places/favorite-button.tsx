import type { BusinessSummary } from '@halal/contracts/businesses';
import type { ReactNode } from 'react';

export function FavoriteButton(_props: { business: BusinessSummary; variant: 'plain' | 'floating' }): ReactNode {
  return null;
}

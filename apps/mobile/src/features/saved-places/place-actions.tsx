import type { BusinessSummary } from '@halal/contracts/businesses';
import type { ReactNode } from 'react';

export function PlaceActions(_props: { business: BusinessSummary }): ReactNode {
  return null;
}

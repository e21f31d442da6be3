import type { ListingChangeKind } from '@halal/contracts/listings';

export const CHANGE_KIND_LABELS: Record<ListingChangeKind, string> = {
  name: 'Name and category',
  location: 'Location',
  halal: 'Halal details',
  payout: 'Payout account',
};

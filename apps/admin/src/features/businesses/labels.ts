import type { BusinessStatus, BusinessSummary, Category, MenuScope } from '@halal/contracts/businesses';
import { formatCuisine } from '@halal/domain/cuisines';
import type { HalalStatus } from '@halal/domain/halal-status';
import { Coffee, Shirt, ShoppingBasket, Store, Utensils, Wrench, type LucideIcon } from 'lucide-react';
import type { StatusStyle } from '../../ui/status-badge.tsx';

export const CATEGORY_STYLES: Record<Category, { label: string; color: string; icon: LucideIcon }> = {
  restaurant: { label: 'Restaurant', color: '#C2410C', icon: Utensils },
  cafe: { label: 'Cafe', color: '#8A5A2B', icon: Coffee },
  grocery: { label: 'Grocery', color: '#3F7D20', icon: ShoppingBasket },
  fashion: { label: 'Fashion', color: '#A21C6B', icon: Shirt },
  services: { label: 'Services', color: '#1D5FB8', icon: Wrench },
  other: { label: 'Other', color: '#5B5FA6', icon: Store },
};

export const BUSINESS_STATUS_STYLES: Record<BusinessStatus, StatusStyle> = {
  approved: { label: 'Listed', tone: 'brand' },
  suspended: { label: 'Suspended', tone: 'danger' },
  pending: { label: 'Applying', tone: 'accent' },
  rejected: { label: 'Rejected', tone: 'neutral' },
  draft: { label: 'Draft', tone: 'neutral' },
};

export const HALAL_STATUS_LABELS: Record<HalalStatus, string> = {
  certified: 'Halal certified',
  declared: 'Declared halal',
  muslimOwned: 'Muslim-owned',
};

export const MENU_SCOPE_LABELS: Record<MenuScope, string> = { whole: 'Whole menu', partial: 'Part of the menu' };

export const WEEKDAY_NAMES = ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday', 'Sunday'];

/** Returns the status as members read it in the app. */
export function describeHalalStatus(business: BusinessSummary): string {
  if (business.isCertificateExpired) return 'Certificate expired';
  if (business.halalStatus !== 'declared') return HALAL_STATUS_LABELS[business.halalStatus];
  return business.isDeclaredByOwner ? 'Owner-declared' : 'Community-reported';
}

export function formatCuisines(cuisines: string[]): string {
  return cuisines.map(formatCuisine).join(', ');
}

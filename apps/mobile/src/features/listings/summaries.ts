import type { BusinessProfile } from '@halal/contracts/businesses';
import type { Contact, HalalClaim, ReviewedValues } from '@halal/contracts/listings';
import { formatCuisine } from '@halal/domain/cuisines';
import { CATEGORY_STYLES } from '../businesses/categories.ts';

function joinParts(parts: (string | false | null | undefined)[], separator = ' · '): string {
  return parts.filter(Boolean).join(separator);
}

export function summarizeIdentity({ name, category, cuisines = [] }: ReviewedValues): string {
  const kind = joinParts([category && CATEGORY_STYLES[category].label, cuisines.map(formatCuisine).join(', ')]);
  // On a line of its own, a right-to-left name does not reorder the rest.
  return joinParts([name, kind], '\n');
}

export function summarizeContact({ phone, website }: Partial<Record<keyof Contact, string | null>>): string {
  return joinParts([phone, website?.replace(/^https?:\/\//, '')], '\n');
}

export function summarizeHalalClaim(claim: ReviewedValues): string {
  return joinParts([
    claim.halalStatus !== 'muslimOwned' && (claim.menuScope === 'partial' ? 'Some halal food' : 'Halal food'),
    claim.certifier && `Certificate from ${claim.certifier}`,
    claim.isMuslimOwned && 'Muslim-owned',
    claim.isHandSlaughtered && 'Hand-slaughtered',
    claim.servesAlcohol === false && 'No alcohol',
    claim.servesAlcohol && 'Alcohol served',
    claim.hasPrayerSpace && 'Prayer space',
  ]);
}

/** Returns what an owner would claim for `business` as it is listed. `certified` is not theirs to claim. */
export function toHalalClaim(business: BusinessProfile): HalalClaim {
  return {
    halalStatus: business.halalStatus === 'muslimOwned' ? 'muslimOwned' : 'declared',
    isMuslimOwned: business.isMuslimOwned,
    menuScope: business.menuScope,
    servesAlcohol: business.servesAlcohol,
    isHandSlaughtered: business.isHandSlaughtered,
    hasPrayerSpace: business.hasPrayerSpace,
    certifier: business.certifier,
    certificateNumber: business.certificateNumber,
    certificateExpiresOn: business.certificateExpiresOn,
  };
}

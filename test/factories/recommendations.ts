import { createRecommendation } from '@halal/contracts/recommendations';
import { LONDON } from './businesses.ts';

/** Recommends Cedar Cafe at `LONDON`, through the API. */
export function recommendBusiness(member, body = {}) {
  const defaults = { name: 'Cedar Cafe', category: 'cafe', halalClaim: 'declared', position: LONDON };
  return createRecommendation(member.client, { ...defaults, ...body });
}

/** Returns the body with which an administrator accepts that recommendation. */
export function buildAcceptance(body = {}) {
  return {
    name: 'Cedar Cafe',
    category: 'cafe',
    cuisines: [],
    address: null,
    halalStatus: 'declared',
    isMuslimOwned: false,
    usesPhoto: true,
    ...LONDON,
    ...body,
  };
}

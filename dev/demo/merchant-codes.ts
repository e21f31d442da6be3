/** The merchant codes in the demo data. This file has no imports, so the browser preview can bundle it. */
export const DEMO_MERCHANT_CODES = {
  openAmount: { code: 'KEBAB234', description: 'Olive Grill, any amount' },
  fixedAmount: { code: 'MEZZE850', description: 'Olive Grill, lunch set for £8.50' },
  notAccepting: { code: 'PASTRY22', description: 'A business that takes no payments' },
  revoked: { code: 'FEAST999', description: 'A revoked code' },
};

import { getPaymentSettings, type PaymentSettings } from '@halal/contracts/amounts';
import { useApiQuery, type Query } from '../../data/queries.ts';

/** The deployment's currency and amount limits. */
export function usePaymentSettings(): Query<PaymentSettings> {
  return useApiQuery(['payment-settings'], (client) => getPaymentSettings(client), { isPersisted: true });
}

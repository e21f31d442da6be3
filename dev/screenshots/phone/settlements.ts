import { finalizeTransaction } from '@halal/server/features/payments/finalization';
import type { TransactionRow } from '@halal/server/features/payments/rows';
import { getOnlyRow } from '@halal/server/infrastructure/database';
import { DEMO_BUSINESS_NAMES } from '../../demo/directory/featured-businesses.ts';
import type { LocalStack } from '../../local-stack.ts';
import { buildProcessorRef } from '../../payment-backend/charge-store.ts';
import { addFailedPayout, addPayment, createOwnerPath, findSettlementId, setUpNewOwner } from '../owner-fixtures.ts';
import { failRequests, findBusinessId, setDeviceState, stallRequests, type PhoneScene } from '../scene.ts';

function createSettlementPath(
  status: string,
  businessName: string = DEMO_BUSINESS_NAMES.oliveGrill,
): (stack: LocalStack) => Promise<string> {
  return async (stack) => `/settlements/${await findSettlementId(stack, businessName, status)}`;
}

/** A chargeback of last week's only payment leaves this week negative. */
async function addNegativeWeek(stack: LocalStack, businessName: string): Promise<void> {
  await addPayment(stack, businessName, 4000, 8);
  const businessId = await findBusinessId(stack, businessName);
  const {
    id,
    amount_minor: amountMinor,
    currency,
  } = getOnlyRow(await stack.context.database<TransactionRow>('transactions').where({ business_id: businessId }));
  await finalizeTransaction(stack.context, id, {
    reference: id,
    processorRef: buildProcessorRef(id),
    amountMinor,
    currency,
    status: 'refunded',
  });
}

const list = { account: 'owner', path: createOwnerPath('settlements') } as const;

export const scenes: PhoneScene[] = [
  { ...list, name: 'settlements', isMain: true },
  { ...list, name: 'settlements-loading', prepare: (context) => stallRequests(context, /settlements$/) },
  { ...list, name: 'settlements-error', prepare: (context) => failRequests(context, /settlements$|payout-terms$/) },
  { ...list, name: 'settlements-offline', act: ({ page }) => setDeviceState(page, { isOnline: false }) },
  {
    ...setUpNewOwner('Mulberry Mezze'),
    name: 'settlements-empty',
    path: createOwnerPath('settlements', 'Mulberry Mezze'),
  },
  { name: 'settlements-open', account: 'owner', path: createSettlementPath('open'), isMain: true },
  {
    name: 'settlements-open-loading',
    account: 'owner',
    path: createSettlementPath('open'),
    prepare: (context) => stallRequests(context, /settlements\//),
  },
  { name: 'settlements-processing', account: 'owner', path: createSettlementPath('processing') },
  { name: 'settlements-paid', account: 'owner', path: createSettlementPath('paid') },
  {
    ...setUpNewOwner('Harissa Yard', {}, (stack) => addFailedPayout(stack, 'Harissa Yard')),
    name: 'settlements-failed',
    path: createSettlementPath('failed', 'Harissa Yard'),
  },
  {
    ...setUpNewOwner('Clove and Honey', {}, (stack) => addNegativeWeek(stack, 'Clove and Honey')),
    name: 'settlements-negative',
    path: createSettlementPath('open', 'Clove and Honey'),
  },
];

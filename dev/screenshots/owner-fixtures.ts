import { DAY_MS } from '@halal/domain/time';
import { insertBusiness, type BusinessChanges } from '@halal/server/features/businesses/writes';
import { ensureMerchantCode } from '@halal/server/features/merchant-codes/codes';
import { markFailed } from '@halal/server/features/settlements/decisions';
import { closeEndedSettlements } from '@halal/server/features/settlements/periods';
import { DEMO_EMAILS } from '../demo/accounts.ts';
import { DEMO_BUSINESS_NAMES } from '../demo/directory/featured-businesses.ts';
import { replayTransaction } from '../demo/payments/replay.ts';
import type { LocalStack } from '../local-stack.ts';
import { findBusinessId, type PhoneScene } from './scene.ts';

type SceneSetup = Pick<PhoneScene, 'account' | 'prepare'>;

/** Returns the `path` of a scene under the owner routes of the business named `businessName`. */
export function createOwnerPath(
  subpath: string,
  businessName: string = DEMO_BUSINESS_NAMES.oliveGrill,
): (stack: LocalStack) => Promise<string> {
  return async (stack) => `/owner/${await findBusinessId(stack, businessName)}/${subpath}`;
}

/** Pays the business as its own owner, who earns no points there, so that no other scene's data changes. */
export async function addPayment(
  { context }: LocalStack,
  businessName: string,
  amountMinor: number,
  daysAgo = 0,
): Promise<void> {
  const business = await context
    .database('businesses')
    .where({ name: businessName })
    .first<{ id: string; owner_id: string }>();
  const { code } = await ensureMerchantCode(context, context.database, business.id);
  await replayTransaction(context, {
    time: new Date(context.clock.now().getTime() - daysAgo * DAY_MS),
    userId: business.owner_id,
    recipient: { type: 'payment', qrCode: code },
    amountMinor,
    status: 'succeeded',
  });
  await closeEndedSettlements(context);
}

/** Signs in as the owner of a new business far from the demo city, whose data the scene may change. */
export function setUpNewOwner(
  name: string,
  columns: BusinessChanges = {},
  prepare?: (stack: LocalStack) => Promise<unknown>,
): SceneSetup {
  return {
    account: 'newMember',
    async prepare({ stack, userId }) {
      await insertBusiness(stack.context.database, {
        name,
        owner_id: userId,
        status: 'approved',
        category: 'restaurant',
        halal_status: 'declared',
        accepts_payments: true,
        lat: 55.95,
        lng: -3.19,
        created_at: stack.context.clock.now(),
        ...columns,
      });
      await prepare?.(stack);
    },
  };
}

/** Returns the id of the latest settlement with `status` of the business named `businessName`. */
export async function findSettlementId(stack: LocalStack, businessName: string, status: string): Promise<string> {
  const { id } = await stack.context
    .database('settlements')
    .join('payees', 'payees.id', 'payee_id')
    .where({ business_id: await findBusinessId(stack, businessName), status })
    .orderBy('period_start', 'desc')
    .first<{ id: string }>('settlements.id');
  return id;
}

/** Gives the business a closed week whose transfer the demo administrator has marked failed. */
export async function addFailedPayout(stack: LocalStack, businessName: string): Promise<void> {
  await addPayment(stack, businessName, 18_640, 8);
  const admin = await stack.context.database('users').where({ email: DEMO_EMAILS.admin }).first<{ id: string }>('id');
  const settlementId = await findSettlementId(stack, businessName, 'processing');
  await markFailed(stack.context, { adminId: admin.id, settlementId }, 'The bank says that this account is closed.');
}

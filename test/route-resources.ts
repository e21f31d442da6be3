import { randomUUID } from 'node:crypto';
import path from 'node:path';
import { rejectApplication } from '@halal/contracts/admin-applications';
import { submitListingChange } from '@halal/contracts/listings';
import { createFixedCode } from '@halal/contracts/merchant-codes';
import { createPayment } from '@halal/contracts/payments';
import { createApplication } from './factories/applications.ts';
import { createDeal } from './factories/businesses.ts';
import { createMerchant } from './factories/payments.ts';
import { createPayee, listMerchantSettlements, receivePayment } from './factories/settlements.ts';

export const NAME_CHANGE = { kind: 'name', values: { name: 'Olive Kitchen', category: 'cafe', cuisines: ['malay'] } };

/** Creates an owner with one resource of each kind that a route can name. Returns the owner and the ids. */
export async function createOwnerWithResources(server) {
  const merchant = await createPayee(server);
  const { owner, business } = merchant;
  const receivedPayment = await receivePayment(server, merchant, 1240);
  const idempotencyKey = randomUUID();
  const paymentBody = { qrCode: (await createMerchant(server)).code, amountMinor: 500 };
  const sentPayment = await createPayment(owner.client, paymentBody, idempotencyKey);
  const application = await createApplication(owner);
  await rejectApplication((await server.createAdmin()).client, application.id, { note: 'Unreadable.' });

  const ids = {
    businesses: business.id,
    applications: application.id,
    payments: sentPayment.id,
    settlements: (await listMerchantSettlements(merchant))[0].id,
    notifications: (await server.database('notifications').where({ user_id: owner.id }).first()).id,
    dealId: (await createDeal(server, business)).id,
    changeId: (await submitListingChange(owner.client, business.id, NAME_CHANGE)).changes[0].id,
    code: (await createFixedCode(owner.client, business.id, { fixedAmountMinor: 900 })).code,
    transactionId: receivedPayment.id,
    key: idempotencyKey,
    name: path.basename(application.ownershipEvidence[0]),
  };
  return { owner, ids };
}

/** Takes `:id` from the entry of `ids` named like the segment before it, and other parameters by their own name. */
export function selectPathParameters(pathPattern, ids) {
  const entries = pathPattern
    .matchAll(/([\w-]+)\/:(\w+)/g)
    .map(([, segment, name]) => [name, ids[name === 'id' ? segment : name] ?? randomUUID()]);
  return Object.fromEntries(entries);
}

export function fillPath(pathPattern, parameters) {
  return pathPattern.replace(/:(\w+)/g, (_match, name) => parameters[name]);
}

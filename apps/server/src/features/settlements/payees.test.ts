import {
  exportPayoutsDue,
  listAdminSettlements,
  markSettlementPaid,
  writeOffSettlement,
} from '@halal/contracts/admin-settlements';
import { refundTransaction } from '@halal/contracts/admin-transactions';
import { listReceivedPayments } from '@halal/contracts/dashboard';
import { createFixedCode, listMerchantCodes } from '@halal/contracts/merchant-codes';
import { beforeEach, expect, test } from 'vitest';
import { deleteUserAccount } from '../../../../../test/factories/account.ts';
import { createApprovedOwner, PAYOUT_DETAILS } from '../../../../../test/factories/applications.ts';
import {
  closeWeekAt,
  createPayee,
  listMerchantSettlements,
  receivePayment,
  refundReceivedPayment,
  reportChargeStatus,
} from '../../../../../test/factories/settlements.ts';
import { setUpPaymentsServer } from '../../../../../test/harness/payments-server.ts';
import { eraseUnneededPayoutDetails } from './payees.ts';
import { assertSecretKeyUnchanged } from './secret-key.ts';

const server = await setUpPaymentsServer();
const BANK_REFERENCE = { bankReference: 'FPS-1001' };

beforeEach(() => server.clock.setTime('2027-01-05T12:00Z'));

function deleteOwner({ owner }) {
  return deleteUserAccount(server, owner);
}

async function claimListing(merchant) {
  const { owner } = await createApprovedOwner(server, { claimedBusinessId: merchant.business.id });
  const { openAmountCode } = await listMerchantCodes(owner.client, merchant.business.id);
  return { owner, business: merchant.business, code: openAmountCode.code };
}

/** Returns a merchant whose open settlement is -39.00, after a refund of last week's payment. */
async function createIndebtedPayee() {
  const merchant = await createPayee(server);
  const payment = await receivePayment(server, merchant, 4000);
  await closeWeekAt(server, '2027-01-11T00:00Z');
  await refundReceivedPayment(merchant, payment);
  return merchant;
}

async function findSettlement(status) {
  const admin = await server.createAdmin();
  const { items } = await listAdminSettlements(admin.client, { status });
  return { admin, settlement: items[0] };
}

function listStoredPayoutDetails() {
  return server.database('payees').whereNotNull('encrypted_payout_details').pluck('encrypted_payout_details');
}

async function dumpDatabase() {
  const { rows } = await server.database.raw(`select schema_to_xml('public', true, false, '')::text as dump`);
  return rows[0].dump;
}

test('a deleted owner’s unpaid settlement is still paid to their account', async () => {
  const merchant = await createPayee(server);
  await receivePayment(server, merchant, 1240);

  await deleteOwner(merchant);
  await closeWeekAt(server, '2027-01-11T00:00Z');

  const { admin, settlement } = await findSettlement('processing');
  expect(settlement).toMatchObject({ netMinor: 1209, isPayeeDeparted: true });
  const payoutFile = await exportPayoutsDue(admin.client);
  expect(await payoutFile.text()).toContain(`${PAYOUT_DETAILS.accountNumber},601613,12.09`);
});

test('no personal data of a deleted owner remains after the payout', async () => {
  const merchant = await createPayee(server);
  await receivePayment(server, merchant, 1240);
  const [encryptedDetails] = await listStoredPayoutDetails();
  await deleteOwner(merchant);
  await closeWeekAt(server, '2027-01-11T00:00Z');
  const { admin, settlement } = await findSettlement('processing');

  await markSettlementPaid(admin.client, settlement.id, BANK_REFERENCE);

  const dump = await dumpDatabase();
  const personalData = [merchant.owner.id, merchant.owner.email, PAYOUT_DETAILS.accountHolder, encryptedDetails];
  expect(dump).toContain(BANK_REFERENCE.bankReference);
  expect(personalData.filter((value) => dump.includes(value))).toEqual([]);
});

test('a deleted owner’s payout details are kept while another settlement is unpaid', async () => {
  const merchant = await createPayee(server);
  await receivePayment(server, merchant, 1240);
  await closeWeekAt(server, '2027-01-11T00:00Z');
  await receivePayment(server, merchant, 500);
  await deleteOwner(merchant);
  const { admin, settlement } = await findSettlement('processing');

  const paid = await markSettlementPaid(admin.client, settlement.id, BANK_REFERENCE);

  expect(paid.hasPayoutDetails).toBe(true);
});

test('the payout details of an owner who is owed nothing are erased with the account', async () => {
  await deleteOwner(await createPayee(server));

  expect(await listStoredPayoutDetails()).toEqual([]);
});

test('a payment that is pending when the owner is deleted is still owed to them', async () => {
  const merchant = await createPayee(server);
  const pendingPayment = await receivePayment(server, merchant, 2077);
  await deleteOwner(merchant);

  await reportChargeStatus(server, pendingPayment, 'succeeded');

  const { settlement } = await findSettlement('open');
  expect(settlement).toMatchObject({ grossMinor: 2077, isPayeeDeparted: true, hasPayoutDetails: true });
});

test('the job erases a deleted owner’s payout details once their pending payment has failed', async () => {
  const merchant = await createPayee(server);
  const pendingPayment = await receivePayment(server, merchant, 2077);
  await deleteOwner(merchant);
  await reportChargeStatus(server, pendingPayment, 'declined');

  await eraseUnneededPayoutDetails(server.database);

  expect(await listStoredPayoutDetails()).toEqual([]);
});

test('a listing’s new owner inherits neither the balance nor the payments', async () => {
  const previous = await createPayee(server);
  await receivePayment(server, previous, 4000);
  await deleteOwner(previous);

  const successor = await claimListing(previous);

  expect(await listMerchantSettlements(successor)).toEqual([]);
  expect((await listReceivedPayments(successor.owner.client, successor.business.id)).items).toEqual([]);
});

test('a listing’s new owner inherits no fixed-amount code', async () => {
  const previous = await createPayee(server);
  await createFixedCode(previous.owner.client, previous.business.id, { fixedAmountMinor: 500, label: 'Lunch box' });
  await deleteOwner(previous);

  const { owner, business } = await claimListing(previous);

  expect((await listMerchantCodes(owner.client, business.id)).fixedAmountCodes).toEqual([]);
});

test('a listing’s new owner inherits no debt', async () => {
  const previous = await createIndebtedPayee();
  await deleteOwner(previous);
  const successor = await claimListing(previous);

  await receivePayment(server, successor, 1000);

  expect(await listMerchantSettlements(successor)).toMatchObject([{ netMinor: 975 }]);
});

test('a chargeback of the previous owner’s payment is not charged to the new owner', async () => {
  const previous = await createPayee(server);
  const payment = await receivePayment(server, previous, 4000);
  await deleteOwner(previous);
  const successor = await claimListing(previous);

  await reportChargeStatus(server, payment, 'refunded');

  expect(await listMerchantSettlements(successor)).toEqual([]);
});

test('a refund after the owner’s payout and deletion becomes that owner’s debt', async () => {
  const merchant = await createPayee(server);
  const payment = await receivePayment(server, merchant, 4000);
  await closeWeekAt(server, '2027-01-11T00:00Z');
  const { admin, settlement: payout } = await findSettlement('processing');
  await markSettlementPaid(admin.client, payout.id, BANK_REFERENCE);
  await deleteOwner(merchant);

  await refundTransaction(admin.client, payment.id);

  const { settlement } = await findSettlement('negative');
  expect(settlement).toMatchObject({ netMinor: -3900, canWriteOff: true });
});

test('a departed owner’s negative balance can be written off', async () => {
  await deleteOwner(await createIndebtedPayee());
  const { admin, settlement } = await findSettlement('negative');

  const writtenOff = await writeOffSettlement(admin.client, settlement.id);

  expect(writtenOff).toMatchObject({ status: 'writtenOff', netMinor: -3900 });
});

test('a current owner’s negative balance cannot be written off', async () => {
  await createIndebtedPayee();
  const { admin, settlement } = await findSettlement('negative');

  await expect(writeOffSettlement(admin.client, settlement.id)).rejects.toMatchObject({
    code: 'write_off_not_allowed',
  });
});

test('the startup check accepts the SECRET_KEY that encrypted the payout details', async () => {
  await createPayee(server);

  await expect(assertSecretKeyUnchanged(server.context)).resolves.toBeUndefined();
});

test('the startup check refuses another SECRET_KEY', async () => {
  await createPayee(server);
  const config = { ...server.context.config, SECRET_KEY: 'another-secret-key-of-32-characters' };

  await expect(assertSecretKeyUnchanged({ ...server.context, config })).rejects.toThrow('SECRET_KEY does not decrypt');
});

import {
  exportPayoutsDue,
  getFeeRate,
  getPayoutSummary,
  listAdminSettlements,
  listFeeRateChanges,
  markSettlementFailed,
  markSettlementPaid,
  retrySettlement,
  revealSettlementPayoutDetails,
  setFeeRate,
} from '@halal/contracts/admin-settlements';
import { getDashboard } from '@halal/contracts/dashboard';
import { listMerchantCodes } from '@halal/contracts/merchant-codes';
import { listNotifications } from '@halal/contracts/notifications';
import { exportSettlement, getPayoutTerms, getSettlement, listSettlementLines } from '@halal/contracts/settlements';
import Papa from 'papaparse';
import { beforeEach, expect, test } from 'vitest';
import { createApprovedOwner, PAYOUT_DETAILS } from '../../../../../test/factories/applications.ts';
import {
  closeWeekAt,
  createPayee,
  listMerchantSettlements,
  receivePayment,
  refundReceivedPayment,
} from '../../../../../test/factories/settlements.ts';
import { setUpPaymentsServer } from '../../../../../test/harness/payments-server.ts';
import { BATCH_SIZE } from './statement-csv.ts';

const server = await setUpPaymentsServer();
const BANK_REFERENCE = { bankReference: 'FPS-1001' };

beforeEach(() => server.clock.setTime('2027-01-05T12:00Z'));

/** Returns a closed settlement with one payment of 12.40, whose net is 12.09. */
async function createDuePayout(columns) {
  const merchant = await createPayee(server, columns);
  await receivePayment(server, merchant, 1240);
  await closeWeekAt(server, '2027-01-11T00:00Z');
  const [settlement] = await listMerchantSettlements(merchant);
  return { ...merchant, settlement, admin: await server.createAdmin() };
}

async function exportPayoutsText(admin) {
  return (await exportPayoutsDue(admin.client)).text();
}

function parseCsv(text) {
  return Papa.parse(text, { header: true, skipEmptyLines: true }).data;
}

function listAuditActions() {
  return server.database('audit_entries').pluck('action');
}

/** Copies the only payment and its line, with the same time. Paying thousands of times would take minutes. */
async function copyPayment(copyCount) {
  await server.database.raw(
    `with copies as (
       insert into transactions (type, business_id, payee_id, amount_minor, currency, status, created_at, succeeded_at)
       select type, business_id, payee_id, amount_minor, currency, status, created_at, succeeded_at
       from transactions, generate_series(1, ?)
       returning id
     )
     insert into settlement_lines
       (transaction_id, settlement_id, payee_id, kind, gross_minor, fee_minor, fee_basis_points, created_at)
     select copies.id, settlement_id, payee_id, kind, gross_minor, fee_minor, fee_basis_points, created_at
     from copies, settlement_lines`,
    [copyCount],
  );
  await server.database.raw(
    `update settlements
     set (gross_minor, fee_minor, payment_count) = (select sum(gross_minor), sum(fee_minor), count(*) from settlement_lines)`,
  );
}

test('from application to payout, a refund lowers the next settlement by exactly that payment’s net', async () => {
  const { owner, businessId } = await createApprovedOwner(server);
  const { openAmountCode } = await listMerchantCodes(owner.client, businessId);
  const merchant = { owner, business: { id: businessId }, code: openAmountCode.code };
  const payment = await receivePayment(server, merchant, 1240);
  await closeWeekAt(server, '2027-01-11T00:00Z');
  const admin = await server.createAdmin();
  const [payout] = parseCsv(await exportPayoutsText(admin));
  expect(payout).toMatchObject({ Amount: '12.09', 'Account number': PAYOUT_DETAILS.accountNumber });
  await markSettlementPaid(admin.client, payout['Settlement ID'], BANK_REFERENCE);
  await receivePayment(server, merchant, 4000);
  const [beforeRefund] = await listMerchantSettlements(merchant);

  await refundReceivedPayment(merchant, payment);

  await closeWeekAt(server, '2027-01-18T00:00Z');
  expect(await listMerchantSettlements(merchant)).toMatchObject([
    { status: 'processing', netMinor: beforeRefund.netMinor - 1209 },
    { status: 'paid', netMinor: 1209, ...BANK_REFERENCE },
  ]);
});

test('a paid settlement is announced by notification and e-mail', async () => {
  const { owner, admin, settlement } = await createDuePayout();

  await markSettlementPaid(admin.client, settlement.id, BANK_REFERENCE);
  await server.runQueuedJobs();

  const { items } = await listNotifications(owner.client);
  expect(items).toMatchObject([{ type: 'settlementPaid', subjectId: settlement.id }]);
  expect(server.mailbox.listMessages(owner.email)[0].text).toContain('£12.09 for Olive Grill');
});

test('of two administrators who mark one payout paid, the second is told and nothing is applied twice', async () => {
  const { admin, settlement } = await createDuePayout();
  const secondAdmin = await server.createAdmin();

  const results = await Promise.allSettled(
    [admin, secondAdmin].map(({ client }) => markSettlementPaid(client, settlement.id, BANK_REFERENCE)),
  );

  expect(results.flatMap((result) => result.reason?.code ?? [])).toEqual(['already_decided']);
  expect(await listAuditActions()).toEqual(['settlement.markPaid']);
});

test('an open settlement cannot be marked paid', async () => {
  const merchant = await createPayee(server);
  await receivePayment(server, merchant, 1240);
  const [settlement] = await listMerchantSettlements(merchant);
  const admin = await server.createAdmin();

  await expect(markSettlementPaid(admin.client, settlement.id, BANK_REFERENCE)).rejects.toMatchObject({ status: 409 });
});

test('the owner is told of a failed payout and its reason', async () => {
  const { owner, business, admin, settlement } = await createDuePayout();

  await markSettlementFailed(admin.client, settlement.id, { reason: 'Account closed' });

  expect(await getSettlement(owner.client, settlement.id)).toMatchObject({ failureReason: 'Account closed' });
  expect((await listNotifications(owner.client)).items).toMatchObject([{ type: 'settlementFailed' }]);
  expect((await getDashboard(owner.client, business.id)).failedSettlementId).toBe(settlement.id);
});

test('a failed payout is due again only after a retry', async () => {
  const { admin, settlement } = await createDuePayout();
  await markSettlementFailed(admin.client, settlement.id, { reason: 'Account closed' });
  expect(await getPayoutSummary(admin.client)).toMatchObject({ dueCount: 0, failedMinor: 1209 });

  await retrySettlement(admin.client, settlement.id);

  expect(await getPayoutSummary(admin.client)).toMatchObject({ dueMinor: 1209, failedCount: 0 });
});

test('a suspended business’s payout is still due', async () => {
  const { business, admin, settlement } = await createDuePayout();

  await server.database('businesses').where({ id: business.id }).update({ status: 'suspended' });

  const due = await listAdminSettlements(admin.client, { status: 'processing', businessId: business.id });
  expect(due.items).toMatchObject([{ id: settlement.id }]);
});

test('a second export shows that the payout was exported before', async () => {
  const { admin } = await createDuePayout();

  const [first] = parseCsv(await exportPayoutsText(admin));
  const [second] = parseCsv(await exportPayoutsText(admin));

  expect(first['Previously exported at']).toBe('');
  expect(second['Previously exported at']).toBe('2027-01-11T00:00:00.000Z');
});

test('every export and view of payout details is audited', async () => {
  const { admin, settlement } = await createDuePayout();

  await exportPayoutsText(admin);
  const details = await revealSettlementPayoutDetails(admin.client, settlement.id);

  expect(details).toEqual(PAYOUT_DETAILS);
  expect(await listAuditActions()).toEqual(expect.arrayContaining(['payouts.export', 'settlement.viewPayoutDetails']));
});

test('a business named like a formula stays text in both exports', async () => {
  const { owner, admin, settlement } = await createDuePayout({ name: '=1+1' });

  const exports = [await exportPayoutsText(admin), await exportSettlement(owner.client, settlement.id)];

  expect(exports.map((text) => parseCsv(text)[0].Business)).toEqual(["'=1+1", "'=1+1"]);
});

test('the owner’s export lists payments and refunds in local time', async () => {
  const merchant = await createPayee(server, { lat: 1.35, lng: 103.82 });
  const payment = await receivePayment(server, merchant, 1240);
  server.clock.setTime('2027-01-05T17:30Z');
  await refundReceivedPayment(merchant, payment);
  const [settlement] = await listMerchantSettlements(merchant);

  const rows = parseCsv(await exportSettlement(merchant.owner.client, settlement.id));

  expect(rows).toMatchObject([
    { Date: '2027-01-05', Time: '20:00', Type: 'Payment', Gross: '12.40', Fee: '0.31', Net: '12.09' },
    { Date: '2027-01-06', Time: '01:30', Type: 'Refund', Gross: '-12.40', Fee: '-0.31', Net: '-12.09' },
  ]);
});

test('an export of more than one batch lists each line once, oldest first, also across equal times', async () => {
  const merchant = await createPayee(server);
  await receivePayment(server, merchant, 1240);
  await copyPayment(BATCH_SIZE + 10);
  server.clock.setTime('2027-01-06T12:00Z');
  await receivePayment(server, merchant, 500);
  const [settlement] = await listMerchantSettlements(merchant);

  const rows = parseCsv(await exportSettlement(merchant.owner.client, settlement.id));

  const expectedIds = await server.database('settlement_lines').orderBy(['created_at', 'id']).pluck('transaction_id');
  expect(rows).toHaveLength(BATCH_SIZE + 12);
  expect(rows.map((row) => row['Transaction ID'])).toEqual(expectedIds);
});

test.each([getSettlement, listSettlementLines, exportSettlement])(
  '%o answers 404 to another owner',
  async (request) => {
    const { settlement } = await createDuePayout();
    const { owner: otherOwner } = await createPayee(server);

    await expect(request(otherOwner.client, settlement.id)).rejects.toMatchObject({ status: 404 });
  },
);

test('payout details are stored encrypted', async () => {
  await createPayee(server);

  const [stored] = await server.database('payees').pluck('encrypted_payout_details');

  expect(stored + Buffer.from(stored, 'base64').toString()).not.toContain(PAYOUT_DETAILS.accountNumber);
});

test('the owner is sent only masked payout details', async () => {
  const { owner, business } = await createPayee(server);

  const response = await owner.client.send({ method: 'GET', path: `/owner/businesses/${business.id}/payout-terms` });

  expect((await response.json()).payoutAccount).toEqual({
    accountHolder: PAYOUT_DETAILS.accountHolder,
    maskedAccountNumber: '•••• 6819',
  });
});

test('the fee rate is 250 basis points until it is set', async () => {
  const { owner, business } = await createPayee(server);

  expect((await getPayoutTerms(owner.client, business.id)).feeBasisPoints).toBe(250);
});

test('fee rate changes are listed newest first with their administrator', async () => {
  const admin = await server.createAdmin();

  await setFeeRate(admin.client, { basisPoints: 300 });
  await setFeeRate(admin.client, { basisPoints: 175 });

  expect(await getFeeRate(admin.client)).toEqual({ basisPoints: 175 });
  expect((await listFeeRateChanges(admin.client)).items).toMatchObject([
    { basisPoints: 175, adminEmail: admin.email },
    { basisPoints: 300, adminEmail: admin.email },
  ]);
});

test.each([-1, 2.5, 5001])('a fee rate of %d basis points answers 400', async (basisPoints) => {
  const admin = await server.createAdmin();

  await expect(setFeeRate(admin.client, { basisPoints })).rejects.toMatchObject({ status: 400 });
});

import { listAdminSettlements, markSettlementFailed } from '@halal/contracts/admin-settlements';
import { getCurrentUser } from '@halal/contracts/auth';
import { listCauses } from '@halal/contracts/causes';
import { getTransaction } from '@halal/contracts/payments';
import { getPayoutTerms } from '@halal/contracts/settlements';
import { releasePayees } from '@halal/server/features/settlements/payees';
import { describe, expect, test } from 'vitest';
import { PAYOUT_DETAILS } from '../factories/applications.ts';
import { createActiveCause, createMerchant, payMerchant } from '../factories/payments.ts';
import { createPayoutDue } from '../factories/payouts.ts';
import { listMerchantSettlements, refundReceivedPayment } from '../factories/settlements.ts';
import {
  clickButton,
  fillField,
  getDialog,
  listNotificationTypes,
  openDialog,
  readDownload,
  readLatestMail,
  setUpConsole,
  submitDialog,
  waitForText,
} from './harness.ts';

const { server, openConsole } = await setUpConsole();

test('a payment found by its confirmation code is refunded to the member', async () => {
  const member = await server.createMember();
  const merchant = await createMerchant(server);
  const payment = await payMerchant(member, merchant, 1240);
  await payMerchant(await server.createMember(), merchant, 500);
  const page = await openConsole('transactions');

  await page.getByRole('searchbox').fill(payment.confirmationCode);
  await page.getByText('£5.00').waitFor({ state: 'detached' });
  await page.getByRole('link', { name: 'Olive Grill' }).click();
  await clickButton(page, 'Refund');
  await page.getByRole('dialog', { name: 'Refund £12.40?' }).waitFor();
  await submitDialog(page, 'Refund');

  expect((await getTransaction(member.client, payment.id)).status).toBe('refunded');
  expect((await getCurrentUser(member.client)).pointsBalance).toBe(0);
  expect(await listNotificationTypes(member)).toEqual(['paymentResult', 'paymentResult']);
});

test('checking a succeeded payment with the backend finds a chargeback whose callback was lost', async () => {
  const member = await server.createMember();
  const payment = await payMerchant(member, await createMerchant(server), 1240);
  server.paymentBackend.setBehavior({ callbacks: 'drop' });
  await server.paymentBackend.setChargeStatus(payment.id, 'refunded');
  const page = await openConsole(`transactions?open=${payment.id}`);

  await clickButton(page, 'Check with backend');
  await waitForText(page, 'Chargeback');

  expect((await getTransaction(member.client, payment.id)).status).toBe('refunded');
});

describe('causes', () => {
  test('a new cause takes donations toward its goal', async () => {
    const page = await openConsole('causes');

    await openDialog(page, 'New cause');
    await fillField(page, 'Title', 'Repair the roof');
    await fillField(page, 'Description', 'Before the winter.');
    await fillField(page, 'Goal (GBP)', '25000');
    await submitDialog(page, 'Create cause');

    expect((await listCauses(server.guestClient)).items).toMatchObject([
      { title: 'Repair the roof', goalMinor: 2_500_000 },
    ]);
  });

  test('the form of a new cause opens with the focus on its title', async () => {
    const page = await openConsole('causes');

    await clickButton(page, 'New cause');

    expect(await getDialog(page).locator('input:focus').getAttribute('name')).toBe('title');
  });

  test('members see an edited goal', async () => {
    await createActiveCause(server);
    const page = await openConsole('causes');

    await openDialog(page, 'Edit');
    await fillField(page, 'Goal (GBP)', '12000,50');
    await submitDialog(page, 'Save changes');

    expect((await listCauses(server.guestClient)).items).toMatchObject([{ goalMinor: 1_200_050 }]);
  });

  test('an activated cause shows in the app', async () => {
    const cause = await createActiveCause(server, { is_active: false });
    const page = await openConsole('causes');

    await clickButton(page, 'Activate');
    await submitDialog(page, 'Activate');

    expect((await listCauses(server.guestClient)).items).toMatchObject([{ id: cause.id }]);
  });

  test('a deactivated cause leaves the app', async () => {
    await createActiveCause(server);
    const page = await openConsole('causes');

    await clickButton(page, 'Deactivate');
    await submitDialog(page, 'Deactivate');

    expect((await listCauses(server.guestClient)).items).toEqual([]);
  });
});

describe('settlements', () => {
  test('marking a payout paid gives the owner the bank reference', async () => {
    const merchant = await createPayoutDue(server);
    const page = await openConsole('settlements');

    await openDialog(page, 'Mark paid');
    await fillField(page, 'Bank reference', 'FPS-20417');
    await submitDialog(page, 'Mark paid');

    expect(await listMerchantSettlements(merchant)).toMatchObject([{ status: 'paid', bankReference: 'FPS-20417' }]);
    expect(await listNotificationTypes(merchant.owner)).toEqual(['settlementPaid']);
    expect((await readLatestMail(server, merchant.owner)).text).toContain('FPS-20417');
  });

  test('marking a payout failed gives the owner the reason', async () => {
    const merchant = await createPayoutDue(server);
    const page = await openConsole('settlements');

    await openDialog(page, 'Mark failed');
    await fillField(page, 'Reason', 'The account is closed.');
    await submitDialog(page, 'Mark failed');

    expect(await listMerchantSettlements(merchant)).toMatchObject([
      { status: 'failed', failureReason: 'The account is closed.' },
    ]);
    expect(await listNotificationTypes(merchant.owner)).toEqual(['settlementFailed']);
  });

  test('a retried payout is due again', async () => {
    const merchant = await createPayoutDue(server);
    await markSettlementFailed((await server.createAdmin()).client, merchant.settlement.id, { reason: 'Bounced.' });
    const page = await openConsole(`settlements/${merchant.settlement.id}`);

    await clickButton(page, 'Retry payout');
    await submitDialog(page, 'Retry payout');

    expect(await listMerchantSettlements(merchant)).toMatchObject([{ status: 'processing' }]);
  });

  test("a departed owner's debt can be written off", async () => {
    const merchant = await createPayoutDue(server);
    await refundReceivedPayment(merchant, merchant.payment);
    await server.database.transaction((transaction) => releasePayees(transaction, merchant.owner.id));
    const page = await openConsole('settlements?status=negative');

    await clickButton(page, 'Write off');
    await submitDialog(page, 'Write off');

    const { items } = await listAdminSettlements((await server.createAdmin()).client, { status: 'writtenOff' });
    expect(items).toMatchObject([{ netMinor: -1209 }]);
  });

  test('the export holds the bank details, and the name =1+1 as text', async () => {
    await createPayoutDue(server, { name: '=1+1' });
    const page = await openConsole('settlements');

    await clickButton(page, 'Export payouts due');
    const csv = await readDownload(page, () => clickButton(page, 'Download CSV'));

    expect(csv).toContain(PAYOUT_DETAILS.accountNumber);
    expect(csv).toContain("'=1+1");
  });

  test('the export starts with a byte order mark', async () => {
    await createPayoutDue(server);
    const page = await openConsole('settlements');

    await clickButton(page, 'Export payouts due');
    const csv = await readDownload(page, () => clickButton(page, 'Download CSV'));

    expect(csv).toMatch(/^\uFEFFSettlement ID/);
  });

  test('a new fee applies to owners and enters the history', async () => {
    const { owner, business } = await createMerchant(server);
    const page = await openConsole('fee');

    await openDialog(page, 'Change fee');
    await fillField(page, 'New fee (%)', '1.15');
    await submitDialog(page, 'Change fee');

    await waitForText(page.getByRole('table'), '1.15%');
    expect((await getPayoutTerms(owner.client, business.id)).feeBasisPoints).toBe(115);
  });
});

import { getPaymentSettings } from '@halal/contracts/amounts';
import {
  createFixedCode,
  listMerchantCodes,
  MAX_FIXED_CODE_COUNT,
  resolveMerchantCode,
  revokeMerchantCode,
  setAcceptsPayments,
} from '@halal/contracts/merchant-codes';
import { formatMerchantCode } from '@halal/domain/merchant-codes';
import { beforeEach, expect, test } from 'vitest';
import { createBusiness } from '../../../../../test/factories/businesses.ts';
import { createMerchant, payMerchant } from '../../../../../test/factories/payments.ts';
import { setUpTestServer } from '../../../../../test/harness/vitest-server.ts';
import { ensureMerchantCode } from './codes.ts';

const server = await setUpTestServer({ environment: { MIN_AMOUNT_MINOR: '100' } });
let member;
let merchant;

beforeEach(async () => {
  member = await server.createMember();
  merchant = await createMerchant(server);
});

function createLunchCode(fixedAmountMinor = 850) {
  return createFixedCode(merchant.owner.client, merchant.business.id, { fixedAmountMinor, label: 'Lunch set' });
}

test('the payment settings are public and follow MIN_AMOUNT_MINOR', async () => {
  expect(await getPaymentSettings(server.guestClient)).toEqual({
    currency: 'GBP',
    minAmountMinor: 100,
    maxAmountMinor: 500_000,
  });
});

test('a code typed in lower case with a hyphen resolves to its business', async () => {
  expect(await resolveMerchantCode(member.client, formatMerchantCode(merchant.code).toLowerCase())).toMatchObject({
    code: merchant.code,
    business: { name: 'Olive Grill', address: '12 Sample Road, London E1' },
    fixedAmountMinor: null,
    earnsPoints: true,
  });
});

test('an owner is told that their own code earns no points', async () => {
  expect((await resolveMerchantCode(merchant.owner.client, merchant.code)).earnsPoints).toBe(false);
});

test('an unknown code answers 404', async () => {
  await expect(resolveMerchantCode(member.client, 'ZZZZZZZZ')).rejects.toMatchObject({
    status: 404,
    code: 'merchant_code_not_found',
  });
});

test('the 61st lookup in a minute answers 429', async () => {
  await Promise.all(Array.from({ length: 60 }, () => resolveMerchantCode(member.client, merchant.code)));

  await expect(resolveMerchantCode(member.client, merchant.code)).rejects.toMatchObject({ status: 429 });
});

test('a fixed-amount code resolves with its amount and label', async () => {
  const { code } = await createLunchCode();

  expect(await resolveMerchantCode(member.client, code)).toMatchObject({ fixedAmountMinor: 850, label: 'Lunch set' });
});

test('a fixed-amount code accepts only its amount', async () => {
  const lunchCode = await createLunchCode();

  await expect(payMerchant(member, lunchCode, 849)).rejects.toMatchObject({ code: 'fixed_amount_mismatch' });
  await expect(payMerchant(member, lunchCode, 850)).resolves.toMatchObject({ status: 'succeeded' });
});

test('a fixed amount outside the limits is refused', async () => {
  await expect(createLunchCode(99)).rejects.toMatchObject({ status: 400, code: 'amount_out_of_range' });
});

test('concurrent requests cannot exceed the number of fixed-amount codes', async () => {
  const results = await Promise.allSettled(Array.from({ length: MAX_FIXED_CODE_COUNT + 2 }, () => createLunchCode()));

  expect(results.flatMap((result) => result.reason?.code ?? [])).toEqual(['too_many_codes', 'too_many_codes']);
});

test('a revoked code cannot be paid and leaves the list', async () => {
  const lunchCode = await createLunchCode();

  await revokeMerchantCode(merchant.owner.client, merchant.business.id, lunchCode.code);

  await expect(payMerchant(member, lunchCode, 850)).rejects.toMatchObject({ code: 'merchant_code_not_found' });
  expect((await listMerchantCodes(merchant.owner.client, merchant.business.id)).fixedAmountCodes).toEqual([]);
});

test('revoking the open-amount code replaces it', async () => {
  await revokeMerchantCode(merchant.owner.client, merchant.business.id, merchant.code);

  expect(await server.database('merchant_codes').where({ revoked_at: null })).toMatchObject([
    { code: expect.not.stringMatching(merchant.code), fixed_amount_minor: null },
  ]);
});

test("an owner cannot revoke another business's code", async () => {
  const { owner, business } = await createMerchant(server);

  await expect(revokeMerchantCode(owner.client, business.id, merchant.code)).rejects.toMatchObject({ status: 404 });
});

test('a paused business cannot be paid until it resumes', async () => {
  await setAcceptsPayments(merchant.owner.client, merchant.business.id, false);
  await expect(resolveMerchantCode(member.client, merchant.code)).rejects.toMatchObject({
    code: 'merchant_not_accepting',
  });

  await setAcceptsPayments(merchant.owner.client, merchant.business.id, true);

  await expect(payMerchant(member, merchant)).resolves.toMatchObject({ status: 'succeeded' });
});

test('concurrent calls of ensureMerchantCode agree on one code', async () => {
  const business = await createBusiness(server);

  const rows = await Promise.all(
    [1, 2, 3, 4].map(() => ensureMerchantCode(server.context, server.database, business.id)),
  );

  expect(new Set(rows.map((row) => row.code)).size).toBe(1);
});

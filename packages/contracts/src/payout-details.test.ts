import { expect, test } from 'vitest';
import { payoutDetailsSchema } from './payout-details.ts';

function listInvalidFields(details) {
  const result = payoutDetailsSchema.safeParse({ accountHolder: 'Olive Grill Ltd', ...details });
  return result.error?.issues.map((issue) => issue.path[0]) ?? [];
}

test('separators and case are normalized', () => {
  const details = { accountHolder: ' Olive Grill Ltd ', accountNumber: '0123 4567', bankCode: 'west-gb.2l' };

  expect(payoutDetailsSchema.parse(details)).toEqual({
    accountHolder: 'Olive Grill Ltd',
    accountNumber: '01234567',
    bankCode: 'WESTGB2L',
  });
});

test('an IBAN needs no bankCode', () => {
  expect(listInvalidFields({ accountNumber: 'gb82 west 1234 5698 7654 32', bankCode: '' })).toEqual([]);
});

test('a domestic account number needs a bankCode', () => {
  expect(listInvalidFields({ accountNumber: '12345678', bankCode: '' })).toEqual(['bankCode']);
});

test('an IBAN with two transposed digits is rejected', () => {
  expect(listInvalidFields({ accountNumber: 'GB82WEST12345698765423', bankCode: '' })).toEqual(['accountNumber']);
});

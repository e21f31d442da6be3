import { expect, test } from 'vitest';
import { buildQrPayload, formatMerchantCode, parseMerchantCode } from './merchant-codes.ts';

test.each(['AB10CD23', 'ab10-cd23', ' ab10 cd23 ', 'AB10–CD23', 'ablo-cd23', 'ABIO-CD23'])(
  'typed text %j is the code AB10CD23',
  (text) => {
    expect(parseMerchantCode(text)).toBe('AB10CD23');
  },
);

test.each([buildQrPayload, formatMerchantCode])('parseMerchantCode inverts %o', (encodeCode) => {
  expect(parseMerchantCode(encodeCode('AB10CD23'))).toBe('AB10CD23');
});

test.each(['', 'AB10CD2', 'AB10CD234', 'https://example.com/pay/AB10CD23', 'WIFI:S:cafe;;', buildQrPayload('')])(
  '%j is not a merchant code',
  (text) => {
    expect(parseMerchantCode(text)).toBeNull();
  },
);

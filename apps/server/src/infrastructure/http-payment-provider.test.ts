import { randomUUID } from 'node:crypto';
import { systemClock } from '@halal/domain/time';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { PAYMENT_BACKEND_CREDENTIALS } from '../../../../dev/payment-backend/credentials.ts';
import { startPaymentBackend } from '../../../../dev/payment-backend/server.ts';
import { createHttpPaymentProvider } from './http-payment-provider.ts';

const backend = await startPaymentBackend({ port: 0, clock: systemClock, getCallbackUrl: () => '' });
const config = { ...PAYMENT_BACKEND_CREDENTIALS, PAYMENT_BACKEND_URL: backend.url, PAYMENT_BACKEND_TIMEOUT_MS: 30_000 };
const provider = createHttpPaymentProvider(config);

beforeEach(() => backend.setBehavior({ callbacks: 'drop' }));
afterAll(() => backend.close());

function sendCharge(paymentProvider = provider, expiresAt = new Date(Date.now() + 60_000)) {
  return paymentProvider.charge(1240, 'GBP', randomUUID(), expiresAt);
}

/** The fake also asks for its behavior before a callback, so the first response must not process the request. */
function setResponseSequence(responseModes) {
  backend.setBehavior(() => ({ callbacks: 'drop', responses: responseModes.shift() ?? 'normal' }));
}

test('a request with an unknown outcome is sent once more', async () => {
  setResponseSequence(['gatewayError', 'normal']);

  expect((await sendCharge()).status).toBe('succeeded');
});

test('the outcome stays unknown when only the retry is rejected', async () => {
  setResponseSequence(['gatewayError', 'unavailable']);

  await expect(sendCharge()).rejects.toMatchObject({ outcome: 'unknown' });
});

test('a charge with a wrong API key is not processed', async () => {
  const misconfiguredProvider = createHttpPaymentProvider({ ...config, PAYMENT_BACKEND_API_KEY: 'wrong' });

  await expect(sendCharge(misconfiguredProvider)).rejects.toMatchObject({ outcome: 'notProcessed' });
});

test('a charge that arrives after expiresAt expires', async () => {
  expect((await sendCharge(provider, new Date(Date.now() - 1))).status).toBe('expired');
});

test('getChargeStatus resolves with null for an unknown reference', async () => {
  expect(await provider.getChargeStatus(randomUUID())).toBeNull();
});

test('a 404 from a wrong PAYMENT_BACKEND_URL does not count as an unknown reference', async () => {
  const misconfiguredProvider = createHttpPaymentProvider({ ...config, PAYMENT_BACKEND_URL: `${backend.url}/v9` });

  await expect(misconfiguredProvider.getChargeStatus(randomUUID())).rejects.toMatchObject({ outcome: 'unknown' });
});

test('getChargeStatus reports a refund', async () => {
  const { reference, processorRef } = await sendCharge();

  await provider.refund(processorRef);

  expect((await provider.getChargeStatus(reference)).status).toBe('refunded');
});

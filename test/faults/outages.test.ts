import { tmpdir } from 'node:os';
import { requestSignInCode } from '@halal/contracts/auth';
import { createApiClient } from '@halal/contracts/client';
import { createPayment, getTransaction } from '@halal/contracts/payments';
import { SECOND_MS } from '@halal/domain/time';
import { createHttpPaymentProvider } from '@halal/server/infrastructure/http-payment-provider';
import { createSmtpMailer, enqueueUserMail } from '@halal/server/infrastructure/mailer';
import { afterAll, beforeEach, describe, expect, test, vi } from 'vitest';
import { startLocalStack } from '../../dev/local-stack.ts';
import { startDatabaseProxy, startTcpProxy } from '../../dev/tcp-proxy.ts';
import { createMerchant, payMerchant } from '../factories/payments.ts';
import { getPointsBalance, setUpPaymentsServer } from '../harness/payments-server.ts';

const server = await setUpPaymentsServer();

// A second instance on the same database, which reaches it, its payment backend and its SMTP server through proxies.
const databaseProxy = await startDatabaseProxy(server.databaseUrl);
const instance = await startLocalStack({
  environment: { DATABASE_URL: databaseProxy.url, UPLOAD_DIRECTORY: tmpdir(), LOG_LEVEL: 'silent' },
  port: 0,
  overrides: { clock: server.clock },
});
const backendProxy = await startTcpProxy(instance.paymentBackend.url);
const provider = createHttpPaymentProvider({ ...instance.context.config, PAYMENT_BACKEND_URL: backendProxy.url });
instance.context.paymentProvider = provider;
const smtpProxy = await startTcpProxy(instance.mailbox.smtpUrl);
instance.context.mailer = createSmtpMailer(smtpProxy.url, instance.context.config.MAIL_FROM);

let member;
let merchant;

beforeEach(async () => {
  const { id, email, token } = await server.createMember();
  member = { id, email, client: createApiClient({ baseUrl: instance.apiUrl, token }) };
  merchant = await createMerchant(server);
});

afterAll(async () => {
  await backendProxy.stop();
  await smtpProxy.stop();
  await instance.close();
  await databaseProxy.stop();
});

function payWithKey() {
  return createPayment(member.client, { qrCode: merchant.code, amountMinor: 1240 }, 'key');
}

/** Returns the result or the error of `action`, run while `proxy` refuses connections. */
async function runDuringOutage(proxy, action) {
  await proxy.stop();
  const result = await action().catch((error) => error);
  await proxy.start();
  return result;
}

describe('SMTP server down', () => {
  const requestCode = () => requestSignInCode(member.client, { email: member.email });

  test('a request for a code answers 503', async () => {
    expect(await runDuringOutage(smtpProxy, requestCode)).toMatchObject({ status: 503, code: 'mail_unavailable' });
  });

  test('a code arrives once it is back, however often the user retried meanwhile', async () => {
    for (let attemptCount = 0; attemptCount < 6; attemptCount++) await runDuringOutage(smtpProxy, requestCode);

    await requestCode();

    expect(instance.mailbox.listMessages(member.email)).toHaveLength(1);
  });

  test('queued mail is delivered once after it is back', async () => {
    const { context } = instance;
    const mail = { userId: member.id, subject: 'Your payout was sent', text: 'It is on its way.' };
    await context.database.transaction((transaction) => enqueueUserMail(context, transaction, mail));
    await runDuringOutage(smtpProxy, () => context.jobQueue.runQueuedJobs(context));

    // Skips the retry delay.
    await server
      .database('pgboss.job')
      .where({ state: 'retry' })
      .update({ start_after: new Date(0) });
    await context.jobQueue.runQueuedJobs(context);

    expect(instance.mailbox.listMessages(member.email)).toMatchObject([{ subject: mail.subject }]);
  });
});

describe('payment backend down', () => {
  test('a payment answers 503', async () => {
    expect(await runDuringOutage(backendProxy, payWithKey)).toMatchObject({
      status: 503,
      code: 'payment_backend_unavailable',
    });
  });

  test('a retry with the same key reports that nothing was charged', async () => {
    await runDuringOutage(backendProxy, payWithKey);

    expect(await payWithKey()).toMatchObject({ status: 'failed', failureReason: 'unavailable' });
  });

  test('a new payment succeeds once it is back, without a restart', async () => {
    await runDuringOutage(backendProxy, payWithKey);

    expect((await payMerchant(member, merchant)).status).toBe('succeeded');
  });
});

describe('database connections refused', () => {
  test.each(['/health', '/causes', '/transactions'])('GET %s answers 503', async (path) => {
    const error = await runDuringOutage(databaseProxy, () => member.client.send({ method: 'GET', path }));

    expect(error).toMatchObject({ status: 503, code: 'database_unavailable' });
  });

  test('the liveness check still answers 200', async () => {
    const response = await runDuringOutage(databaseProxy, () => fetch(`${instance.apiUrl}/health/live`));

    expect(response.status).toBe(200);
  });

  test('a payment answers 503, and its retry succeeds without a restart', async () => {
    expect(await runDuringOutage(databaseProxy, payWithKey)).toMatchObject({ status: 503 });

    expect((await payWithKey()).status).toBe('succeeded');
  });

  test('a charge whose result could not be stored is credited once afterwards', async () => {
    const sendCharge = provider.charge;
    vi.spyOn(provider, 'charge').mockImplementationOnce(async (...parameters) => {
      await databaseProxy.stop();
      return sendCharge(...parameters);
    });
    await expect(payWithKey()).rejects.toMatchObject({ status: 503, code: 'database_unavailable' });

    await databaseProxy.start();
    await instance.paymentBackend.runBackgroundTasks();

    expect((await payWithKey()).status).toBe('succeeded');
    expect(await getPointsBalance(member)).toBe(12);
  });

  test('a callback that was refused during the outage takes effect on redelivery', async () => {
    const payment = await payMerchant(member, merchant, 1231);
    await runDuringOutage(databaseProxy, () => {
      server.clock.advanceTime(45 * SECOND_MS);
      return instance.paymentBackend.runBackgroundTasks();
    });

    await instance.paymentBackend.runBackgroundTasks();

    expect((await getTransaction(member.client, payment.id)).status).toBe('succeeded');
  });
});

import { systemClock } from '@halal/domain/time';
import { closeContext, createContext } from '@halal/server/create-context';
import { loadConfig, type Environment } from '@halal/server/infrastructure/config';
import type { Context } from '@halal/server/infrastructure/context';
import { startHttpListener, type HttpListener } from '@halal/server/infrastructure/http-listener';
import type { MailMessage } from '@halal/server/infrastructure/mailer';
import { createServer } from '@halal/server/server';
import { startMailbox, type Mailbox } from './mailbox.ts';
import { PAYMENT_BACKEND_CREDENTIALS } from './payment-backend/credentials.ts';
import { restoreCharge } from './payment-backend/restore-charge.ts';
import { startPaymentBackend, type FakePaymentBackend } from './payment-backend/server.ts';

export const LOCAL_SETTINGS: Environment = {
  SECRET_KEY: 'local-secret-key-for-development-and-tests',
  MAIL_FROM: 'Halal Directory <hello@example.com>',
  CURRENCY: 'GBP',
  ...PAYMENT_BACKEND_CREDENTIALS,
};

export interface LocalStackOptions {
  /** Must hold `DATABASE_URL` and `UPLOAD_DIRECTORY`, and may override any other setting. */
  environment: Environment;
  /** The API's port; the fakes take the following ones. With 0, each takes a free port. */
  port: number;
  /** The address at which a phone reaches this machine. Without it, everything listens on loopback only. */
  lanAddress?: string;
  overrides?: Partial<Pick<Context, 'clock' | 'logger' | 'geocoder' | 'fileStorage'>>;
  /** Runs before the API accepts requests. */
  prepare?: (context: Context) => Promise<void>;
  onMail?: (message: MailMessage) => void;
}

export interface LocalStack {
  apiUrl: string;
  context: Context;
  mailbox: Mailbox;
  paymentBackend: FakePaymentBackend;
  close: () => Promise<void>;
}

/** Starts the API with its production adapters, connected to local fakes. Development and tests share it. */
export async function startLocalStack({
  environment,
  port,
  lanAddress,
  overrides,
  prepare,
  onMail,
}: LocalStackOptions): Promise<LocalStack> {
  const mailbox = await startMailbox(port === 0 ? 0 : port + 1, onMail);
  const paymentBackend = await startPaymentBackend({
    port: port === 0 ? 0 : port + 2,
    lanAddress,
    clock: overrides?.clock ?? systemClock,
    getCallbackUrl: () => `http://127.0.0.1:${listener.port}/callbacks/payments`,
    restoreCharge: (reference) => restoreCharge(context.database, reference),
  });
  const fakeUrls = { SMTP_URL: mailbox.smtpUrl, PAYMENT_BACKEND_URL: paymentBackend.url };
  const config = loadConfig({ ...LOCAL_SETTINGS, ...environment, ...fakeUrls });
  const context: Context = { ...(await createContext(config, overrides?.logger)), ...overrides };
  await prepare?.(context);
  const listener: HttpListener = await startHttpListener(
    createServer(context),
    port,
    lanAddress ? undefined : '127.0.0.1',
  );

  return {
    apiUrl: `http://${lanAddress ?? '127.0.0.1'}:${listener.port}`,
    context,
    mailbox,
    paymentBackend,
    async close() {
      await listener.close();
      await paymentBackend.close();
      await closeContext(context);
      await mailbox.close();
    },
  };
}

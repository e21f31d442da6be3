import { networkInterfaces } from 'node:os';
import { fileURLToPath } from 'node:url';
import { loadDatabaseUrl } from '@halal/server/infrastructure/config';
import { createDatabaseIfMissing } from './databases.ts';
import { DEMO_EMAILS } from './demo/accounts.ts';
import { seedDemoData } from './demo/seed.ts';
import { startLocalStack, type LocalStack } from './local-stack.ts';

const UPLOAD_DIRECTORY = fileURLToPath(new URL('../.data', import.meta.url));

export const API_PORT = Number(process.env.PORT ?? 3000);

function getLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  return addresses.find((entry) => entry?.family === 'IPv4' && !entry.internal)?.address ?? '127.0.0.1';
}

/** Starts the API, its fakes and its workers on a database with demo data, and prints how to reach them. */
export async function startDevelopmentServer(): Promise<LocalStack> {
  await createDatabaseIfMissing(loadDatabaseUrl(process.env));
  const stack = await startLocalStack({
    environment: { UPLOAD_DIRECTORY, LOG_LEVEL: 'warn', ...process.env },
    port: API_PORT,
    lanAddress: getLanAddress(),
    prepare: seedDemoData,
    onMail: ({ to, subject }) => console.log(`Mail to ${to}: ${subject}`),
  });
  stack.paymentBackend.startBackgroundTimer();
  await stack.context.jobQueue.startWorkers(stack.context);

  console.log(`API:            ${stack.apiUrl}`);
  console.log(`Mailbox:        ${stack.mailbox.httpUrl}/messages`);
  console.log(`Demo accounts:  ${Object.values(DEMO_EMAILS).join(', ')} (sign-in codes are printed here)`);
  return stack;
}

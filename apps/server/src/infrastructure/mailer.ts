import { createTransport } from 'nodemailer';
import { z } from 'zod';
import type { Context } from './context.ts';
import type { DatabaseTransaction } from './database.ts';
import type { JobDefinition } from './job-queue.ts';

const SMTP_TIMEOUT_MS = 10_000;

/** Messages are plain text, so users' text needs no escaping. */
export interface MailMessage {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  sendMail: (message: MailMessage) => Promise<void>;
}

export function createSmtpMailer(smtpUrl: string, from: string): Mailer {
  const transport = createTransport({
    url: smtpUrl,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async sendMail(message) {
      await transport.sendMail({ from, ...message });
    },
  };
}

const userMailSchema = z.object({ userId: z.string(), subject: z.string(), text: z.string() });
export type UserMail = z.infer<typeof userMailSchema>;

/** The job holds `userId` instead of the address, so a deleted account leaves no address in the queue. */
export const sendUserMailJob: JobDefinition = {
  name: 'send-user-mail',
  retryLimit: 12,
  async run(context, data) {
    const { userId, subject, text } = userMailSchema.parse(data);
    const user = await context.database('users').where({ id: userId }).first<{ email: string } | undefined>('email');
    if (user) await context.mailer.sendMail({ to: user.email, subject, text });
  },
};

/** Sends `mail` after `transaction` commits, and retries while the SMTP server is down. */
export async function enqueueUserMail(
  context: Context,
  transaction: DatabaseTransaction,
  mail: UserMail,
): Promise<void> {
  await context.jobQueue.enqueueJob(sendUserMailJob, mail, transaction);
}

import { once } from 'node:events';
import { startHttpListener } from '@halal/server/infrastructure/http-listener';
import type { MailMessage } from '@halal/server/infrastructure/mailer';
import express from 'express';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { z } from 'zod';

const LOOPBACK_HOST = '127.0.0.1';

export interface Mailbox {
  smtpUrl: string;
  httpUrl: string;
  /** Newest first. */
  listMessages: (to: string) => MailMessage[];
  close: () => Promise<void>;
}

/** Starts an SMTP server that keeps messages in memory, and serves them at `GET /messages?to=` on `httpPort`. */
export async function startMailbox(httpPort: number, onMessage?: (message: MailMessage) => void): Promise<Mailbox> {
  const messages: MailMessage[] = [];
  const listMessages = (to: string): MailMessage[] =>
    messages.filter((message) => message.to === to.trim().toLowerCase());

  const smtpServer = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onData(stream, session, callback) {
      simpleParser(stream, (error, mail) => {
        if (error || !mail) return callback(error);
        for (const { address } of session.envelope.rcptTo) {
          const message = { to: address.toLowerCase(), subject: mail.subject ?? '', text: mail.text ?? '' };
          messages.unshift(message);
          onMessage?.(message);
        }
        return callback();
      });
    },
  });
  const smtpListener = smtpServer.listen(0, LOOPBACK_HOST);
  await once(smtpListener, 'listening');
  const { port: smtpPort } = z.object({ port: z.number() }).parse(smtpListener.address());

  const app = express().get('/messages', (request, response) => {
    const { to } = request.query;
    response.json(typeof to === 'string' ? listMessages(to) : messages);
  });
  const httpListener = await startHttpListener(app, httpPort, LOOPBACK_HOST);

  return {
    smtpUrl: `smtp://${LOOPBACK_HOST}:${smtpPort}`,
    httpUrl: `http://${LOOPBACK_HOST}:${httpListener.port}`,
    listMessages,
    async close() {
      await httpListener.close();
      await new Promise<void>((resolve) => smtpServer.close(resolve));
    },
  };
}

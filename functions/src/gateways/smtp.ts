import { createTransport } from 'nodemailer';
import * as z from 'zod';
import { AddressRefused, type MailGateway } from './mail';

const TIMEOUT_MS = 10_000;

const permanentRefusal = z.object({
  command: z.literal('RCPT TO'),
  responseCode: z.number().min(550).max(553),
});

/** `url` is `smtps://user:password@host`. */
export function smtpGateway({ url, from }: { url: string; from: string }): MailGateway & { close(): void } {
  const transport = createTransport({
    url,
    pool: true,
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  });
  return {
    async send(to, subject, text) {
      try {
        await transport.sendMail({ from, to: { name: '', address: to }, subject, text });
      } catch (error) {
        throw permanentRefusal.safeParse(error).success
          ? new AddressRefused('The mail server refused an address')
          : error;
      }
    },
    close: () => transport.close(),
  };
}

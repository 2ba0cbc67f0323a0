import nodemailer from 'nodemailer';
import { z } from 'zod';
import { isLoopback, type Settings } from '../settings';
import type { Mail } from './letter';

const smtpErrorSchema = z
  .object({
    code: z.string(),
    command: z.string(),
    response: z.string(),
    responseCode: z.number(),
  })
  .partial()
  .catch({});

const ONE_ADDRESS = /^[^\s@,;<>]+@[^\s@,;<>]+$/;

/** 5.7.x is about our own login or relay rights, which an administrator can fix. */
const NO_SUCH_MAILBOX = /^(501|55[013])(?![ -]5\.7\.|.*(relay|authenticat))/i;

/** Sending rejects when a later try may succeed. */
export function createSender(settings: Settings) {
  const transport = nodemailer.createTransport({
    url: settings.SMTP_URL,
    requireTLS: !isLoopback(settings.SMTP_URL),
    ignoreTLS: isLoopback(settings.SMTP_URL),
    connectionTimeout: 10_000,
    greetingTimeout: 10_000,
    socketTimeout: 30_000,
  });

  return async ({
    to,
    subject,
    paragraphs,
    attachment,
  }: Mail): Promise<'sent' | 'undeliverable'> => {
    const address = to.address.trim();
    if (!ONE_ADDRESS.test(address)) {
      return 'undeliverable';
    }
    try {
      await transport.sendMail({
        from: settings.MAIL_FROM,
        to: { name: to.name, address },
        subject,
        text: [
          `Hello ${to.name.trim()},`,
          ...paragraphs,
          `${settings.COMPANY_NAME}\n${settings.COMPANY_PHONE}`,
        ].join('\n\n'),
        attachments: attachment && [attachment],
      });
      return 'sent';
    } catch (error) {
      const {
        code,
        command,
        response = '',
        responseCode,
      } = smtpErrorSchema.parse(error);
      if (command === 'RCPT TO' && NO_SUCH_MAILBOX.test(response)) {
        return 'undeliverable';
      }
      // The mail server's own words can quote the address, and this error is logged.
      throw new Error(`SMTP failed: ${code} ${responseCode ?? ''}`);
    }
  };
}

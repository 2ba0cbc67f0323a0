import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser, type Attachment } from 'mailparser';
import { SMTPServer, type SMTPServerOptions } from 'smtp-server';

export interface ReceivedMail {
  to: string[];
  subject: string;
  text: string;
  attachments: Attachment[];
}

/** A real SMTP server on loopback that keeps what it is sent and passes nothing on. */
export async function startInbox(options: SMTPServerOptions = {}) {
  const mail: ReceivedMail[] = [];
  let smtp: SMTPServer;
  let port = 0;

  async function start() {
    smtp = new SMTPServer({
      authOptional: true,
      disabledCommands: ['STARTTLS'],
      disableReverseLookup: true,
      closeTimeout: 100,
      onData(stream, { envelope }, done) {
        const to = envelope.rcptTo.map(({ address }) => address.toLowerCase());
        simpleParser(stream).then(
          ({ subject = '', text = '', attachments }) => {
            mail.push({ to, subject, text, attachments });
            done();
          },
          done,
        );
      },
      ...options,
    });
    // A sender that hangs up is no reason for the inbox to stop.
    smtp.on('error', () => {});
    await once(smtp.listen(port, '127.0.0.1'), 'listening');
    port = (smtp.server.address() as AddressInfo).port;
  }

  await start();
  return {
    url: `smtp://127.0.0.1:${port}`,
    mail,
    start,
    stop: () => new Promise<void>(resolve => smtp.close(resolve)),
  };
}

export type Inbox = Awaited<ReturnType<typeof startInbox>>;

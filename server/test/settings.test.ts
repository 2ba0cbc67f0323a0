import { expect, onTestFinished, test } from 'vitest';
import { sampleCompany } from '../../dev/company';
import { startInbox } from '../../dev/inbox';
import { createSender } from '../src/mail/smtp';
import { readSettings } from '../src/settings';

const good = {
  ...sampleCompany,
  DATABASE_URL: 'postgres://db.example/fluebook',
  MEDIA_DIR: 'media',
  PUBLIC_URL: 'https://fluebook.example',
  TRUST_PROXY: '192.0.2.7,192.0.2.16/28',
  SMTP_URL: 'smtp://mail.example:587',
};

test('settings as people type them are the same as clean ones', () => {
  const typed = {
    PUBLIC_URL: ' HTTPS://Fluebook.Example/\r',
    TRUST_PROXY: '192.0.2.7;  192.0.2.16/28',
    SERIAL_PREFIX: 'aw ',
    ROUTER_URL: '',
    PORT: ' 8080',
  };
  expect(readSettings({ ...good, ...typed })).toEqual(readSettings(good));
});

test.each([
  [{ PUBLIC_URL: 'http://fluebook.example' }, /PUBLIC_URL must be https/],
  [{ PUBLIC_URL: 'fluebook.example' }, /PUBLIC_URL must be an address/],
  [{ TRUST_PROXY: '' }, /TLS_CERT_FILE.*or TRUST_PROXY/],
  [{ TRUST_PROXY: 'true' }, /TRUST_PROXY must list/],
  [{ TRUST_PROXY: '0.0.0.0/0' }, /TRUST_PROXY must list/],
  [{ TLS_CERT_FILE: 'package.json' }, /together/],
  [{ TLS_CERT_FILE: 'package.json', TLS_KEY_FILE: 'package.json' }, /PEM/],
  [{ TLS_KEY_FILE: 'absent.pem' }, /TLS_KEY_FILE names a file/],
  [{ SMTP_URL: 'smtp://mail.example?ignoreTLS=true' }, /SMTP_URL/],
  [{ PORT: 'eighty' }, /PORT/],
  [{ SERIAL_PREFIX: 'A/W' }, /SERIAL_PREFIX/],
  [{ MAP_TILE_URL: 'https://tiles.example' }, /MAP_TILE_URL/],
  [{ ACCESS_TOKEN_SECONDS: '15m' }, /ACCESS_TOKEN_SECONDS/],
])('%o is refused by name', (change, message) => {
  expect(() => readSettings({ ...good, ...change })).toThrow(message);
});

test('mail is not sent in clear to a server that is not named as loopback', async () => {
  const inbox = await startInbox();
  onTestFinished(inbox.stop);
  // This address reaches the test's own inbox, but is not a loopback one.
  const send = createSender(
    readSettings({
      ...good,
      SMTP_URL: inbox.url.replace('127.0.0.1', '0.0.0.0'),
    }),
  );
  await expect(
    send({
      to: { name: 'A', address: 'a@example.com' },
      subject: 'Hello',
      paragraphs: [],
    }),
  ).rejects.toThrow('ETLS');
  expect(inbox.mail).toEqual([]);
});

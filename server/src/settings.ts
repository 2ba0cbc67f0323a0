import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { createSecureContext } from 'node:tls';
import ipaddr from 'ipaddr.js';
import { z } from 'zod';
import { SetupError } from './setupError';

const DAY_SECONDS = 86_400;

export function isLoopback(url: string): boolean {
  const host = new URL(url).hostname.toLowerCase().replace(/^\[|\]$/g, '');
  return (
    host === 'localhost' ||
    (ipaddr.isValid(host) && ipaddr.process(host).range() === 'loopback')
  );
}

const text = z.string('is not set');

const address = (protocol: RegExp, example: string) =>
  text.pipe(z.url({ protocol, error: `must be an address like ${example}` }));

const baseAddress = (example: string) =>
  address(/^https?$/, example)
    .refine(url => !/[?#]/.test(url), 'must have no ? or # part')
    .transform(url => new URL(url).href.replace(/\/+$/, ''));

const wholeNumber = (least: number, most: number) => {
  const error = `must be a whole number from ${least} to ${most}`;
  return z.coerce.number(error).int(error).min(least, error).max(most, error);
};

const seconds = wholeNumber(1, 365 * DAY_SECONDS);

const fileContent = text.transform((path, context) => {
  try {
    return readFileSync(path);
  } catch {
    context.addIssue(`names a file that can't be read: ${path}`);
    return z.NEVER;
  }
});

const isProxyAddress = (proxy: string) =>
  z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]).safeParse(proxy)
    .success && !proxy.endsWith('/0');

const databaseSchema = z.object({
  DATABASE_URL: text.regex(
    /^postgres(ql)?:\/\//,
    'must be an address like postgres://user:password@host/fluebook',
  ),
});

const settingsSchema = databaseSchema.extend({
  MEDIA_DIR: text.transform(path => resolve(path)),
  HOST: text.default('127.0.0.1'),
  PORT: wholeNumber(0, 65_535).default(8080),
  PUBLIC_URL: baseAddress('https://fluebook.example.com'),
  TLS_CERT_FILE: fileContent.optional(),
  TLS_KEY_FILE: fileContent.optional(),
  TRUST_PROXY: text
    .transform(list => list.split(/[\s,;]+/).filter(Boolean))
    .refine(
      proxies => proxies.length > 0 && proxies.every(isProxyAddress),
      "must list the proxy's own addresses or ranges, like 192.0.2.7, 192.0.2.0/28",
    )
    .optional(),
  SMTP_URL: address(
    /^smtps?$/,
    'smtp://user:password@mail.example.com:587',
  ).refine(url => !url.includes('?'), 'must have no ? part'),
  MAIL_FROM: text.regex(/[^\s@]+@[^\s@]+/, 'must hold an e-mail address'),
  COMPANY_NAME: text,
  COMPANY_ID: text,
  COMPANY_ADDRESS: text,
  COMPANY_PHONE: text,
  SERIAL_PREFIX: text
    .toUpperCase()
    .regex(/^[A-Z0-9]{1,12}$/, 'must be 1 to 12 letters or digits'),
  ROUTER_URL: baseAddress('https://osrm.example.com').optional(),
  MAP_TILE_URL: text
    .regex(
      /^https?:\/\/(\{s\}\.)?[\w.:-]+\/(?=.*\{z\})(?=.*\{x\})(?=.*\{-?y\})/,
      'must be an address like https://tiles.example.com/{z}/{x}/{y}.png',
    )
    .optional(),
  MAP_ATTRIBUTION: text.optional(),
  ACCESS_TOKEN_SECONDS: seconds.default(15 * 60),
  SESSION_IDLE_SECONDS: seconds.default(14 * DAY_SECONDS),
  SESSION_MAX_SECONDS: seconds.default(30 * DAY_SECONDS),
});

export type Settings = z.infer<typeof settingsSchema>;
export type Environment = Record<string, string | undefined>;

function read<T>(schema: z.ZodType<T>, environment: Environment): T {
  const result = schema.safeParse(
    Object.fromEntries(
      Object.entries(environment).map(([name, value]) => [
        name,
        value?.trim() || undefined,
      ]),
    ),
  );
  if (!result.success) {
    throw new SetupError(
      result.error.issues
        .map(issue => `${issue.path.join()} ${issue.message}.`)
        .join('\n'),
    );
  }
  return result.data;
}

function checkTls(settings: Settings): void {
  const { PUBLIC_URL, TLS_CERT_FILE: cert, TLS_KEY_FILE: key } = settings;
  if (!cert !== !key) {
    throw new SetupError('Set TLS_CERT_FILE and TLS_KEY_FILE together.');
  }
  try {
    createSecureContext({ cert, key });
  } catch {
    throw new SetupError(
      'TLS_CERT_FILE and TLS_KEY_FILE must be a PEM certificate and its key.',
    );
  }
  if (isLoopback(PUBLIC_URL)) {
    return;
  }
  if (!PUBLIC_URL.startsWith('https:')) {
    throw new SetupError('PUBLIC_URL must be https unless it is loopback.');
  }
  if (!cert && !settings.TRUST_PROXY) {
    throw new SetupError(
      'Set TLS_CERT_FILE and TLS_KEY_FILE, or TRUST_PROXY if a proxy handles TLS.',
    );
  }
}

export function readSettings(environment: Environment): Settings {
  const settings = read(settingsSchema, environment);
  checkTls(settings);
  return settings;
}

export const readDatabaseUrl = (environment: Environment) =>
  read(databaseSchema, environment).DATABASE_URL;

export const companyOf = (settings: Settings) => ({
  id: settings.COMPANY_ID,
  name: settings.COMPANY_NAME,
  address: settings.COMPANY_ADDRESS,
  phone: settings.COMPANY_PHONE,
});

import { DeviceFault } from './fault';

const BRACKETED_NOTE = /\([^()]*[a-z][^()]*\)/gi;

/** Stops at a word or a slash, which begins a note, an extension or a second number. */
const FIRST_NUMBER = /(\+\s*)?\d[\d\s().\u2010-\u2015-]{6,}/;

function dialledNumber(phone: string): string {
  const typed = FIRST_NUMBER.exec(phone.replace(BRACKETED_NOTE, '/'))?.[0];
  const number = (typed ?? '')
    .replace('(0)', '')
    .replace(/[^+\d]/g, '')
    // A spreadsheet drops the leading 0.
    .replace(/^[127]\d{9}$/, '0$&')
    // That 0 is not dialled after the country code.
    .replace(/^(\+|00)?440?(?=\d{9})/, '+44');
  if (!/^\+?\d{7,15}$/.test(number)) {
    throw new DeviceFault(
      `"${phone.trim()}" isn't a phone number. Ask the office to correct it.`,
    );
  }
  return number;
}

/** Throws a `DeviceFault` if the text holds no number. */
export const callLink = (phone: string) => `tel:${dialledNumber(phone)}`;

/** `platform` is React Native's `Platform.OS`. Throws as `callLink` does. */
export function textLink(
  phone: string,
  body: string | undefined,
  platform: string,
): string {
  const link = `sms:${dialledNumber(phone)}`;
  // Messages on iOS departs from RFC 5724 here.
  const separator = platform === 'ios' ? '&' : '?';
  return body ? `${link}${separator}body=${encodeURIComponent(body)}` : link;
}

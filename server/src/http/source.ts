import { Refusal } from '@fluebook/contract';
import type { FastifyRequest } from 'fastify';
import ipaddr from 'ipaddr.js';

/** Some proxies forward `address:port` or `[address]:port`. */
const WITH_PORT = /^(?:([\d.]+):\d+|\[(.+)\](?::\d+)?)$/;

/** What the throttles count by: an IPv4 address, or an IPv6 /64. */
export function sourceOf(request: Pick<FastifyRequest, 'ip'>): string {
  // `ip` is missing once the connection has closed.
  const ip = (request.ip ?? '').replace(WITH_PORT, '$1$2');
  if (!ipaddr.isValid(ip)) {
    return 'unknown';
  }
  const address = ipaddr.process(ip);
  return address instanceof ipaddr.IPv6
    ? `${new ipaddr.IPv6([...address.parts.slice(0, 4), 0, 0, 0, 0])}/64`
    : address.toString();
}

export function tooManyAttempts(
  waitSeconds: number,
  resetClears = false,
): Refusal {
  const retryAfterSeconds = Math.max(1, waitSeconds);
  const minutes = Math.ceil(retryAfterSeconds / 60);
  const wait = minutes === 1 ? '1 minute' : `${minutes} minutes`;
  const wayOut = resetClears ? ' Or reset your password to sign in now.' : '';
  return new Refusal('too_many_attempts', {
    message: `Too many attempts. Try again in ${wait}.${wayOut}`,
    retryAfterSeconds,
  });
}

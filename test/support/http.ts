import { randomBytes } from 'node:crypto';

/** Only ever named in a header, so that tests don't share each other's throttles. */
export const newSource = () =>
  `2001:db8:${randomBytes(2).toString('hex')}:${randomBytes(2).toString(
    'hex',
  )}::1`;

/** Calls the API over HTTP. No status throws. */
export function caller(
  baseUrl: string,
  { token = '', source = newSource() } = {},
) {
  async function send(method: string, path: string, body?, headers = {}) {
    const isJson = body?.constructor === Object || Array.isArray(body);
    const response = await fetch(baseUrl + path, {
      method,
      body: isJson ? JSON.stringify(body) : body,
      headers: {
        'x-forwarded-for': source,
        ...(isJson && { 'content-type': 'application/json' }),
        ...(token && { authorization: `Bearer ${token}` }),
        ...headers,
      },
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const hasJson =
      bytes.length && response.headers.get('content-type')?.includes('json');
    return {
      status: response.status,
      headers: response.headers,
      bytes,
      body: hasJson ? JSON.parse(bytes.toString()) : bytes.toString(),
    };
  }

  return {
    send,
    get: path => send('GET', path),
    post: (path, body?) => send('POST', path, body),
    put: (path, body) => send('PUT', path, body),
    patch: (path, body) => send('PATCH', path, body),
    delete: path => send('DELETE', path),
  };
}

/** A reply as `409 job_cancelled`, or as `204`. */
export const outcome = ({ status, body }) =>
  `${status} ${body.code ?? ''}`.trim();

export const times = (count: number, make) =>
  Promise.all(Array.from({ length: count }, (_, index) => make(index)));

export function tally(replies) {
  const counts = {};
  for (const reply of replies) {
    counts[outcome(reply)] = (counts[outcome(reply)] ?? 0) + 1;
  }
  return counts;
}

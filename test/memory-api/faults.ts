import { Refusal } from '@fluebook/contract';

// A fault stands between a request and the API. It is given `serve`, which lets
// the request land, and gives what the phone receives.

const noReply = () => Promise.reject(new Error('Network Error'));

export const unreachable = () => noReply();

export const hang = () => new Promise(() => {});

export const timeOut = ({ wait, timeout }) => wait(timeout).then(noReply);

export const dropReply = async ({ serve }) => {
  await serve();
  return noReply();
};

export const delayRequest =
  ms =>
  ({ serve, wait }) =>
    wait(ms).then(serve);

export const delayReply =
  ms =>
  async ({ serve, wait }) => {
    const reply = await serve();
    await wait(ms);
    return reply;
  };

/** One of our own errors, such as `unauthenticated` for a 401. */
export const failWith =
  (code, details?) =>
  ({ refuse }) =>
    refuse(new Refusal(code, details));

/** A proxy's or a Wi-Fi login's page. */
export const foreignPage = status => () => ({
  status,
  headers: { 'content-type': 'text/html' },
  data: '<html><h1>Sign in to Guest Wi-Fi</h1></html>',
});

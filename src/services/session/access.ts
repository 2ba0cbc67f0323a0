import type { Grant } from '@fluebook/contract';
import type { Send } from '../api/client';
import { postRefresh } from '../api/endpoints/auth.api';
import { hasCode, messageFor, NoAccess } from '../api/errors';
import type { Tokens } from './vault';

interface AccessEvents {
  /** Must save the grant. Its tokens are not used unless this resolves. */
  onRefreshed(grant: Grant): Promise<void>;
  /** Our API itself has refused a refresh. */
  onRefused(offRoster: boolean): Promise<void>;
}

export interface Access {
  /** Sends as the engineer, refreshing the access token when it is refused. */
  send: Send;
  /** From now on nothing is sent and every reply is ignored. Gives the last tokens. */
  withdraw(): Tokens;
}

/** The use of one session's tokens. Without `events`, what a refresh brings is kept nowhere else. */
export function createAccess(
  initial: Tokens,
  send: Send,
  events?: AccessEvents,
): Access {
  let tokens = initial;
  let withdrawn = false;
  let refreshing: Promise<void> | undefined;

  function requireCurrent() {
    if (withdrawn) {
      throw new NoAccess();
    }
  }

  const sendWhileCurrent: Send = async request => {
    requireCurrent();
    return send(request).finally(requireCurrent);
  };

  async function refresh() {
    try {
      const grant = await postRefresh(sendWhileCurrent, tokens.refreshToken);
      await events?.onRefreshed(grant);
      tokens = grant;
    } catch (error) {
      if (hasCode(error, 'session_ended', 'not_on_roster')) {
        await events?.onRefused(hasCode(error, 'not_on_roster'));
      }
      throw new NoAccess(messageFor(error));
    } finally {
      refreshing = undefined;
    }
  }

  return {
    async send(request) {
      for (let refreshed = false; ; ) {
        const { accessToken } = tokens;
        try {
          return await sendWhileCurrent({ ...request, accessToken });
        } catch (error) {
          if (refreshed || !hasCode(error, 'unauthenticated')) {
            throw error;
          }
        }
        // A late 401 for a token that has been replaced needs no refresh.
        if (accessToken === tokens.accessToken) {
          await (refreshing ??= refresh());
          refreshed = true;
        }
      }
    },

    withdraw() {
      withdrawn = true;
      return tokens;
    },
  };
}

/** Sends under whatever access there is at the time, and never without one. */
export const sendUnder =
  (current: () => Access | undefined): Send =>
  request =>
    current()?.send(request) ?? Promise.reject(new NoAccess());

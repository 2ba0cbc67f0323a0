import {
  accountSchema,
  normaliseEmail,
  Refusal,
  type Account,
  type Credentials,
  type Grant,
} from '@fluebook/contract';
import { postLogin, postLogout } from '../api/endpoints/auth.api';
import { hasCode, NoAccess } from '../api/errors';
import { cell } from '../observable';
import { oneAtATime } from '../timing';
import { createAccess, sendUnder, type Access } from './access';
import type {
  Occupant,
  SessionState,
  SessionTools,
  SessionWork,
} from './types';
import type { Dismissal, Tokens } from './vault';

/** Who is signed in. Every change of that takes its turn, so none can overtake another. */
export function createSession<Work extends SessionWork>(
  tools: SessionTools<Work>,
) {
  const { send, vault, report } = tools;
  const state = cell<SessionState<Work>>({ status: 'signed_out' });
  const inTurn = oneAtATime();
  let access: Access | undefined;
  /** Counts sign-ins and sign-outs, so that a slow sign-in can't undo a later one of either. */
  let requests = 0;

  function occupant(): Occupant<Work> | undefined {
    const current = state.get();
    return current.status === 'signed_out' ? undefined : current;
  }

  async function openWork(engineerId: string): Promise<Work> {
    let work: Work | undefined;
    const ownAccess = () =>
      work && occupant()?.work === work ? access : undefined;
    work = await tools.openWork({
      engineerId,
      isSignedIn: () => ownAccess() !== undefined,
      send: sendUnder(ownAccess),
    });
    return work;
  }

  function withdrawAccess(): Tokens | undefined {
    const tokens = access?.withdraw();
    access = undefined;
    return tokens;
  }

  /** Never waited for: a session that the server doesn't hear about lapses by itself. */
  function endOnServer(tokens?: Tokens) {
    if (tokens) {
      postLogout(send, tokens.refreshToken).catch(() => {});
    }
  }

  function activate(account: Account, work: Work, tokens: Tokens) {
    const whileCurrent = (task: (current: Occupant<Work>) => Promise<void>) =>
      inTurn(async () => {
        const current = occupant();
        if (current && access === granted) {
          await task(current);
        }
      });

    const granted: Access = createAccess(tokens, send, {
      onRefreshed: grant =>
        whileCurrent(async current => {
          await vault.writeTokens(grant);
          await vault.writeNote({ account: grant }).catch(report);
          state.set({ ...current, account: accountSchema.parse(grant) });
        }),
      onRefused: offRoster => whileCurrent(offRoster ? dismiss : expire),
    });
    access = granted;
    state.set({ status: 'active', account, work });
    work.resume();
  }

  async function expire(current: Occupant<Work>) {
    withdrawAccess();
    state.set({ ...current, status: 'expired' });
    await vault.clearTokens().catch(report);
  }

  async function clearTraces() {
    await vault.clearTokens().catch(report);
    await tools.wipeCaches().catch(report);
  }

  /** Frees the phone. Unsent work stays on disk under the engineer's id. */
  async function vacate({ work }: Occupant<Work>, dismissal?: Dismissal) {
    const tokens = withdrawAccess();
    const parting = tokens && createAccess(tokens, send);
    work.stop();
    work
      .takeLeave(sendUnder(() => parting))
      .catch(() => {})
      .then(() => endOnServer(parting?.withdraw()));
    await vault.writeNote({ dismissal }).catch(report);
    await clearTraces();
    state.set({ status: 'signed_out', dismissal });
  }

  const dismiss = (current: Occupant<Work>) =>
    vacate(current, {
      email: current.account.engineer.email,
      unsent: current.work.unsent.get(),
    });

  /** Once a session has ended, only its own engineer can see their changes off the phone. */
  function requireNothingUnsent({ account, work }: Occupant<Work>) {
    if (work.unsent.get() > 0) {
      throw new Refusal('session_ended', {
        message: `${account.engineer.fullName} has unsent changes on this phone, and must sign in first.`,
      });
    }
  }

  async function admit(grant: Grant) {
    const previous = occupant();
    if (previous && previous.account.engineer.id !== grant.engineer.id) {
      requireNothingUnsent(previous);
      await vacate(previous);
    }
    await vault.writeNote({ account: grant });
    await vault.writeTokens(grant);
    const work = occupant()?.work ?? (await openWork(grant.engineer.id));
    endOnServer(withdrawAccess());
    activate(accountSchema.parse(grant), work, grant);
  }

  return {
    state,

    /** Reads only the phone's own storage. */
    restore: () =>
      inTurn(async () => {
        const { account, dismissal } = await vault.readNote();
        if (!account) {
          await clearTraces();
          state.set({ status: 'signed_out', dismissal });
          return;
        }
        const [work, tokens] = await Promise.all([
          openWork(account.engineer.id),
          vault.readTokens(account.engineer.id),
        ]);
        if (tokens) {
          activate(account, work, tokens);
        } else {
          state.set({ status: 'expired', account, work });
        }
      }),

    async signIn(credentials: Credentials) {
      const asked = occupant();
      const request = ++requests;
      const grant = await postLogin(send, credentials).catch(async error => {
        // A mistyped address proves nothing about the engineer whose phone this is.
        if (
          asked &&
          hasCode(error, 'not_on_roster') &&
          normaliseEmail(credentials.email) ===
            normaliseEmail(asked.account.engineer.email)
        ) {
          await inTurn(
            async () => occupant()?.work === asked.work && dismiss(asked),
          );
        }
        throw error;
      });
      await inTurn(() =>
        request === requests ? admit(grant) : Promise.reject(new NoAccess()),
      ).catch(error => {
        endOnServer(grant);
        throw error;
      });
    },

    /** For when the app itself goes. Nothing stored is touched. */
    stop() {
      withdrawAccess();
      occupant()?.work.stop();
    },

    signOut: () =>
      inTurn(async () => {
        const current = occupant();
        if (current?.status === 'expired') {
          requireNothingUnsent(current);
        }
        if (current) {
          requests++;
          await vacate(current);
        }
      }),
  };
}

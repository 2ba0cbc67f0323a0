import { randomUUID } from 'node:crypto';
import {
  credentialsSchema,
  normaliseEmail,
  parseOrRefuse,
  refreshRequestSchema,
  Refusal,
  resetRequestSchema,
} from '@fluebook/contract';
import { newEmail, newPassword } from '../support/roster';

const MINUTE = 60_000;
const DAY = 86_400_000;
const company = {
  id: '000417',
  name: 'Memory Heating',
  address: 'Leeds',
  phone: '0113 496 0100',
};

export function accounts(now: () => number) {
  const roster = new Map();
  const sessions = [];
  const pairs = [];

  const isLive = session =>
    !session.ended &&
    now() < Math.min(session.endsAt, session.usedAt + 14 * DAY);
  const pairFor = body => {
    const { refreshToken } = parseOrRefuse(refreshRequestSchema, body);
    return pairs.find(pair => pair.refreshToken === refreshToken);
  };

  function grant(session, exchangedFor?) {
    const tokens = { accessToken: randomUUID(), refreshToken: randomUUID() };
    const pair = {
      ...tokens,
      session,
      exchangedFor,
      endsAt: now() + 15 * MINUTE,
    };
    pairs.push(pair);
    Object.assign(session, { proven: exchangedFor ?? pair, usedAt: now() });
    const sessionEndsAt = new Date(session.endsAt).toISOString();
    return { ...tokens, sessionEndsAt, engineer: session.engineer, company };
  }

  function endSessions({ id }) {
    for (const session of sessions) {
      session.ended ||= session.engineer.id === id;
    }
  }

  return {
    engineerFor(accessToken) {
      const pair = pairs.find(known => known.accessToken === accessToken);
      if (!pair || now() >= pair.endsAt || !isLive(pair.session)) {
        throw new Refusal('unauthenticated');
      }
      pair.session.usedAt = now();
      return pair.session.engineer;
    },

    routes: {
      'POST /auth/login'({ body }) {
        const { email, password } = parseOrRefuse(credentialsSchema, body);
        const account = roster.get(email);
        if (!account?.engineer.active) {
          throw new Refusal('not_on_roster');
        }
        if (account.password !== password) {
          throw new Refusal('wrong_password');
        }
        sessions.push({ engineer: account.engineer, endsAt: now() + 30 * DAY });
        return grant(sessions.at(-1));
      },

      'POST /auth/refresh'({ body }) {
        const pair = pairFor(body);
        if (!pair) {
          throw new Refusal('session_ended');
        }
        const { session } = pair;
        session.ended ||= ![pair, pair.exchangedFor].includes(session.proven);
        if (!isLive(session)) {
          throw new Refusal(
            session.engineer.active ? 'session_ended' : 'not_on_roster',
          );
        }
        return grant(session, pair);
      },

      'POST /auth/logout'({ body }) {
        Object.assign(pairFor(body)?.session ?? {}, { ended: true });
      },

      'POST /auth/reset'({ body }) {
        parseOrRefuse(resetRequestSchema, body);
      },
    },

    office: {
      addEngineer({
        id = randomUUID(),
        registration_expiry = '2099-06-30',
      } = {}) {
        const [email, password] = [newEmail(), newPassword()];
        const engineer = {
          id,
          email,
          authUserId: randomUUID(),
          fullName: 'Morgan Tranter',
          phone: '07700 900001',
          registrationNumber: '5012345',
          registrationExpiry: registration_expiry,
          active: true,
          createdAt: new Date(now()).toISOString(),
        };
        roster.set(normaliseEmail(email), { engineer, password });
        return { id, email, password };
      },
      setActive(engineer, active) {
        roster.get(engineer.email).engineer.active = active;
        if (!active) {
          endSessions(engineer);
        }
      },
      endSessions,
      expireAccessTokens({ id }) {
        for (const pair of pairs.filter(
          ({ session }) => session.engineer.id === id,
        )) {
          pair.endsAt = 0;
        }
      },
      liveSessions: ({ id }) =>
        sessions.filter(
          session => session.engineer.id === id && isLive(session),
        ).length,
    },
  };
}

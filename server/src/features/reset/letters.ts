import type { Letter, Recipient } from '../../mail/letter';
import { digestOf, newToken } from '../auth/tokens';

/** The token is made here, as the mail is sent, so the mail queue never holds one. */
export const resetLinkLetter: Letter = async (
  { database, settings },
  requestId,
) => {
  const token = newToken();
  const [to] = await database.sql<Recipient>(
    `with request as (
       select * from auth.reset_request where id = $1 and not ended for key share
     ), link as (
       insert into auth.reset_link (digest, request_id) select $2, id from request
     )
     select full_name as name, email as address
     from request join engineer on engineer.id = engineer_id`,
    [requestId, digestOf(token)],
  );
  return (
    to && {
      to,
      subject: 'Set your Fluebook password',
      paragraphs: [
        'Open this link to choose your Fluebook password. It works once, for an hour.',
        `${settings.PUBLIC_URL}/reset/${token}`,
        "If you didn't ask for it, ignore this e-mail and nothing will change.",
      ],
    }
  );
};

export const passwordChangedLetter: Letter = async (
  { database },
  engineerId,
) => {
  const [to] = await database.sql<Recipient>(
    `select full_name as name, email as address
     from engineer join auth.credential on engineer_id = id where id = $1 and active`,
    [engineerId],
  );
  return (
    to && {
      to,
      subject: 'Your Fluebook password was changed',
      paragraphs: [
        'Your Fluebook password has been set. Any phone that was signed in will ask for it, and its unsent work is safe.',
        "If this wasn't you, call the office now.",
      ],
    }
  );
};

import { z } from 'zod';
import { limits } from './protocol';

/** Any UUID that PostgreSQL accepts, since the dispatch system makes its own. */
export const idSchema = z.guid('Give a UUID.').toLowerCase();

export const instantSchema = z.iso
  .datetime({
    offset: true,
    error: 'Give a time such as 2027-03-09T14:30:00Z.',
  })
  .regex(
    /^(?!2000)2[0-8]\d\d-.{0,25}(Z|[+-](0\d|1[0-4]):\d\d)$/,
    'That time is out of range.',
  );

/** A calendar day as `YYYY-MM-DD`, kept as text so that no time zone moves it. */
export const daySchema = z.iso.date();

const degrees = (name: string, most: number) => {
  const message = `${name} must be a number from -${most} to ${most}.`;
  return z.number(message).min(-most, message).max(most, message);
};

export const pointSchema = z.object({
  lat: degrees('Latitude', 90),
  lng: degrees('Longitude', 180),
});
export type Point = z.infer<typeof pointSchema>;

/** For a change made where the phone may have had no fix. */
export const optionalPointShape = {
  lat: pointSchema.shape.lat.nullish(),
  lng: pointSchema.shape.lng.nullish(),
};

// PostgreSQL stores neither a NUL nor half of a surrogate pair. Both arrive
// unseen in pasted or cut-off text, where nobody could find them to fix.
const UNSTORABLE = /([\ud800-\udbff][\udc00-\udfff])|[\0\ud800-\udfff]/g;

/** Anything that a person types. */
export const textSchema = z
  .string('Enter some text.')
  .max(limits.textLength, 'Use 10,000 characters or fewer.')
  .overwrite(text => text.replace(UNSTORABLE, '$1'))
  .trim();

/** Text that may be left out, which is the same as leaving it blank. */
export const draftTextSchema = z.codec(
  z.string('Enter some text.').nullish(),
  textSchema,
  {
    decode: text => text ?? '',
    encode: text => text,
  },
);

/** Maps a path such as `appliances.0.flueOk` to what is wrong there. */
export type FieldMessages = Record<string, string>;

export type Rule = readonly [broken: unknown, path: string, message: string];

/** The first broken rule of each field. */
export function problemsWhere(rules: readonly Rule[]): FieldMessages {
  const messages: FieldMessages = {};
  for (const [broken, path, message] of rules) {
    if (broken) {
      messages[path] ??= message;
    }
  }
  return messages;
}

export const fieldMessages = (error: z.ZodError) =>
  problemsWhere(
    error.issues.map(({ path, message }) => [true, path.join('.'), message]),
  );

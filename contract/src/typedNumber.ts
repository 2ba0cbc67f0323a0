import { z } from 'zod';

/** Null for a blank, and NaN for anything that is not plainly one number. */
function readNumber(typed: string, noise: RegExp): number | null {
  const text = typed
    .trim()
    .replace(noise, '')
    .trim()
    .replace(/^[-−–—]\s*/, '-')
    .replace(/[,·]/, '.');
  if (/^[+-]?(\d+\.?\d*|\.\d+)$/.test(text)) {
    // Adding zero turns -0 into 0.
    return Number(text) + 0;
  }
  return typed.trim() ? NaN : null;
}

/** A number, or one as people type it. `noise` matches what may come with it, such as its unit. */
export const typedNumber = <Value extends number | null>(
  schema: z.ZodType<Value, Value>,
  noise: RegExp,
) =>
  z.codec(
    z.union([z.number(), z.string()], 'Enter a number.').nullish(),
    schema,
    {
      decode: value =>
        (typeof value === 'string'
          ? readNumber(value, noise)
          : value ?? null) as Value,
      encode: value => value,
    },
  );

import { z } from 'zod';
import { daySchema, idSchema, instantSchema } from './fields';

export const passwordLength = { min: 15, max: 128 } as const;

/** The form in which two addresses are compared. Phone keyboards curl an apostrophe. */
export const normaliseEmail = (email: string) =>
  email.trim().toLowerCase().replace(/’/g, "'");

// Loose on purpose: the roster, and not a pattern, decides who gets in.
export const emailSchema = z
  .string('Enter your e-mail address.')
  .overwrite(normaliseEmail)
  .min(1, { error: 'Enter your e-mail address.', abort: true })
  .max(254, { error: 'That e-mail address is too long.', abort: true })
  .regex(/^[^\s@\0]+@[^\s@\0]+$/, 'Enter an address like name@example.com.');

/** Never trimmed. NFC makes an accent the same from every keyboard. */
export const passwordSchema = z
  .string('Enter your password.')
  .normalize('NFC')
  .min(1, 'Enter your password.')
  .refine(
    password => Array.from(password).length <= passwordLength.max,
    `A password has at most ${passwordLength.max} characters.`,
  );

export const credentialsSchema = z.object({
  email: emailSchema,
  password: passwordSchema,
});
export type Credentials = z.infer<typeof credentialsSchema>;

export const resetRequestSchema = z.object({ email: emailSchema });
export type ResetRequest = z.infer<typeof resetRequestSchema>;

export const refreshRequestSchema = z.object({
  refreshToken: z
    .string('Give the refresh token.')
    .min(1, 'Give the refresh token.')
    .max(256, 'That refresh token is too long.'),
});

export const engineerSchema = z.object({
  id: idSchema,
  authUserId: idSchema,
  fullName: z.string(),
  email: z.string(),
  phone: z.string(),
  registrationNumber: z.string(),
  registrationExpiry: daySchema,
  active: z.boolean(),
  createdAt: z.iso.datetime({ offset: true }),
});
export type Engineer = z.infer<typeof engineerSchema>;

export const companySchema = z.object({
  id: z.string(),
  name: z.string(),
  address: z.string(),
  phone: z.string(),
});
export type Company = z.infer<typeof companySchema>;

export const accountSchema = z.object({
  /** When the session ends however much it is used. */
  sessionEndsAt: instantSchema,
  engineer: engineerSchema,
  company: companySchema,
});
export type Account = z.infer<typeof accountSchema>;

/** The reply to a sign-in or a refresh. */
export const grantSchema = accountSchema.extend({
  accessToken: z.string(),
  refreshToken: z.string(),
});
export type Grant = z.infer<typeof grantSchema>;

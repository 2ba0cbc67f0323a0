import { z } from 'zod';

const mapsKey = z
  .string()
  .regex(/^AIza[\w-]{35}$/, 'must be 39 characters, starting with AIza')
  .optional();

const variablesSchema = z.strictObject(
  {
    API_URL: z
      .url({
        protocol: /^https?$/,
        hostname: /^([a-z\d.-]+|\[[\da-f:]+\])$/,
        normalize: true,
        error: "must be the server's address, such as https://jobs.example.com",
      })
      .refine(
        url => !/[@?#]/.test(url),
        'must hold no login, query or fragment',
      ),
    IOS_MAPS_KEY: mapsKey,
    ANDROID_MAPS_KEY: mapsKey,
    SENTRY_DSN: z
      .string()
      .regex(
        /^https:\/\/\w+@\S+\/\d+$/,
        'must look like https://<key>@<host>/<project number>',
      )
      .optional(),
  },
  {
    error: issue =>
      issue.code === 'unrecognized_keys'
        ? `There is no setting called ${issue.keys.join(' or ')}`
        : undefined,
  },
);

export const settingNames = variablesSchema.keyof().options;

/** Fixed when the app is built. See docs/phones.md. */
export interface PhoneSettings {
  /** Has no slash at the end. */
  apiUrl: string;
  iosMapsKey?: string;
  androidMapsKey?: string;
  sentryDsn?: string;
}

/** Runs on the build machine. A blank value counts as unset. */
export function parsePhoneSettings(
  variables: Record<string, string | undefined>,
): PhoneSettings {
  const { data, error } = variablesSchema.safeParse(
    Object.fromEntries(
      Object.entries(variables).map(([name, value]) => [
        name,
        value?.trim() || undefined,
      ]),
    ),
  );
  if (error) {
    const faults = error.issues.map(
      ({ path, message }) => `\n  ${[...path, message].join(' ')}`,
    );
    throw new Error(`Check .env against .env.example:${faults.join('')}`);
  }
  return {
    apiUrl: data.API_URL.replace(/\/+$/, ''),
    iosMapsKey: data.IOS_MAPS_KEY,
    androidMapsKey: data.ANDROID_MAPS_KEY,
    sentryDsn: data.SENTRY_DSN,
  };
}

export function assertFitForRelease({ apiUrl }: PhoneSettings) {
  if (!apiUrl.startsWith('https://')) {
    throw new Error(`A release needs an https API_URL, not ${apiUrl}`);
  }
}

import { accountSchema, grantSchema, type Grant } from '@fluebook/contract';
import { z } from 'zod';
import { DeviceFault, type Keychain } from '../device';
import { parseStored, type Disk } from '../storage/disk';
import { wait, type Clock } from '../timing';

const KEY = 'session';
const KEYCHAIN_READS = 3;

const tokensSchema = grantSchema.pick({
  accessToken: true,
  refreshToken: true,
});
export type Tokens = z.infer<typeof tokensSchema>;

const keychainItemSchema = tokensSchema.extend({ engineerId: z.string() });

const dismissalSchema = z.object({ email: z.string(), unsent: z.number() });

/** An engineer who was taken off the roster, and how much of their work is set aside. */
export type Dismissal = z.infer<typeof dismissalSchema>;

const noteSchema = z
  .object({ account: accountSchema, dismissal: dismissalSchema })
  .partial();
type Note = z.infer<typeof noteSchema>;

/**
 * The keychain holds the tokens. A note on disk says whose phone this is: it
 * outlives their session, and unlike the keychain it goes with an uninstall.
 */
export function openVault(keychain: Keychain, disk: Disk, clock: Clock) {
  return {
    readNote: async (): Promise<Note> =>
      parseStored(noteSchema, await disk.read(KEY)) ?? {},

    writeNote: (note: Note) =>
      disk.write([[KEY, JSON.stringify(noteSchema.parse(note))]]),

    /** A keychain that won't be read is left as it is: it may answer next time. */
    async readTokens(engineerId: string): Promise<Tokens | undefined> {
      for (let read = 1; read <= KEYCHAIN_READS; read++) {
        try {
          const item = parseStored(keychainItemSchema, await keychain.read());
          return item?.engineerId === engineerId ? item : undefined;
        } catch {
          await wait(clock, 100 * read);
        }
      }
      return undefined;
    },

    writeTokens: ({ engineer, accessToken, refreshToken }: Grant) =>
      keychain
        .write(
          JSON.stringify({
            engineerId: engineer.id,
            accessToken,
            refreshToken,
          }),
        )
        .catch(error => {
          throw new DeviceFault(
            "This phone couldn't store your sign-in. Restart it and try again.",
            error,
          );
        }),

    clearTokens: () => keychain.clear(),
  };
}

export type Vault = ReturnType<typeof openVault>;

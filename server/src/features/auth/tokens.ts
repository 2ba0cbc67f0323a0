import { hash, randomBytes } from 'node:crypto';

export const newToken = () => randomBytes(32).toString('base64url');

/** What is stored in a token's place. 256 random bits need no slow hash. */
export const digestOf = (secret: string) => hash('sha256', secret, 'buffer');

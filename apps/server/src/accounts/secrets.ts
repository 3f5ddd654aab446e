import { createHash, randomBytes } from 'node:crypto';
import { hash, verify } from '@node-rs/argon2';

export const randomSecret = (): string => randomBytes(32).toString('base64url');

export const randomName = (): string => randomBytes(8).toString('hex');

/** For secrets that are already random, which need no slow hash. */
export const digest = (text: string): Buffer => createHash('sha256').update(text).digest();

// Keyboards differ in how they compose an accented letter.
const normalPassword = (password: string): string => password.normalize('NFKC');

/** argon2id, at the cost that OWASP advises. */
export const hashPassword = (password: string): Promise<string> =>
  hash(normalPassword(password), { memoryCost: 19_456, timeCost: 2, parallelism: 1 });

/** Takes as long for an unknown email as for a known one. */
export const matchesPassword = (passwordHash: string | undefined, password: string): Promise<boolean> =>
  passwordHash ? verify(passwordHash, normalPassword(password)) : hashPassword(password).then(() => false);

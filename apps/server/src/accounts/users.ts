import { randomUUID } from 'node:crypto';
import type { Query } from '../db/database';

export interface StoredUser {
  uid: string;
  email: string;
  passwordHash: string;
}

const USER = 'select user_id as uid, email, password_hash as "passwordHash" from users where user_id = $1';

export const getUser = async (query: Query, uid: string): Promise<StoredUser | undefined> =>
  (await query<StoredUser>(USER, [uid]))[0];

/** Makes the account's other writers wait until the transaction ends. */
export const lockUser = async (query: Query, uid: string): Promise<StoredUser | undefined> =>
  (await query<StoredUser>(`${USER} for update`, [uid]))[0];

/** An unknown email gets an id that matches nothing, so that it takes the same path and time as a known one. */
export async function uidOfEmail(query: Query, email: string): Promise<string> {
  const [found] = await query<{ uid: string }>('select user_id as uid from emails where email = $1', [email]);
  return found?.uid ?? randomUUID();
}

/** Gives nothing where the email is taken. */
export async function createUser(
  query: Query,
  email: string,
  passwordHash: string,
): Promise<string | undefined> {
  const uid = randomUUID();
  const claimed = await query(
    'insert into emails (email, user_id) values ($1, $2) on conflict do nothing returning true',
    [email, uid],
  );
  if (claimed.length === 0) return undefined;
  await query('insert into users (user_id, email, password_hash) values ($1, $2, $3)', [
    uid,
    email,
    passwordHash,
  ]);
  return uid;
}

/** Ends every session but the one named, and cancels every reset code. */
export async function setPassword(
  query: Query,
  uid: string,
  passwordHash: string,
  keptSessionId = '',
): Promise<void> {
  await query('update users set password_hash = $2 where user_id = $1', [uid, passwordHash]);
  await query('delete from sessions where user_id = $1 and id <> $2', [uid, keptSessionId]);
  await query('delete from resets where user_id = $1', [uid]);
}

/** The user's row goes first: that waits for a push in flight, and leaves a later one nothing to lock. */
export async function eraseUser(query: Query, { uid, email }: StoredUser): Promise<void> {
  await query('delete from users where user_id = $1', [uid]);
  await query('delete from records where user_id = $1', [uid]);
  await query('delete from emails where email = $1 and user_id = $2', [email, uid]);
}

import { fail, type Result, succeed } from '@health/domain/result';
import { DAY_MS, HOUR_MS } from '@health/domain/time/durations';
import type { SignedInPhone } from '@health/sync/auth/authService';
import type { Head } from '@health/sync/ledger/ledger';
import type { Query } from '../db/database';
import type { Dependencies } from '../dependencies';
import { digest, randomName, randomSecret } from './secrets';

export const SESSION_IDLE_MS = 90 * DAY_MS;
// Renewing at every poll would make each one a write.
const RENEW_AFTER_MS = HOUR_MS;
const MAX_SESSIONS = 50;
const TOKEN = /^([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})\.[\w-]{43}$/;

export interface Caller {
  uid: string;
  sessionId: string;
  /** As it was when the request arrived. */
  head: Head;
}

/** A token starts with its user's id, which sends the lookup to the right shard. */
export async function openSession(
  query: Query,
  uid: string,
  phoneName: string,
  now: number,
): Promise<{ uid: string; token: string }> {
  const token = `${uid}.${randomSecret()}`;
  const key = [uid, digest(token)];
  await query(
    `delete from sessions where user_id = $1
      and id in (select id from sessions where user_id = $1 order by last_used_at desc offset $2)`,
    [uid, MAX_SESSIONS - 1],
  );
  await query('insert into tokens (user_id, token_hash, expires_at) values ($1, $2, $3)', [
    ...key,
    new Date(now + SESSION_IDLE_MS),
  ]);
  await query(
    `insert into sessions (user_id, token_hash, id, phone_name, signed_in_at, last_used_at)
      values ($1, $2, $3, $4, $5, $5)`,
    [...key, randomName(), phoneName, new Date(now)],
  );
  return { uid, token };
}

interface TokenRow {
  seq: number | null;
  mark: string;
  sessionId: string | null;
  lastUsedAt: Date;
}

export async function identify(
  { database, now }: Dependencies,
  token: string,
): Promise<Result<Caller, 'signedOut' | 'accountErased'>> {
  const uid = TOKEN.exec(token)?.[1];
  if (!uid) return fail('signedOut');
  const key = [uid, digest(token)];
  const [row] = await database.query<TokenRow>(
    `select seq, mark, id as "sessionId", last_used_at as "lastUsedAt"
      from tokens left join users using (user_id) left join sessions using (user_id, token_hash)
      where user_id = $1 and token_hash = $2 and expires_at > $3`,
    [...key, new Date(now())],
  );
  if (!row) return fail('signedOut');
  const { seq, mark, sessionId, lastUsedAt } = row;
  if (seq === null) return fail('accountErased');
  if (sessionId === null) return fail('signedOut');

  if (now() - lastUsedAt.getTime() >= RENEW_AFTER_MS) {
    const own = 'where user_id = $1 and token_hash = $2';
    await database.query(`update tokens set expires_at = $3 ${own}`, [
      ...key,
      new Date(now() + SESSION_IDLE_MS),
    ]);
    await database.query(`update sessions set last_used_at = $3 ${own}`, [...key, new Date(now())]);
  }
  return succeed({ uid, sessionId, head: { seq, mark } });
}

/** Names the phone, if one of the tokens shows that it has signed in to this account before. */
export async function knownPhoneOf(
  query: Query,
  uid: string,
  tokens: readonly string[] = [],
): Promise<string | undefined> {
  const [known] = await query<{ phone: string }>(
    `select encode(token_hash, 'hex') as phone from tokens where user_id = $1 and token_hash = any($2) limit 1`,
    [uid, tokens.map(digest)],
  );
  return known?.phone;
}

export const listSessions = (
  query: Query,
  { uid, sessionId }: Caller,
  now: number,
): Promise<SignedInPhone[]> =>
  query(
    `select id, phone_name as name, id = $2 as current,
        (extract(epoch from signed_in_at) * 1000)::bigint as "signedInAt",
        (extract(epoch from last_used_at) * 1000)::bigint as "lastUsedAt"
      from sessions where user_id = $1 and last_used_at > $3 order by current desc, last_used_at desc`,
    [uid, sessionId, new Date(now - SESSION_IDLE_MS)],
  );

export async function endSession(query: Query, uid: string, sessionId: string): Promise<void> {
  await query('delete from sessions where user_id = $1 and id = $2', [uid, sessionId]);
}

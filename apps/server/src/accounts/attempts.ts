import type { Query } from '../db/database';
import type { Dependencies } from '../dependencies';
import { ApiError } from '../http/errors';
import { digest } from './secrets';

export interface Attempt {
  action: 'signUp' | 'signIn' | 'reset';
  email: string;
  address: string;
  /** A phone that has signed in before has an allowance of its own, which no stranger can use up. */
  knownPhone?: string;
}

/**
 * Counts an attempt in the database, where every instance sees it, and throws once there are too many.
 * Counting comes before the password is checked, so that parallel guesses gain nothing.
 * Gives the way to take the attempt back after a success.
 */
export async function countAttempt(
  { database: { query }, limits, now }: Dependencies,
  { action, email, address, knownPhone }: Attempt,
): Promise<() => Promise<void>> {
  const { windowMs, perCaller, perAddress, perAccount } = limits[action];
  // In this order, so that a caller who is already refused adds nothing to the account's count.
  const counters = knownPhone
    ? [{ subject: email, scope: knownPhone, most: perCaller }]
    : [
        { subject: address, scope: 'all', most: perAddress },
        { subject: email, scope: address, most: perCaller },
        { subject: email, scope: 'all', most: perAccount },
      ];

  const at = now();
  const keys: Buffer[][] = [];
  for (const { subject, scope, most } of counters) {
    const key = [digest(subject), digest(`${action} ${scope}`)];
    const [counted] = await query<{ count: number; expiresAt: Date }>(
      `insert into attempts (subject, scope, count, expires_at) values ($1, $2, 1, $4)
        on conflict (subject, scope) do update set
          count = case when attempts.expires_at > $3 then attempts.count + 1 else 1 end,
          expires_at = case when attempts.expires_at > $3 then attempts.expires_at else $4 end
        returning count, expires_at as "expiresAt"`,
      [...key, new Date(at), new Date(at + windowMs)],
    );
    if (counted && counted.count > most)
      throw new ApiError('tooFast', { retryAfterMs: counted.expiresAt.getTime() - at });
    keys.push(key);
  }

  return async () => {
    for (const key of keys)
      await query('update attempts set count = count - 1 where subject = $1 and scope = $2', key);
  };
}

export async function forgetAttempts(query: Query, email: string): Promise<void> {
  await query('delete from attempts where subject = $1', [digest(email)]);
}

import { randomInt } from 'node:crypto';
import { textField } from '@health/domain/entities/fields';
import { MINUTE_MS } from '@health/domain/time/durations';
import {
  newPasswordField,
  normalEmail,
  RESET_CODE_DIGITS,
  resetCodeField,
} from '@health/sync/auth/credentialFields';
import { RESET_CODE_MINUTES, RESET_CODE_TRIES, resetMail } from '@health/sync/auth/resetMail';
import type { FastifyInstance } from 'fastify';
import { object } from 'yup';
import type { Query } from '../db/database';
import type { Dependencies } from '../dependencies';
import { ApiError } from '../http/errors';
import { route } from '../http/route';
import { beginAttempt, claimBody, entryBody, sessionReply, UNNAMED_PHONE } from './entry';
import type { Mailer } from './mailer';
import { digest, hashPassword, randomSecret } from './secrets';
import { openSession } from './sessions';
import { lockUser, setPassword, uidOfEmail } from './users';

const ticketField = textField(64).required();

async function tryCode(
  query: Query,
  uid: string,
  { ticket, code }: { ticket: string; code: string },
  now: number,
): Promise<boolean> {
  const [tried] = await query<{ right: boolean }>(
    `update resets set tries = tries + 1
      where user_id = $1 and ticket_hash = $2 and tries < $4 and expires_at > $5 returning code_hash = $3 as right`,
    [uid, digest(ticket), digest(ticket + code), RESET_CODE_TRIES, new Date(now)],
  );
  return tried?.right ?? false;
}

export function resetRoutes(app: FastifyInstance, dependencies: Dependencies): void {
  const { database, mailer, now } = dependencies;
  const sending = new Set<Promise<unknown>>();
  app.addHook('onClose', () => Promise.all(sending));

  async function sendCode(through: Mailer, uid: string, email: string, ticket: string): Promise<void> {
    const code = String(randomInt(10 ** RESET_CODE_DIGITS)).padStart(RESET_CODE_DIGITS, '0');
    const stored = await database.query(
      `insert into resets (user_id, ticket_hash, code_hash, expires_at)
        select user_id, $2, $3, $4 from users where user_id = $1 returning true`,
      [uid, digest(ticket), digest(ticket + code), new Date(now() + RESET_CODE_MINUTES * MINUTE_MS)],
    );
    if (stored.length > 0) await through.send(resetMail(email, code));
  }

  route(app, 'POST', '/auth/request-reset', {
    summary: 'Email a reset code, if the address has an account',
    body: claimBody,
    reply: object({ ticket: ticketField }),
    async handle(request) {
      if (!mailer) throw new ApiError('resetUnavailable');
      const { uid, email } = await beginAttempt(dependencies, 'reset', request);
      const ticket = randomSecret();
      // Not awaited, because the time that mail takes would reveal who has an account.
      const sent: Promise<unknown> = sendCode(mailer, uid, email, ticket)
        .catch((failure: unknown) => request.log.error({ failure }, 'reset code not sent'))
        .finally(() => sending.delete(sent));
      sending.add(sent);
      return { ticket };
    },
  });

  route(app, 'POST', '/auth/reset-password', {
    summary: 'Set a new password with the emailed code, sign in, and sign every other phone out',
    body: entryBody.shape({ ticket: ticketField, code: resetCodeField, password: newPasswordField }),
    reply: sessionReply,
    async handle({ body }) {
      const uid = await uidOfEmail(database.query, normalEmail(body.email));
      if (!(await tryCode(database.query, uid, body, now()))) throw new ApiError('wrongCode');
      const passwordHash = await hashPassword(body.password);
      return database.transaction(async (query) => {
        await lockUser(query, uid);
        // Of two requests with the same code, only one finds it still there.
        const used = await query(
          'delete from resets where user_id = $1 and ticket_hash = $2 returning true',
          [uid, digest(body.ticket)],
        );
        if (used.length === 0) throw new ApiError('wrongCode');
        await setPassword(query, uid, passwordHash);
        return openSession(query, uid, body.phoneName || UNNAMED_PHONE, now());
      });
    },
  });
}

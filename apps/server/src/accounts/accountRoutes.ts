import { idField, instantField } from '@health/domain/entities/fields';
import { newPasswordField, passwordField } from '@health/sync/auth/credentialFields';
import type { FastifyInstance } from 'fastify';
import { array, boolean, object, string } from 'yup';
import type { Dependencies } from '../dependencies';
import { ApiError } from '../http/errors';
import { userParams } from '../http/guards';
import { route } from '../http/route';
import { countAttempt, forgetAttempts } from './attempts';
import { hashPassword, matchesPassword } from './secrets';
import { type Caller, endSession, listSessions } from './sessions';
import { eraseUser, getUser, lockUser, setPassword, type StoredUser } from './users';

const phone = object({
  id: idField.required(),
  name: string().required(),
  signedInAt: instantField.required(),
  lastUsedAt: instantField.required(),
  current: boolean().required(),
});

export function accountRoutes(app: FastifyInstance, dependencies: Dependencies): void {
  const { database, now } = dependencies;

  /** Limited like signing in, so that a borrowed phone cannot be used to guess the password. */
  async function confirmPassword({ uid, sessionId }: Caller, password: string): Promise<StoredUser> {
    const user = await getUser(database.query, uid);
    if (!user) throw new ApiError('accountErased');
    const takeBack = await countAttempt(dependencies, {
      action: 'signIn',
      email: user.email,
      address: '',
      knownPhone: sessionId,
    });
    if (!(await matchesPassword(user.passwordHash, password))) throw new ApiError('wrongPassword');
    await takeBack();
    return user;
  }

  route(app, 'POST', '/auth/sign-out', {
    summary: 'End this session',
    handle: ({ caller }) => endSession(database.query, caller.uid, caller.sessionId),
  });

  route(app, 'GET', '/users/:uid/phones', {
    summary: 'List the phones that are signed in',
    params: userParams,
    reply: object({ items: array(phone).required() }),
    handle: async ({ caller }) => ({ items: await listSessions(database.query, caller, now()) }),
  });

  route(app, 'DELETE', '/users/:uid/phones/:id', {
    summary: 'Sign a phone out',
    params: userParams.shape({ id: idField.required() }),
    handle: ({ caller, params }) => endSession(database.query, caller.uid, params.id),
  });

  route(app, 'PUT', '/users/:uid/password', {
    summary: 'Change the password, and sign every other phone out',
    params: userParams,
    body: object({ password: passwordField, newPassword: newPasswordField }),
    async handle({ caller, body }) {
      const { uid, passwordHash } = await confirmPassword(caller, body.password);
      const newHash = await hashPassword(body.newPassword);
      await database.transaction(async (query) => {
        if ((await lockUser(query, uid))?.passwordHash !== passwordHash) throw new ApiError('wrongPassword');
        await setPassword(query, uid, newHash, caller.sessionId);
      });
    },
  });

  route(app, 'DELETE', '/users/:uid', {
    summary: 'Erase the account and all of its data',
    params: userParams,
    body: object({ password: passwordField }),
    async handle({ caller, body, log }) {
      const user = await confirmPassword(caller, body.password);
      await database.transaction(async (query) => {
        await eraseUser(query, user);
        await forgetAttempts(query, user.email);
      });
      // Restoring an earlier backup revives the account, and the operator needs its id to erase it again.
      log.warn({ erasedUid: user.uid }, 'account erased');
    },
  });
}

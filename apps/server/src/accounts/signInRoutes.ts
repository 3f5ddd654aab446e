import { newPasswordField, passwordField } from '@health/sync/auth/credentialFields';
import type { FastifyInstance } from 'fastify';
import type { Dependencies } from '../dependencies';
import { ApiError } from '../http/errors';
import { route } from '../http/route';
import { beginAttempt, entryBody, sessionReply, UNNAMED_PHONE } from './entry';
import { hashPassword, matchesPassword } from './secrets';
import { openSession } from './sessions';
import { createUser, getUser, lockUser } from './users';

export function signInRoutes(app: FastifyInstance, dependencies: Dependencies): void {
  const { database, now } = dependencies;

  route(app, 'POST', '/auth/sign-up', {
    summary: 'Create an account and sign in',
    body: entryBody.shape({ password: newPasswordField }),
    reply: sessionReply,
    async handle(request) {
      const { password, phoneName } = request.body;
      const { email } = await beginAttempt(dependencies, 'signUp', request);
      const passwordHash = await hashPassword(password);
      return database.transaction(async (query) => {
        const uid = await createUser(query, email, passwordHash);
        if (!uid) throw new ApiError('emailTaken');
        return openSession(query, uid, phoneName || UNNAMED_PHONE, now());
      });
    },
  });

  route(app, 'POST', '/auth/sign-in', {
    summary: 'Sign in',
    body: entryBody.shape({ password: passwordField }),
    reply: sessionReply,
    async handle(request) {
      const { password, phoneName } = request.body;
      const { uid, takeBack } = await beginAttempt(dependencies, 'signIn', request);
      const passwordHash = (await getUser(database.query, uid))?.passwordHash;
      if (!(await matchesPassword(passwordHash, password))) throw new ApiError('wrongCredentials');
      await takeBack();
      return database.transaction(async (query) => {
        // The password may have been changed while it was being checked.
        if ((await lockUser(query, uid))?.passwordHash !== passwordHash)
          throw new ApiError('wrongCredentials');
        return openSession(query, uid, phoneName || UNNAMED_PHONE, now());
      });
    },
  });
}

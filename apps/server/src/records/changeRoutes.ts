import { choiceField, instantField } from '@health/domain/entities/fields';
import { acceptPush } from '@health/sync/ledger/acceptPush';
import { progressAt } from '@health/sync/ledger/cursor';
import { readChanges } from '@health/sync/ledger/readChanges';
import { MAX_BATCH_RECORDS, refusalReasons } from '@health/sync/remote/remoteStore';
import type { FastifyInstance } from 'fastify';
import { array, number, object, string } from 'yup';
import type { Dependencies } from '../dependencies';
import { ApiError } from '../http/errors';
import { userParams } from '../http/guards';
import { route } from '../http/route';
import { withLedger } from './postgresLedger';
import { cursorField, parsePush, pushBody, recordsField, stampField } from './pushBody';
import { limitField } from './queryFields';
import { writeRules } from './writeRules';

const index = number().integer().required();
const progress = object({
  cursor: cursorField.required(),
  remaining: number().integer().required(),
  now: instantField.required(),
});

export function changeRoutes(app: FastifyInstance, dependencies: Dependencies): void {
  const { now } = dependencies;
  const rules = writeRules(now);

  route(app, 'POST', '/users/:uid/changes', {
    summary: 'Push a batch of records. It is answered record by record, and may be repeated',
    params: userParams,
    body: pushBody,
    reply: progress.shape({
      refused: array(
        object({ index, reason: choiceField(refusalReasons).required(), message: string().required() }),
      ).required(),
      early: array(object({ index, stamp: stampField })).required(),
    }),
    async handle({ caller, body }) {
      const push = parsePush(body);
      const reply = await withLedger(dependencies, caller.uid, 'write', (ledger) =>
        acceptPush(ledger, push, rules),
      );
      if (!reply.ok) throw new ApiError(reply.failure);
      return reply.value;
    },
  });

  route(app, 'GET', '/users/:uid/changes', {
    summary: 'Pull the next page of changes. With no cursor, start from the profile and the latest day',
    params: userParams,
    query: object({ cursor: cursorField, limit: limitField }),
    reply: progress.shape({ records: recordsField.required() }),
    async handle({ caller, query }) {
      // Nearly every poll finds nothing, which the token's lookup has already shown.
      const current = progressAt(caller.head, { seq: caller.head.seq }, now());
      if (query.cursor === current.cursor) return { records: [], ...current };

      const request = { cursor: query.cursor, limit: query.limit ?? MAX_BATCH_RECORDS, now: now() };
      const page = await withLedger(dependencies, caller.uid, 'read', (ledger) =>
        readChanges(ledger, request),
      );
      if (!page.ok) throw new ApiError(page.failure);
      return page.value;
    },
  });
}

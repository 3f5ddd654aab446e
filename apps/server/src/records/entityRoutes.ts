import type { Entity, Identified } from '@health/domain/entities/definition';
import { idField } from '@health/domain/entities/fields';
import { ALL_DAYS } from '@health/domain/time/localDay';
import { writeRecords } from '@health/sync/ledger/acceptPush';
import { stampAfter } from '@health/sync/records/stamp';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { array, object } from 'yup';
import type { Dependencies } from '../dependencies';
import { ApiError } from '../http/errors';
import { userParams } from '../http/guards';
import { route } from '../http/route';
import { completeBody } from './completeBody';
import { withLedger } from './postgresLedger';
import { fromField, limitField, untilField, validateRange } from './queryFields';
import { getValue, listPage } from './recordQueries';
import { writeRules } from './writeRules';

const DEFAULT_LIMIT = 200;
const params = userParams.shape({ id: idField.required() });

function found<Value>(value: Value | null | undefined): Value {
  if (!value) throw new ApiError('notFound', { message: 'There is no record with that id.' });
  return value;
}

/** One entity's REST routes. Their writes take the same path as a push, as a user's edit made now. */
export function entityRoutes(app: FastifyInstance, dependencies: Dependencies, entity: Entity): void {
  const { database, now } = dependencies;
  const { name, schema } = entity;
  const url = `/users/:uid/${name}/:id`;
  const rules = writeRules(now);

  const write = <Data extends Identified | null>(
    uid: string,
    id: string,
    change: (held?: Identified | null) => Data,
  ): Promise<Data> =>
    withLedger(dependencies, uid, 'write', async (ledger) => {
      const key = { entity: name, id };
      const [held] = await ledger.find([key]);
      const data = change(held?.data);
      if (data && held?.data === null) throw new ApiError('deleted');
      const stamp = stampAfter(held?.stamp, { author: 'user', at: now(), node: 'api' });
      const { refused } = await writeRecords(ledger, [{ ...key, stamp, data }], rules);
      if (refused[0]) throw new ApiError('invalid', refused[0]);
      return entity.merge ? ((await ledger.find([key]))[0]?.data as Data) : data;
    });

  function prepare(request: FastifyRequest): void {
    request.body = completeBody(entity, (request.params as Identified).id, request.body);
  }

  route(app, 'GET', `/users/:uid/${name}`, {
    summary: `List ${name}, in order of id`,
    params: userParams,
    query: object({
      from: fromField,
      until: untilField,
      after: idField.meta({ description: 'The `next` of the page before' }),
      limit: limitField,
    }),
    reply: object({ items: array(schema).required(), next: idField }),
    handle({ caller, query: { from, until, after = '', limit = DEFAULT_LIMIT } }) {
      const range =
        (from ?? until)
          ? validateRange({ from: from ?? ALL_DAYS.from, until: until ?? ALL_DAYS.until })
          : undefined;
      return listPage(database.query, caller.uid, entity, { range, after, limit });
    },
  });

  route(app, 'GET', url, {
    summary: `Read one of ${name}`,
    params,
    reply: schema,
    handle: async ({ caller, params: { id } }) =>
      found(await getValue(database.query, caller.uid, entity, id)),
  });

  route(app, 'PUT', url, {
    summary: `Create or replace one of ${name}`,
    params,
    body: schema.shape({ id: idField }),
    reply: schema,
    prepare,
    handle: ({ caller, params: { id }, body }) => write(caller.uid, id, () => body as Identified),
  });

  route(app, 'PATCH', url, {
    summary: `Change some fields of one of ${name}. A null removes its field`,
    params,
    body: object(),
    reply: schema,
    prepare,
    handle: ({ caller, params: { id }, body }) =>
      write(caller.uid, id, (held) => {
        const patched: Identified & Record<string, unknown> = { ...found(held), ...body };
        for (const [field, value] of Object.entries(body)) if (value === null) delete patched[field];
        return patched;
      }),
  });

  route(app, 'DELETE', url, {
    summary: `Delete one of ${name}, for good`,
    params,
    handle: async ({ caller, params: { id } }) => void (await write(caller.uid, id, () => null)),
  });
}

import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { AnyObjectSchema, InferType } from 'yup';
import { toJsonSchema } from './jsonSchema';

interface Route<Body extends AnyObjectSchema, Query extends AnyObjectSchema, Params extends AnyObjectSchema> {
  summary: string;
  body?: Body;
  query?: Query;
  params?: Params;
  /** With none, the route answers 204. */
  reply?: AnyObjectSchema;
  /** May complete the body before it is validated. */
  prepare?: (request: FastifyRequest) => void;
  handle(
    request: Omit<FastifyRequest, 'body' | 'query' | 'params'> & {
      body: InferType<Body>;
      query: InferType<Query>;
      params: InferType<Params>;
    },
  ): Promise<object | void>;
}

/** Declares a route once: its schemas give its types, its validation and its part of the OpenAPI document. */
export function route<
  Body extends AnyObjectSchema,
  Query extends AnyObjectSchema,
  Params extends AnyObjectSchema,
>(
  app: FastifyInstance,
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE',
  url: string,
  { summary, body, query, params, reply, prepare, handle }: Route<Body, Query, Params>,
): void {
  const status = reply ? 200 : 204;
  app.route({
    method,
    url,
    schema: {
      summary,
      ...(body && { body: toJsonSchema(body) }),
      ...(query && { querystring: toJsonSchema(query) }),
      ...(params && { params: toJsonSchema(params) }),
      response: {
        [status]: { description: 'Done', ...(reply ? toJsonSchema(reply) : { type: 'null' }) },
        default: { description: 'Refused or failed', $ref: 'Error#' },
      },
    },
    preValidation(request, _response, done) {
      prepare?.(request);
      done();
    },
    handler: async (request, response) => response.status(status).send(await handle(request)),
  });
}

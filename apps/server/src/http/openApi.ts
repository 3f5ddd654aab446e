import swagger from '@fastify/swagger';
import type { FastifyInstance } from 'fastify';
import { object, string } from 'yup';
import { errors } from './errors';
import { toJsonSchema } from './jsonSchema';

const errorBody = object({
  error: object({
    code: string().oneOf(Object.keys(errors)).required(),
    message: string().required(),
  }).required(),
});

export async function describeApi(app: FastifyInstance): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Connected Health Tracker', version: '1' },
      components: { securitySchemes: { token: { type: 'http', scheme: 'bearer' } } },
    },
    refResolver: { buildLocalReference: ({ $id }) => $id as string },
  });
  app.addSchema({ $id: 'Error', ...toJsonSchema(errorBody) });
  // Reply schemas only document. Serialising by them would drop the fields of a newer app.
  app.setSerializerCompiler(() => (reply) => JSON.stringify(reply));
  app.get('/openapi.json', { schema: { summary: 'This document' } }, () => Promise.resolve(app.swagger()));
}

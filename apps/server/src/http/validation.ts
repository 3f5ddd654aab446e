import { Ajv2020, type ErrorObject, type Options } from 'ajv/dist/2020';
import type { FastifyInstance } from 'fastify';
import { ApiError } from './errors';
import type { JsonSchema } from './jsonSchema';

// Text is measured and matched in UTF-16 units, as yup does on the phone.
const options: Options = { unicode: false, unicodeRegExp: false, allowUnionTypes: true, logger: false };
const exact = new Ajv2020(options);
const coercing = new Ajv2020({ ...options, coerceTypes: true });

function inWords(errors: readonly Partial<ErrorObject>[] | null | undefined, whole: string): string {
  const { instancePath = '', message = 'is not valid', params } = errors?.[0] ?? {};
  const choices = params?.allowedValues as unknown[] | undefined;
  return `${instancePath.slice(1).replaceAll('/', '.') || whole} ${message}${choices ? `: ${choices.join(', ')}` : ''}`;
}

/** Gives a function that says how a value breaks the schema, if it does. */
export function compileCheck(schema: JsonSchema): (value: unknown) => string | undefined {
  const validate = exact.compile(schema);
  return (value) => (validate(value) ? undefined : inWords(validate.errors, 'The record'));
}

function isDeeperThan(levels: number, value: unknown): boolean {
  if (typeof value !== 'object' || value === null) return false;
  return levels === 0 || Object.values(value).some((inner) => isDeeperThan(levels - 1, inner));
}

export function validateRequests(app: FastifyInstance, maxNesting: number): void {
  app.setValidatorCompiler(({ schema, httpPart }) =>
    // Ajv coerces "Infinity" to a number and then skips its bounds, so coerced values get a second pass.
    httpPart === 'body' ? exact.compile(schema) : coercing.compile({ allOf: [schema, schema] }),
  );
  app.setSchemaErrorFormatter(
    (errors, part) =>
      new ApiError(errors[0]?.keyword === 'maxItems' ? 'tooLarge' : 'invalid', {
        message: inWords(errors, `The ${part}`),
      }),
  );

  // Whatever type it claims, so that `curl -d` needs no header. No cookie is trusted, so a form can forge nothing.
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.removeAllContentTypeParsers();
  app.addContentTypeParser<string>('*', { parseAs: 'string' }, (request, text, done) => {
    if (text === '') return done(null);
    void parseJson(request, text, (error, body: unknown) => {
      const tooDeep = isDeeperThan(maxNesting, body) && `The body is nested more than ${maxNesting} deep`;
      const message = error ? 'The body is not valid JSON' : tooDeep;
      done(message ? new ApiError('invalid', { message }) : null, body);
    });
  });
}

import { connect } from 'node:net';
import { text } from 'node:stream/consumers';
import { gzipSync } from 'node:zlib';
import { createWeight, createWeightRecord } from '@health/dev/sync/sampleRecords';
import { entities } from '@health/domain/entities/registry';
import { toJsonSchema } from '@health/server/http/jsonSchema';
import { compileCheck } from '@health/server/http/validation';
import { defaultLimits } from '@health/server/limits';
import { MAX_BATCH_RECORDS } from '@health/sync/remote/remoteStore';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { startTestServer } from '../support/testServer';
import { createCredentials } from '../support/testServerClient';
import { createValueArbitrary } from './arbitraries';

const server = await startTestServer();
const user = await server.signUp();

const STAMP = createWeightRecord('a').stamp;
const createTableBody = (fields, rows) => ({
  tables: [{ entity: 'measurements', deleted: false, fields, rows }],
});
const GZIP_HEADERS = { 'content-encoding': 'gzip' };
const oversizedJson = JSON.stringify({ records: [], padding: 'x'.repeat(defaultLimits.bodyBytes) });
const createErrorBody = (code: string) => ({ error: { code, message: expect.any(String) } });
const createNestedJson = (depth: number) =>
  `{"records":[],"extra":${'['.repeat(depth - 1)}${']'.repeat(depth - 1)}}`;

test.each([
  ['malformed JSON', '{"records": [', {}, 400, 'invalid'],
  ['an empty body', '', {}, 400, 'invalid'],
  ['a null body', 'null', {}, 400, 'invalid'],
  ['a __proto__ key', '{"records":[],"__proto__":{}}', {}, 400, 'invalid'],
  ['a __proto__ table field', createTableBody(['id', '__proto__'], [[STAMP, 'a', {}]]), {}, 400, 'invalid'],
  ['a table row without an id', createTableBody(['id'], [[STAMP]]), {}, 400, 'invalid'],
  ['a table row with a malformed stamp', createTableBody(['id'], [[1, 'a']]), {}, 400, 'invalid'],
  ['invalid UTF-8', Buffer.from([0x7b, 0xff, 0xfe, 0x7d]), {}, 400, 'invalid'],
  ['nesting just over the limit', createNestedJson(defaultLimits.nesting + 1), {}, 400, 'invalid'],
  ['nesting 100,000 deep', createNestedJson(100_000), {}, 400, 'invalid'],
  ['corrupt gzip', Buffer.from('not gzip'), GZIP_HEADERS, 400, 'invalid'],
  ['truncated gzip', gzipSync('{"records":[]}').subarray(0, 15), GZIP_HEADERS, 400, 'invalid'],
  ['a body over the limit once decompressed', gzipSync(oversizedJson), GZIP_HEADERS, 413, 'tooLarge'],
  [
    'too many records',
    { records: Array(MAX_BATCH_RECORDS + 1).fill(createWeightRecord('a')) },
    {},
    413,
    'tooLarge',
  ],
  ['an unsupported encoding', '{"records":[]}', { 'content-encoding': 'br' }, 415, 'unsupported'],
])('a push with %s is rejected', async (_name, body, headers, status, code) => {
  expect(await user.sendRequest('POST', '/changes', body, headers)).toMatchObject({
    status,
    body: createErrorBody(code),
  });
});

test('nesting at the limit is accepted', async () => {
  expect((await user.sendRequest('POST', '/changes', createNestedJson(defaultLimits.nesting))).status).toBe(
    200,
  );
});

test.each([
  '/changes?cursor=abc',
  '/changes?limit=0',
  `/changes?limit=${MAX_BATCH_RECORDS + 1}`,
  '/changes?limit=Infinity',
  '/changes?limit=1&limit=2',
  '/measurements?limit=-1e999',
  '/measurements?after=%00',
  '/measurements?from=2026-02-30',
  '/measurements?from=2026-06-10&until=2026-06-10',
  '/measurements/%00',
  '/measurements/%E0%A4%A',
  '/dailySummaries',
  '/dailySummaries?from=2020-01-01&until=2026-01-01',
  '/insights?from=2026-01-01&until=2026-06-01',
])('GET %s returns 400', async (path) => {
  expect(await user.sendRequest('GET', path)).toMatchObject({
    status: 400,
    body: createErrorBody('invalid'),
  });
});

test('an unknown route returns 404 in the same error shape', async () => {
  expect(await user.sendRequest('GET', '/unknown')).toMatchObject({
    status: 404,
    body: createErrorBody('notFound'),
  });
});

async function sendRawHead(lines: string[]) {
  const socket = connect(Number(new URL(server.url).port), '127.0.0.1');
  socket.write(`${lines.join('\r\n')}\r\n\r\n`);
  const [head, body] = (await text(socket)).split('\r\n\r\n');
  return { status: Number(head.split(' ')[1]), body: JSON.parse(body) };
}

test('a Content-Length over the limit returns 413 before the body is sent', async () => {
  const head = [
    'POST /auth/sign-in HTTP/1.1',
    'Host: localhost',
    `Content-Length: ${defaultLimits.bodyBytes + 1}`,
  ];
  expect(await sendRawHead(head)).toEqual({ status: 413, body: createErrorBody('tooLarge') });
});

test('a request that is not HTTP returns 400 in the same error shape', async () => {
  expect(await sendRawHead(['not http'])).toEqual({ status: 400, body: createErrorBody('malformedHttp') });
});

test('a number that overflows to Infinity returns 400', async () => {
  const json = JSON.stringify(createWeight('a')).replace('"value":70', '"value":1e999');
  expect((await user.sendRequest('PUT', '/measurements/a', json)).status).toBe(400);
});

const badValueArbitrary = fc.oneof(
  fc.jsonValue({ maxDepth: 2 }),
  fc.constantFrom('', '\u0000', '\ud800', '2026-02-31', 1e300),
);

/** Replaces one field of each generated object with an arbitrary JSON value. */
const corruptOneField = (objects: fc.Arbitrary<object>) =>
  fc.tuple(objects, fc.nat(), badValueArbitrary).map(([object, index, badValue]) => {
    const names = Object.keys(object);
    return { ...object, [names[index % names.length]]: badValue };
  });

test.each(['sign-up', 'sign-in', 'request-reset', 'reset-password'])(
  'no body makes /auth/%s return a 5xx',
  (name) => {
    const validBody = {
      ...createCredentials(),
      phoneName: 'Phone',
      formerTokens: ['a'],
      ticket: 'a',
      code: '12345678',
    };
    const property = fc.asyncProperty(corruptOneField(fc.constant(validBody)), async (body) => {
      expect((await server.sendRequest('POST', `/auth/${name}`, body)).status).toBeLessThan(500);
    });
    return fc.assert(property, { numRuns: 40 });
  },
);

test.each(entities)('no body makes PUT $name return a 5xx', ({ name, schema }) => {
  const values = createValueArbitrary(toJsonSchema(schema));
  const property = fc.asyncProperty(fc.oneof(values, corruptOneField(values)), async (body) => {
    expect((await user.sendRequest('PUT', `/${name}/a`, { ...body, id: 'a' })).status).toBeLessThan(500);
  });
  return fc.assert(property, { numRuns: 20 });
});

test.each(entities)('the JSON Schema of $name accepts exactly what its yup schema accepts', ({ schema }) => {
  const findError = compileCheck(toJsonSchema(schema));
  const values = createValueArbitrary(toJsonSchema(schema));
  const property = fc.property(fc.oneof(values, corruptOneField(values)), (value) => {
    expect(findError(value) === undefined).toBe(schema.isValidSync(value, { strict: true }));
  });
  fc.assert(property, { numRuns: 50 });
});

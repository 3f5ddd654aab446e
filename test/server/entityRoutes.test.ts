import { createWeight, createWeightRecord, SAMPLE_AT } from '@health/dev/sync/sampleRecords';
import { pullAllRecords } from '@health/dev/sync/syncUntilIdle';
import { entities } from '@health/domain/entities/registry';
import { DAY_MS } from '@health/domain/time/durations';
import { beforeEach, expect, test } from 'vitest';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();

let user;
beforeEach(async () => {
  user = await server.signUp();
});

const listIds = async (query = '') =>
  (await user.sendRequest('GET', `/measurements${query}`)).body.items.map(({ id }) => id);

test('GET returns what PUT stored', async () => {
  await user.sendRequest('PUT', '/measurements/a', createWeight('a'));
  expect((await user.sendRequest('GET', '/measurements/a')).body).toEqual(createWeight('a'));
});

test('PUT converts an ISO 8601 time to an instant and a UTC offset', async () => {
  const body = { ...createWeight('a'), takenAt: '2026-06-10T09:00:00+02:00', utcOffsetMin: undefined };
  const response = await user.sendRequest('PUT', '/measurements/a', body);
  expect(response.body).toMatchObject({ takenAt: SAMPLE_AT, utcOffsetMin: 120 });
});

test('PUT rejects a body whose id differs from the path', async () => {
  expect((await user.sendRequest('PUT', '/measurements/a', createWeight('b'))).status).toBe(400);
});

test('PUT appears in the changes feed', async () => {
  const { cursor } = (await user.remote.pull(undefined)).value;
  await user.sendRequest('PUT', '/measurements/a', createWeight('a'));
  expect(await pullAllRecords(user.remote, cursor)).toMatchObject([{ data: createWeight('a') }]);
});

test('PATCH changes the given fields and removes those set to null', async () => {
  await user.sendRequest('PUT', '/measurements/a', createWeight('a', { note: 'after lunch' }));
  await user.sendRequest('PATCH', '/measurements/a', { value: 71, note: null });
  expect((await user.sendRequest('GET', '/measurements/a')).body).toEqual(createWeight('a', { value: 71 }));
});

test('PATCH validates the resulting record', async () => {
  await user.sendRequest('PUT', '/measurements/a', createWeight('a'));
  const { body } = await user.sendRequest('PATCH', '/measurements/a', { value: '71' });
  expect(body).toEqual({ error: { code: 'invalid', message: 'value must be number' } });
});

test.each([
  ['GET', undefined, 404],
  ['PATCH', { value: 71 }, 404],
  ['PUT', createWeight('a'), 409],
  ['DELETE', undefined, 204],
])('%s does not revive a deleted record', async (method, body, expectedStatus) => {
  await user.sendRequest('PUT', '/measurements/a', createWeight('a'));
  await user.sendRequest('DELETE', '/measurements/a');
  expect((await user.sendRequest(method, '/measurements/a', body)).status).toBe(expectedStatus);
  expect(await listIds()).toEqual([]);
});

test('a list is paged by limit and after', async () => {
  await user.remote.push({ records: ['c', 'a', 'b'].map((id) => createWeightRecord(id)) });
  const firstPage = (await user.sendRequest('GET', '/measurements?limit=2')).body;
  const lastPage = (await user.sendRequest('GET', `/measurements?limit=2&after=${firstPage.next}`)).body;
  expect(firstPage.items).toMatchObject([{ id: 'a' }, { id: 'b' }]);
  expect(lastPage).toEqual({ items: [createWeight('c')] });
});

test('a list is filtered by a half-open range of local days', async () => {
  const records = [0, 1, 2].map((age) =>
    createWeightRecord(`age${age}`, { takenAt: SAMPLE_AT - age * DAY_MS }),
  );
  await user.remote.push({ records });
  expect(await listIds('?from=2026-06-09&until=2026-06-10')).toEqual(['age1']);
});

test('a page of large records is bounded in bytes', async () => {
  const records = Array.from({ length: 600 }, (_, i) =>
    createWeightRecord(`w${i}`, { note: 'x'.repeat(2000) }),
  );
  await user.remote.push({ records });
  expect(JSON.stringify((await user.remote.pull(undefined)).value).length).toBeLessThan(600_000);
  expect(await pullAllRecords(user.remote)).toHaveLength(records.length);
});

test('a reader polling during concurrent pushes skips no record', async () => {
  const writerCount = 8;
  const pushesPerWriter = 15;
  let { cursor } = (await user.remote.pull(undefined)).value;
  let activeWriterCount = writerCount;
  const writers = Array.from({ length: writerCount }, async (_, writerIndex) => {
    for (let i = 0; i < pushesPerWriter; i++)
      await user.remote.push({ records: [createWeightRecord(`${writerIndex}-${i}`)] });
    activeWriterCount--;
  });

  const pulledRecords = [];
  while (activeWriterCount > 0) {
    const page = (await user.remote.pull(cursor)).value;
    pulledRecords.push(...page.records);
    ({ cursor } = page);
  }
  await Promise.all(writers);
  pulledRecords.push(...(await pullAllRecords(user.remote, cursor)));
  expect(pulledRecords).toHaveLength(writerCount * pushesPerWriter);
});

test('responses forbid caching', async () => {
  expect((await user.sendRequest('GET', '/measurements')).headers.get('cache-control')).toBe('no-store');
});

test('the OpenAPI document describes every field of every entity', async () => {
  const { paths } = (await server.sendRequest('GET', '/openapi.json')).body;
  for (const { name, schema } of entities) {
    const { properties } =
      paths[`/users/{uid}/${name}/{id}`].put.requestBody.content['application/json'].schema;
    expect(Object.keys(properties).sort(), name).toEqual(Object.keys(schema.fields).sort());
  }
});

test('the log names the route pattern and holds no uid, email, token or value', async () => {
  await user.sendRequest(
    'PUT',
    '/measurements/secret-id',
    createWeight('secret-id', { note: 'secret note' }),
  );
  await user.sendRequest('PUT', '/measurements/secret-id', '{"note": "secret note');
  await user.sendRequest('GET', '/secret-path');
  const expectedEntry = { method: 'PUT', route: '/users/:uid/measurements/:id', status: 200 };
  expect(server.logLines.map((line) => JSON.parse(line))).toContainEqual(
    expect.objectContaining(expectedEntry),
  );
  for (const secret of ['secret', user.uid, user.token, ...Object.values(user.credentials)]) {
    expect(server.logLines.join('')).not.toContain(secret);
  }
});

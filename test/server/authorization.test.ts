import { createWeight } from '@health/dev/sync/sampleRecords';
import { SESSION_IDLE_MS } from '@health/server/accounts/sessions';
import { expect, test } from 'vitest';
import { startTestServer } from '../support/testServer';
import { PASSWORD } from '../support/testServerClient';

const PUBLIC_ROUTES = [
  'GET /openapi.json',
  'GET /health',
  'POST /auth/sign-up',
  'POST /auth/sign-in',
  'POST /auth/request-reset',
  'POST /auth/reset-password',
];

const server = await startTestServer();
const expiredSession = await server.signUp();
server.clock.advance(SESSION_IDLE_MS);
const owner = await server.signIn(expiredSession.credentials);
const otherUser = await server.signUp();
const revokedSession = await server.signIn(owner.credentials);
await server.sendRequest('POST', '/auth/sign-out', undefined, {
  authorization: `Bearer ${revokedSession.token}`,
});

// The OpenAPI document lists every registered route, so a new route is covered automatically.
const { paths } = (await server.sendRequest('GET', '/openapi.json')).body;
const protectedRoutes = Object.entries(paths)
  .flatMap(([path, operations]) => Object.keys(operations).map((method) => `${method.toUpperCase()} ${path}`))
  .filter((route) => !PUBLIC_ROUTES.includes(route));

async function expectStatusOnRoutes(routes: string[], token: string | undefined, expectedStatus: number) {
  expect(routes.length).toBeGreaterThan(50);
  for (const route of routes) {
    const [method, path] = route.replace('{uid}', owner.uid).replace('{id}', 'a').split(' ');
    const body = method === 'GET' ? undefined : { ...createWeight('a'), password: PASSWORD };
    const { status } = await server.sendRequest(
      method,
      path,
      body,
      token && { authorization: `Bearer ${token}` },
    );
    expect(status, route).toBe(expectedStatus);
  }
}

test.each([
  ['no token', undefined],
  ['an expired token', expiredSession.token],
  ['a revoked token', revokedSession.token],
  ['a malformed token', 'not-a-token'],
  ["another user's secret under the owner's uid", otherUser.token.replace(otherUser.uid, owner.uid)],
])('every protected route returns 401 for %s', (_name, token) =>
  expectStatusOnRoutes(protectedRoutes, token, 401),
);

test("every user route returns 403 for another user's token", () => {
  const userRoutes = protectedRoutes.filter((route) => route.includes('{uid}'));
  return expectStatusOnRoutes(userRoutes, otherUser.token, 403);
});

test('two users can hold different records under the same id', async () => {
  await owner.sendRequest('PUT', '/measurements/shared', createWeight('shared', { value: 70 }));
  await otherUser.sendRequest('PUT', '/measurements/shared', createWeight('shared', { value: 90 }));
  expect((await owner.sendRequest('GET', '/measurements')).body.items).toMatchObject([{ value: 70 }]);
});

test("a user cannot sign out another user's phone by its id", async () => {
  const [{ id }] = (await owner.sendRequest('GET', '/phones')).body.items;
  await otherUser.sendRequest('DELETE', `/phones/${id}`);
  expect((await owner.sendRequest('GET', '/phones')).status).toBe(200);
});

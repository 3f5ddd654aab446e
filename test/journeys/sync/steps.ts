import { expect } from '@playwright/test';
import { PASSWORD, type Phone } from '../support/phone';

/** The account as PostgreSQL holds it, read over REST. Use it with `expect.poll`. */
export async function onServer(email: string, password = PASSWORD) {
  const serverUrl = process.env.SERVER_URL;
  const signedIn = await fetch(`${serverUrl}/auth/sign-in`, {
    method: 'POST',
    body: JSON.stringify({ email, password }),
  });
  expect(signedIn.status).toBe(200);
  const { uid, token } = await signedIn.json();
  const get = (path: string) =>
    fetch(`${serverUrl}/users/${uid}/${path}`, { headers: { authorization: `Bearer ${token}` } });

  return {
    get,
    async list(entity: string) {
      const items = [];
      for (let after = ''; ;) {
        const page = await (await get(`${entity}?limit=1000${after}`)).json();
        items.push(...page.items);
        if (!page.next) return items;
        after = `&after=${page.next}`;
      }
    },
  };
}

export const setOffline = (phone: Phone, offline: boolean) =>
  phone.panel('Network').getByLabel('Offline').setChecked(offline);

/** Syncs with the server without waiting for the next poll. Ends on the Dashboard. */
export async function syncNow(phone: Phone) {
  await phone.openTab('Dashboard');
  await phone.tap('Sync now');
}

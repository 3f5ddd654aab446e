import { expect, test } from '../support/journey';
import { onServer, setOffline, syncNow } from './steps';

test('acceptance 8: a weight added offline is visible at once, and on the server within 30 seconds of reconnecting', async ({
  phone,
}) => {
  const server = await onServer(await phone.startAsNewUser());
  await expect.poll(() => server.list('profiles')).toHaveLength(1);
  await phone.openSettings();
  await expect(phone.button('Sync, Up to date')).toBeVisible();

  await setOffline(phone, true);
  await phone.addReading('Weight', { Weight: '82,4' });
  await expect(phone.text(/82\.4/).first()).toBeVisible();
  await phone.openSettings();
  await phone.tap('Sync, Offline, 1 change waiting');
  expect(await server.list('measurements')).toEqual([]);

  await setOffline(phone, false);
  await expect
    .poll(() => server.list('measurements'), { timeout: 30_000 })
    .toMatchObject([{ type: 'weight', value: 82.4 }]);
  await expect(phone.app.getByRole('heading', { name: 'Up to date' })).toBeVisible();
});

test('a reading appears on a second phone, and deleting it there comes back to the first', async ({
  phone,
  newPhone,
}) => {
  const email = await phone.startAsNewUser();
  await phone.addReading('Blood pressure', { Systolic: 135, Diastolic: 85 });
  const server = await onServer(email);
  await expect.poll(() => server.list('measurements')).toHaveLength(2);
  await phone.openTab('Dashboard');
  await expect(phone.button(/^Blood pressure/)).toContainText('135/85');

  const second = await newPhone();
  await second.page.route('**/changes', (route) => route.abort());
  await second.signIn(` ${email.toUpperCase()} `);
  await expect(second.text('Your data has not arrived yet')).toBeVisible();
  await expect(second.text('About you')).toHaveCount(0);
  await setOffline(second, true);
  await second.page.unroute('**/changes');
  await setOffline(second, false);

  await second.tap(/^Blood pressure/);
  await second.tap(/^135\/85/);
  await second.tap(/^Delete/);

  // Once the offer to undo has run out, and by the first phone's own polling.
  await expect(phone.text('Pair a device to start')).toBeVisible({ timeout: 60_000 });
  expect(await server.list('measurements')).toEqual([]);
});

test('a refused change is explained, stays on the phone and can be sent again', async ({ phone }) => {
  const server = await onServer(await phone.startAsNewUser());
  await expect.poll(() => server.list('profiles')).toHaveLength(1);
  await phone.page.route('**/changes', (route) => route.fulfill({ status: 413 }));
  await phone.addReading('Weight', { Weight: 71 });
  await phone.openTab('Dashboard');
  await phone.tap('See why');
  await expect(phone.text('It is larger than the server allows.')).toBeVisible();

  await phone.page.unroute('**/changes');
  await phone.tap('Send them again');
  await expect(phone.app.getByRole('heading', { name: 'Up to date' })).toBeVisible();
  expect(await server.list('measurements')).toMatchObject([{ value: 71 }]);
});

test('with no server the app says so, and keeps accounts and readings through a reload', async ({
  newPhone,
}) => {
  const phone = await newPhone({ withoutServer: true, viewport: { width: 390, height: 844 } });
  await expect(phone.page.getByText('No server: local stand-ins')).toBeVisible();
  const email = await phone.startAsNewUser();
  await phone.addReading('Weight', { Weight: 71 });

  await phone.page.reload();
  await syncNow(phone);
  await phone.openSettings();
  await expect(phone.button('Sync, Up to date')).toBeVisible();
  await phone.tap('Sign out');
  await phone.signIn(email);
  await expect(phone.button(/^Weight/)).toContainText('71');
});

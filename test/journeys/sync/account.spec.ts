import { expect, test } from '../support/journey';
import { PASSWORD } from '../support/phone';
import { onServer, setOffline } from './steps';

const NEW_PASSWORD = 'a different long phrase';

/** Rejects if SQLite writes to a file while it is being read, so callers retry with `toPass`. */
const countFilesContaining = (phone, text) =>
  phone.page.evaluate(async (searchText) => {
    async function countMatches(handle) {
      if (handle.kind === 'file') return Number((await (await handle.getFile()).text()).includes(searchText));
      let matchCount = 0;
      for await (const child of handle.values()) matchCount += await countMatches(child);
      return matchCount;
    }
    return countMatches(await navigator.storage.getDirectory());
  }, text);

async function reconnect(phone) {
  await setOffline(phone, true);
  await setOffline(phone, false);
}

test('acceptance 12: deleting the account signs out, reaches a second phone and leaves an empty app', async ({
  phone,
  newPhone,
}) => {
  const email = await phone.startAsNewUser();
  await phone.addReading('Weight', { Weight: 82.4 });
  const server = await onServer(email);
  await expect.poll(() => server.list('measurements')).toHaveLength(1);
  const second = await newPhone();
  await second.signIn(email);
  await expect(second.button(/^Weight/)).toContainText('82.4');
  await expect(async () => {
    expect(await countFilesContaining(second, '"value":82.4')).toBeGreaterThan(0);
  }).toPass();

  await phone.openSettings();
  await phone.tap('Delete account');
  for (const password of ['not my password', PASSWORD]) {
    await phone.fill({ Password: password });
    await phone.tap('Delete my account');
    await phone.tap('Delete for good');
    if (password !== PASSWORD) await expect(phone.text('That is not your current password.')).toBeVisible();
  }
  await expect(phone.text('Your account was deleted')).toBeVisible();
  expect((await server.get('measurements')).status).toBe(410);

  await reconnect(second);
  await expect(second.text('Your account was deleted')).toBeVisible();
  await expect(async () => {
    for (const each of [phone, second]) expect(await countFilesContaining(each, '"value":82.4')).toBe(0);
  }).toPass();

  await phone.signIn(email);
  await expect(phone.text(/choose Create account to start a new one/)).toBeVisible();
  await phone.tap('Create account');
  await phone.onboard();
  await phone.openTab('Dashboard');
  await expect(phone.text('Pair a device to start')).toBeVisible();
  expect(await (await onServer(email)).list('measurements')).toEqual([]);
});

test('a forgotten password is reset with the emailed code', async ({ phone }) => {
  const email = await phone.startAsNewUser();
  await phone.openSettings();
  await phone.tap('Sign out');
  await phone.field('Email').waitFor();

  await setOffline(phone, true);
  await phone.signIn(email);
  await expect(phone.text(/could not be reached.*try again/)).toBeVisible();
  await setOffline(phone, false);

  await phone.tap('Forgot your password?');
  await expect(phone.field('Email')).toHaveValue(email);
  await phone.tap('Email me a code');
  const mail = await phone
    .panel('Mailbox')
    .getByText(/Your code is/)
    .textContent();
  const [, code] = /Your code is (\d+)/.exec(mail);

  await phone.fill({
    Code: code.replace(/^\d/, (digit) => (Number(digit) + 1) % 10),
    'New password': NEW_PASSWORD,
  });
  await phone.tap('Save and sign in');
  await expect(phone.text(/That code is wrong/)).toBeVisible();
  await phone.fill({ Code: `${code.slice(0, 4)} ${code.slice(4)}` });
  await phone.tap('Save and sign in');
  await expect(phone.text('Pair a device to start')).toBeVisible();
  expect(await (await onServer(email, NEW_PASSWORD)).list('profiles')).toHaveLength(1);
});

test('a phone signed out from another keeps what it had not sent, and needs the changed password', async ({
  phone,
  newPhone,
}) => {
  const email = await phone.startAsNewUser();
  await phone.openSettings();
  await expect(phone.button('Sync, Up to date')).toBeVisible();
  const second = await newPhone();
  await second.signIn(email);
  await expect(second.text('Pair a device to start')).toBeVisible();
  await setOffline(second, true);
  await second.addReading('Weight', { Weight: 69.5 });

  await phone.tap('Signed-in phones');
  await expect(phone.text(/This phone/)).toBeVisible();
  await phone.tap('Sign out');
  await phone.tap('Sign it out');
  await expect(phone.button('Sign out')).toHaveCount(0);
  await setOffline(second, false);
  await expect(second.text('Please sign in again')).toBeVisible();

  await phone.back();
  await phone.tap('Change password');
  await phone.fill({ 'Current password': PASSWORD, 'New password': 'short' });
  await phone.tap('Save');
  await expect(phone.text('Use at least 8 characters')).toBeVisible();
  await phone.fill({ 'New password': NEW_PASSWORD });
  await phone.tap('Save');
  await expect(phone.text('Password changed')).toBeVisible();

  await second.signIn(email);
  await expect(second.text(/do not match an account/)).toBeVisible();
  await second.signIn(email, NEW_PASSWORD);
  const server = await onServer(email, NEW_PASSWORD);
  await expect.poll(() => server.list('measurements')).toMatchObject([{ value: 69.5 }]);
});

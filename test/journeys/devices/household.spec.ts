import { expect, test } from '../support/journey';
import { onServer } from '../sync/steps';
import { pairBenchDevice, pressBenchButton, takeMeasurement } from './steps';

async function expectServerWeights(email: string, expectedWeights: number[]) {
  const server = await onServer(email);
  const listWeights = async () =>
    (await server.list('measurements')).filter(({ type }) => type === 'weight').map(({ value }) => value);
  await expect.poll(listWeights).toEqual(expectedWeights);
}

test('two people who share a consent scale each receive only their own weight', async ({ phone }) => {
  const firstEmail = await phone.startAsNewUser();
  await pairBenchDevice(phone, 'Scale');
  await phone.openSettings();
  await phone.tap('Sign out');

  const secondEmail = await phone.startAsNewUser({ sex: 'Female' });
  await pairBenchDevice(phone, 'Scale');
  await phone.openTab('Dashboard');
  await takeMeasurement(phone, 'Scale', { User: 1, Weight: 70.2 });
  await takeMeasurement(phone, 'Scale', { User: 2, Weight: 70.6 });
  await expect(phone.button(/^Weight, 70\.6 kg/)).toBeVisible();
  await phone.openSettings();
  await phone.tap('Sign out');

  await phone.signIn(firstEmail);
  await pressBenchButton(phone, 'Scale', 'Wake');
  await expect(phone.button(/^Weight, 70\.2 kg/)).toBeVisible();

  await expectServerWeights(firstEmail, [70.2]);
  await expectServerWeights(secondEmail, [70.6]);
});

test('a first sync with two user slots is resolved by one answer', async ({ phone }) => {
  await phone.startAsNewUser();
  await takeMeasurement(phone, 'Two-user cuff', { User: 0, Systolic: 151, Diastolic: 94 });
  await takeMeasurement(phone, 'Two-user cuff', { User: 1, Systolic: 112, Diastolic: 71 });
  await pairBenchDevice(phone, 'Two-user cuff');

  await phone.tap('Review readings');
  const ownSlot = phone.app.getByRole('group', { name: 'Is this reading yours?' }).filter({ hasText: '112' });
  await ownSlot.getByRole('button', { name: 'This is me' }).click();
  await phone.tap('Save as mine');
  await expect(phone.text('Nothing left to review')).toBeVisible();

  await phone.openTab('Dashboard');
  await phone.tap(/^Blood pressure, 112\/71 mmHg/);
  await expect(phone.button(/^\d+\/\d+ mmHg/)).toHaveCount(1);
});

test('an implausible weight stays off the dashboard card and is discarded with one tap', async ({
  phone,
}) => {
  await phone.startAsNewUser({ weightKg: 80 });
  await pairBenchDevice(phone, 'Basic scale');
  await phone.openTab('Dashboard');
  await takeMeasurement(phone, 'Basic scale', { Weight: 80.2 });
  await takeMeasurement(phone, 'Basic scale', { Weight: 25 });

  await expect(phone.text('It is far from your usual weight.')).toBeVisible();
  await expect(phone.button(/^Weight, 80\.2 kg/)).toBeVisible();
  await phone.tap('Not mine');
  await expect(phone.text('Is this reading yours?')).toHaveCount(0);
});

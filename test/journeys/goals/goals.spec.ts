import { advanceClockTo } from '../notifications/steps';
import { expect, test } from '../support/journey';
import { pairWatch, walkSteps } from '../wearables/steps';
import { openGoals, setGoal } from './steps';

test('acceptance 11: 8000 synced steps achieve a daily goal and advance its guidance', async ({
  newPhone,
}) => {
  const phone = await newPhone({ time: '2026-06-10T15:00:00+01:00' });
  await phone.startAsNewUser();
  await pairWatch(phone);
  await setGoal(phone, 'Steps', { Target: 8000 });
  await expect(phone.button(/Guidance, step 1 of 7$/)).toBeVisible();

  await walkSteps(phone, 8000);
  await expect(phone.button(/^Steps goal.* 8,000 of 8,000\ssteps today, Achieved$/)).toBeVisible();
  await expect(phone.button(/Guidance, step 2 of 7$/)).toBeVisible();
});

async function startUserWeighing90Kg(newPhone) {
  const phone = await newPhone({ time: '2026-06-01T09:00:00+01:00' });
  await phone.startAsNewUser({ weightKg: 90 });
  return phone;
}

test('an unsafe weight goal is refused with the reason until it is corrected', async ({ newPhone }) => {
  const phone = await startUserWeighing90Kg(newPhone);
  await openGoals(phone);
  await phone.tap('Add a goal');
  await phone.tap('Weight');
  await phone.fill({ Target: 55 });
  await phone.tap('Save');
  await expect(phone.text('that is underweight, a BMI under 18.5. Choose 56.7 kg or more')).toBeVisible();

  await phone.tap('Use 85.5 kg');
  await phone.choose('Yes', 'By a certain date');
  await phone.fill({ 'Due date': '2026-06-20' });
  await phone.tap('Save');
  await expect(phone.text(/more than 1.0 kg a week.*Choose 3 Jul 2026 or later/)).toBeVisible();

  await phone.fill({ 'Due date': '2026-08-31' });
  await phone.tap('Save');
  await expect(phone.text('Reach 85.5 kg by 31 Aug 2026')).toBeVisible();
});

test('a weight goal shows its progress, weekly rate and projected date from the trend', async ({
  newPhone,
}) => {
  const phone = await startUserWeighing90Kg(newPhone);
  await setGoal(phone, 'Weight', { Target: 85.5 });
  await advanceClockTo(phone, '2026-06-15T09:00:00+01:00');
  await phone.addReading('Weight', { Weight: 90, Date: '2026-06-01' });
  await phone.addReading('Weight', { Weight: 89.5, Date: '2026-06-08' });
  await phone.addReading('Weight', { Weight: 89, Date: '2026-06-15' });
  await expect(phone.text('Trend: 89.3 kg')).toBeVisible();

  await phone.openTab('Dashboard');
  const progressBar = phone.app.getByRole('progressbar', { name: 'Weight goal' });
  await expect(progressBar).toHaveAttribute('aria-valuenow', '16');

  await phone.tap('Goals');
  await phone.tap(/^Weight goal/);
  await expect(phone.text(/Falling by 0.5 kg a week.*around 7 Aug 2026/)).toBeVisible();
});

test('a goal is edited, archived, restored and deleted', async ({ newPhone }) => {
  const phone = await startUserWeighing90Kg(newPhone);
  await setGoal(phone, 'Weight', { Target: 85.5 });
  await phone.tap(/^Weight goal/);
  await phone.tap('Edit goal');
  await phone.fill({ Target: '86,5' });
  await phone.tap('Save');
  await expect(phone.text('Reach 86.5 kg')).toBeVisible();

  await phone.tap('Archive');
  await phone.tap(/^Weight, Reach 86.5 kg/);
  await phone.tap('Restore goal');
  await expect(phone.button('Edit goal')).toBeVisible();

  await phone.tap('Delete');
  await expect(phone.text('Goal deleted')).toBeVisible();
  await expect(phone.text('Set a goal')).toBeVisible();
});

import { AxeBuilder } from '@axe-core/playwright';
import { prepareEveryScreen, SCREEN_VISIT_TIME, visitEveryScreen } from '../eligibility/screenVisits';
import { expect, test } from '../support/journey';
import type { Phone } from '../support/phone';
import { findSmallTargets, findTextOverflows } from './layoutDefects';
import { setLargeText, setPhoneWidth } from './steps';

const NARROWEST_WIDTH = 320;

async function findSeriousViolations(builder: AxeBuilder) {
  const { violations } = await builder.exclude('#bench').setLegacyMode().analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

async function auditScreen(phone: Phone, screenName: string) {
  const { page } = phone;
  await expect(phone.app.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
  const defects = [
    ...(await findSeriousViolations(new AxeBuilder({ page }))),
    ...(await findSmallTargets(phone)),
    ...(await findTextOverflows(phone)),
  ];
  expect.soft(defects, `${screenName}, light`).toEqual([]);

  await page.emulateMedia({ colorScheme: 'dark' });
  await setLargeText(phone, true);
  expect.soft(await findTextOverflows(phone), `${screenName}, text at 200%`).toEqual([]);
  await setLargeText(phone, false);
  const contrastDefects = await findSeriousViolations(new AxeBuilder({ page }).withRules('color-contrast'));
  expect.soft(contrastDefects, `${screenName}, dark`).toEqual([]);
  await page.emulateMedia({ colorScheme: 'light' });
}

test('the screens before onboarding ends have no accessibility or layout defect', async ({ phone }) => {
  await setPhoneWidth(phone, NARROWEST_WIDTH);
  await expect(phone.field('Email')).toBeVisible();
  await auditScreen(phone, 'Welcome');
  await phone.tap(/^Forgot/);
  await auditScreen(phone, 'Password reset');
  await phone.tap(/^Back/);
  await phone.signUp();
  await phone.fillProfile();
  await auditScreen(phone, 'Onboarding profile');
  await phone.tap('Continue');
  await expect(phone.button('Finish')).toBeVisible();
  await auditScreen(phone, 'Onboarding disclaimer');
});

test('the empty tabs have no accessibility or layout defect', async ({ phone }) => {
  await phone.startAsNewUser();
  await setPhoneWidth(phone, NARROWEST_WIDTH);
  for (const tab of ['Dashboard', 'Activities', 'Food', 'Devices'] as const) {
    await phone.openTab(tab);
    await auditScreen(phone, tab);
  }
});

test('no screen of a full account has an accessibility or layout defect', async ({ newPhone }) => {
  test.setTimeout(900_000);
  const phone = await newPhone({ time: SCREEN_VISIT_TIME });
  await phone.startAsNewUser();
  await prepareEveryScreen(phone);
  await setPhoneWidth(phone, NARROWEST_WIDTH);
  await visitEveryScreen(phone, (routeName) => auditScreen(phone, routeName));
});

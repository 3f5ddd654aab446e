import { openGoals, setGoal } from '../goals/steps';
import { getScheduledNotifications } from '../notifications/steps';
import { expect, test } from '../support/journey';
import type { Phone } from '../support/phone';
import { trackDatabaseActivity } from './databaseActivity';
import { findDietActivityContent } from './dietActivityContent';
import {
  prepareEveryScreen,
  SCREEN_VISIT_TIME,
  screenOpeners,
  type ScreenPath,
  visitEveryScreen,
  visitScreens,
} from './screenVisits';

test('acceptance 2: at age 16 the calorie goal and activity advice are hidden, with a note', async ({
  phone,
}) => {
  const note = phone.text(/Calorie goals, diet and activity .* not suitable for people under 18/);
  await phone.startAsNewUser({ age: 16 });

  await phone.openTab('Food');
  await expect(note).toBeVisible();
  await expect(phone.button('Set a goal')).toHaveCount(0);

  await openGoals(phone);
  await expect(note).toBeVisible();
  await phone.tap('Add a goal');
  await expect(phone.app.getByRole('dialog')).toMatchAriaSnapshot(`
    - dialog:
      - /children: equal
      - heading "What is the goal for?"
      - button "Close"
      - button "Blood pressure"
      - button "Sleep"
      - button "Sleep efficiency"
  `);
});

/** A new birth year recomputes the whole history, so the order changes it only once. */
const restrictedProfiles = [
  { name: 'pregnant', birthYear: 1996, pregnant: 'Yes', diabetes: 'No' },
  { name: 'with type 1 diabetes', birthYear: 1996, pregnant: 'No', diabetes: 'Yes' },
  // Guidance is for adults only, so nothing leads to that screen.
  { name: 'aged 16', birthYear: 2010, pregnant: 'No', diabetes: 'No', skippedRouteNames: ['Guidance'] },
];

/** Metric Detail differs by metric, so each that can have diet or activity content is visited as well. */
const metricDetailPaths: Record<string, ScreenPath> = {
  Steps: ['Dashboard', /^Steps, /],
  ActiveMinutes: ['Dashboard', /^Steps, /, /^Active minutes, /],
  ActiveCalories: ['Dashboard', /^Active calories, /],
  TotalCalories: ['Dashboard', /^Total calories, /],
  CaloriesEaten: ['Dashboard', /^Calories eaten, /],
  Weight: ['Dashboard', /^Weight, /],
  BodyFat: ['Dashboard', /^Body fat, /],
  HeartRate: ['Dashboard', /^Heart rate, /],
  RestingHeartRate: ['Dashboard', /^Resting heart rate, /],
};

async function editProfile(phone: Phone, { birthYear, pregnant, diabetes }) {
  await screenOpeners.Profile(phone);
  await phone.fill({ 'Year of birth': birthYear });
  await phone.choose(pregnant, 'pregnant');
  await phone.choose(diabetes, 'diabetes');
  await phone.tap('Save');
  await expect(phone.button(/^Profile/)).toBeVisible();
}

/** Insights load after a delay, and a card's sparkline is drawn only once it has been scrolled to. */
async function revealWholeDashboard(phone: Phone) {
  const lastCard = phone.button(/^Temperature, /);
  await expect(phone.button('See all')).toBeVisible();
  await expect(async () => {
    await lastCard.scrollIntoViewIfNeeded();
    expect(await lastCard.locator('canvas').count()).toBe(1);
  }).toPass({ timeout: 60_000 });
}

async function findContentOnEveryScreen(
  phone: Phone,
  waitForQueries: () => Promise<void>,
  skippedRouteNames?: string[],
) {
  const findings = [];
  async function inspectScreen(screenName: string) {
    if (screenName === 'Dashboard') await revealWholeDashboard(phone);
    await waitForQueries();
    for (const finding of await findDietActivityContent(phone)) findings.push({ screenName, ...finding });
  }
  await visitEveryScreen(phone, inspectScreen, skippedRouteNames);
  await visitScreens(phone, Object.entries(metricDetailPaths), async (screenName) => {
    await expect(phone.app.getByRole('heading', { name: /^(Days|Readings)$/ })).toBeVisible();
    await inspectScreen(screenName);
  });
  return findings;
}

test('no screen or reminder has diet or activity content for a restricted profile', async ({ newPhone }) => {
  test.setTimeout(900_000);
  const phone = await newPhone({ time: SCREEN_VISIT_TIME });
  const dietActivityNotifications = getScheduledNotifications(phone).filter({
    hasText: /(steps|calories eaten|weight) goal/,
  });
  await phone.startAsNewUser({ age: 30, sex: 'Female', weightKg: 85 });
  await setGoal(phone, 'Calories eaten', { Target: 1900, 'Reminder time': '12:00' });
  await setGoal(phone, 'Weight', { Target: 65, 'Reminder time': '08:00' });
  await setGoal(phone, 'Blood pressure', { 'Systolic target': 129, 'Diastolic target': 79 });
  await prepareEveryScreen(phone);
  await setGoal(phone, 'Steps', { Target: 8000, 'Reminder time': '18:00' });
  const waitForQueries = await trackDatabaseActivity(phone);

  await test.step('control: every kind of content is detected for an unrestricted adult', async () => {
    const controlRouteNames = ['Dashboard', 'Insights', 'ActivityDetail', 'Food'];
    const otherRouteNames = Object.keys(screenOpeners).filter((name) => !controlRouteNames.includes(name));
    const findings = await findContentOnEveryScreen(phone, waitForQueries, otherRouteNames);
    expect(new Set(findings.map(({ kind }) => kind))).toEqual(
      new Set(['chart', 'sparkline', 'bar', 'goal', 'goalOffer', 'insight', 'range', 'advice']),
    );
    await expect(dietActivityNotifications).not.toHaveCount(0);
  });

  for (const profile of restrictedProfiles) {
    await test.step(profile.name, async () => {
      await editProfile(phone, profile);
      const findings = await findContentOnEveryScreen(phone, waitForQueries, profile.skippedRouteNames);
      expect.soft(findings).toEqual([]);
      await expect(dietActivityNotifications).toHaveCount(0);
    });
  }
});

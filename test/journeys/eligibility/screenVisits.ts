import { pairBenchDevice, takeMeasurement } from '../devices/steps';
import { setGoal } from '../goals/steps';
import { expect, test } from '../support/journey';
import type { Phone } from '../support/phone';

const SCREEN_VISIT_DAY = '2026-06-10';

/** For `newPhone`. It precedes the sample history's evening readings, so a home week has a sitting due. */
export const SCREEN_VISIT_TIME = `${SCREEN_VISIT_DAY}T19:10:00+01:00`;

type OpenScreen = (phone: Phone) => Promise<void>;

/** Opens `tab` and taps each of `buttonNames` in order. */
export const tapThrough =
  (tab: Parameters<Phone['openTab']>[0], ...buttonNames: (string | RegExp)[]): OpenScreen =>
  async (phone) => {
    await phone.openTab(tab);
    for (const name of buttonNames) await phone.button(name).first().click();
  };

const tapThroughSettings = (...buttonNames: (string | RegExp)[]) =>
  tapThrough('Dashboard', 'Settings', ...buttonNames);

/** How a user reaches each route after `prepareEveryScreen`. */
export const screenOpeners: Record<string, OpenScreen> = {
  Dashboard: tapThrough('Dashboard'),
  MetricDetail: tapThrough('Dashboard', /^Blood pressure, /),
  ReadingForm: tapThrough('Dashboard', 'Add a reading', 'Weight'),
  MarkerForm: tapThrough('Dashboard', /^Blood pressure, /, /^Add a marker/),
  MaxHeartRate: tapThrough('Dashboard', /^Heart rate, /, /^Maximum heart rate/),
  Insights: tapThrough('Dashboard', 'See all'),
  Insight: tapThrough('Dashboard', 'See all', /^Insight: /),
  Goals: tapThrough('Dashboard', 'Goals'),
  GoalDetail: tapThrough('Dashboard', 'Goals', /^Sleep goal/),
  GoalForm: tapThrough('Dashboard', 'Goals', 'Add a goal', 'Blood pressure'),
  Guidance: tapThrough('Dashboard', 'Goals', /Guidance, step/),

  Settings: tapThroughSettings(),
  Profile: tapThroughSettings(/^Profile/),
  Units: tapThroughSettings(/^Units/),
  Notifications: tapThroughSettings(/^Notifications/),
  HomeWeek: tapThroughSettings(/^Home blood pressure week/),
  HomeWeekForm: tapThroughSettings(/^Home blood pressure week/, /^Dates and reminders/),
  HomeSitting: tapThroughSettings(/^Home blood pressure week/, 'Take your evening readings'),
  Report: tapThroughSettings(/^Report/),
  Import: tapThroughSettings(/^Import from another app/),
  Restore: tapThroughSettings(/^Restore a backup/),
  Disclaimer: tapThroughSettings(/^Disclaimer/),
  SyncStatus: tapThroughSettings(/^Sync,/),
  Phones: tapThroughSettings('Signed-in phones'),
  ChangePassword: tapThroughSettings('Change password'),
  DeleteAccount: tapThroughSettings('Delete account'),

  Activities: tapThrough('Activities'),
  ActivityDetail: tapThrough('Activities', /^Run, /),
  Workout: tapThrough('Activities', /^Return to your/),
  LiveHeartRate: tapThrough('Activities', /^Live heart rate/),

  Food: tapThrough('Food'),
  FoodSearch: tapThrough('Food', 'Add food'),
  FoodEntryForm: tapThrough('Food', /\d\s(g|oz)\b.*kcal$/),
  QuickCalories: tapThrough('Food', 'Quick calories'),
  OwnFoods: tapThrough('Food', 'My foods and recipes'),
  OwnFoodForm: tapThrough('Food', 'My foods and recipes', 'New food'),
  RecipeForm: tapThrough('Food', 'My foods and recipes', 'New recipe'),

  Devices: tapThrough('Devices'),
  AddDevice: tapThrough('Devices', 'Add device'),
  PairDevice: tapThrough('Devices', 'Add device', /^Body analysis scale/),
  DeviceDetail: tapThrough('Devices', /, details$/),
  RenameDevice: tapThrough('Devices', /, details$/, /^Name/),
  ReviewInbox: tapThrough('Devices', 'Review readings'),
  ReadingTime: tapThrough('Devices', 'Review readings', 'Set the time'),
};

/** Two readings from a cuff whose clock was reset, which the app holds for review. */
async function addUndatedReadings(phone: Phone) {
  await pairBenchDevice(phone, 'Upper arm cuff');
  const cuff = phone.panel('Upper arm cuff');
  await cuff.getByLabel('In range').uncheck();
  await cuff.getByRole('button', { name: 'Remove batteries' }).click();
  await takeMeasurement(phone, 'Upper arm cuff', { Systolic: 121 });
  await takeMeasurement(phone, 'Upper arm cuff', { Systolic: 124 });
  await phone.page.clock.fastForward('10:00');
  await cuff.getByLabel('In range').check();
  await cuff.getByRole('button', { name: 'Wake' }).click();
  await expect(phone.button('Review readings')).toBeVisible();
}

async function startPausedWorkout(phone: Phone) {
  await tapThrough('Activities', 'Start an activity', 'Start', 'Pause')(phone);
  await expect(phone.button('Resume')).toBeVisible();
}

async function startHomeWeek(phone: Phone) {
  await tapThroughSettings(/^Home blood pressure week/, 'Plan a week')(phone);
  await phone.fill({ 'First day': SCREEN_VISIT_DAY });
  await phone.tap('Start the week');
  await expect(phone.button('Take your evening readings')).toBeVisible();
}

/** The records that some screens need and that no sample history contains. */
export async function addScreenPrerequisites(phone: Phone) {
  await addUndatedReadings(phone);
  await startPausedWorkout(phone);
  await startHomeWeek(phone);
  await setGoal(phone, 'Sleep', { 'Target, h': 7, 'Target, min': 0 });
}

/** Gives an onboarded account, started at `SCREEN_VISIT_TIME`, the data that makes every screen reachable. */
export async function prepareEveryScreen(phone: Phone) {
  await addScreenPrerequisites(phone);
  await phone.loadSampleHistory();
}

export async function visitEveryScreen(
  phone: Phone,
  checkScreen: (routeName: string) => Promise<void>,
  skippedRouteNames: readonly string[] = [],
) {
  for (const [routeName, openScreen] of Object.entries(screenOpeners)) {
    if (skippedRouteNames.includes(routeName)) continue;
    await test.step(routeName, async () => {
      await openScreen(phone);
      await checkScreen(routeName);
    });
  }
}

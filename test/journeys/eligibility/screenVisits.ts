import { pairBenchDevice, takeMeasurement } from '../devices/steps';
import { setGoal } from '../goals/steps';
import { expect, test } from '../support/journey';
import type { Phone } from '../support/phone';

const SCREEN_VISIT_DAY = '2026-06-10';

/** For `newPhone`. It precedes the sample history's evening readings, so a home week has a sitting due. */
export const SCREEN_VISIT_TIME = `${SCREEN_VISIT_DAY}T19:10:00+01:00`;

/** A tab, then the buttons to tap in order. */
export type ScreenPath = [tab: Parameters<Phone['openTab']>[0], ...buttonNames: (string | RegExp)[]];

/** These open a sheet. Every other button in a `ScreenPath` pushes a screen. */
const SHEET_BUTTON_NAMES: (string | RegExp)[] = ['Add a reading', 'Add a goal'];

async function tapButtons(phone: Phone, buttonNames: (string | RegExp)[]) {
  for (const name of buttonNames) await phone.button(name).first().click();
}

/** Opens `tab` and taps each of `buttonNames` in order. */
const tapThrough =
  (...[tab, ...buttonNames]: ScreenPath) =>
  async (phone: Phone) => {
    await phone.openTab(tab);
    await tapButtons(phone, buttonNames);
  };

/** How a user reaches each route after `prepareEveryScreen`. Paths with a common prefix are adjacent. */
const screenPaths: Record<string, ScreenPath> = {
  Dashboard: ['Dashboard'],
  ReadingForm: ['Dashboard', 'Add a reading', 'Weight'],
  MetricDetail: ['Dashboard', /^Blood pressure, /],
  MarkerForm: ['Dashboard', /^Blood pressure, /, /^Add a marker/],
  MaxHeartRate: ['Dashboard', /^Heart rate, /, /^Maximum heart rate/],
  Insights: ['Dashboard', 'See all'],
  Insight: ['Dashboard', 'See all', /^Insight: /],
  Goals: ['Dashboard', 'Goals'],
  GoalDetail: ['Dashboard', 'Goals', /^Sleep goal/],
  GoalForm: ['Dashboard', 'Goals', 'Add a goal', 'Blood pressure'],
  Guidance: ['Dashboard', 'Goals', /Guidance, step/],

  Settings: ['Dashboard', 'Settings'],
  Profile: ['Dashboard', 'Settings', /^Profile/],
  Units: ['Dashboard', 'Settings', /^Units/],
  Notifications: ['Dashboard', 'Settings', /^Notifications/],
  HomeWeek: ['Dashboard', 'Settings', /^Home blood pressure week/],
  HomeWeekForm: ['Dashboard', 'Settings', /^Home blood pressure week/, /^Dates and reminders/],
  HomeSitting: ['Dashboard', 'Settings', /^Home blood pressure week/, 'Take your evening readings'],
  Report: ['Dashboard', 'Settings', /^Report/],
  Import: ['Dashboard', 'Settings', /^Import from another app/],
  Restore: ['Dashboard', 'Settings', /^Restore a backup/],
  Disclaimer: ['Dashboard', 'Settings', /^Disclaimer/],
  SyncStatus: ['Dashboard', 'Settings', /^Sync,/],
  Phones: ['Dashboard', 'Settings', 'Signed-in phones'],
  ChangePassword: ['Dashboard', 'Settings', 'Change password'],
  DeleteAccount: ['Dashboard', 'Settings', 'Delete account'],

  Activities: ['Activities'],
  ActivityDetail: ['Activities', /^Run, /],
  Workout: ['Activities', /^Return to your/],
  LiveHeartRate: ['Activities', /^Live heart rate/],

  Food: ['Food'],
  FoodSearch: ['Food', 'Add food'],
  FoodEntryForm: ['Food', /\d\s(g|oz)\b.*kcal$/],
  QuickCalories: ['Food', 'Quick calories'],
  OwnFoods: ['Food', 'My foods and recipes'],
  OwnFoodForm: ['Food', 'My foods and recipes', 'New food'],
  RecipeForm: ['Food', 'My foods and recipes', 'New recipe'],

  Devices: ['Devices'],
  AddDevice: ['Devices', 'Add device'],
  PairDevice: ['Devices', 'Add device', /^Body analysis scale/],
  DeviceDetail: ['Devices', /, details$/],
  RenameDevice: ['Devices', /, details$/, /^Name/],
  ReviewInbox: ['Devices', 'Review readings'],
  ReadingTime: ['Devices', 'Review readings', 'Set the time'],
};

/** Each opens its route from any screen. */
export const screenOpeners = Object.fromEntries(
  Object.entries(screenPaths).map(([routeName, path]) => [routeName, tapThrough(...path)]),
);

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
  await tapThrough('Dashboard', 'Settings', /^Home blood pressure week/, 'Plan a week')(phone);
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

function getCommonPrefix(path: ScreenPath, otherPath: (string | RegExp)[]) {
  const mismatchIndex = path.findIndex((name, index) => String(name) !== String(otherPath[index]));
  return mismatchIndex === -1 ? path : path.slice(0, mismatchIndex);
}

/** Goes back until `targetDepth` screens remain above the tabs. */
async function popToDepth(phone: Phone, targetDepth: number) {
  // Covered screens stay in the DOM, so there is one link for each.
  const backLinks = phone.app.locator('[aria-label="Go back"]');
  for (let depth = await backLinks.count(); depth > targetDepth; depth--) {
    await backLinks.last().click();
    await expect(backLinks).toHaveCount(depth - 1);
  }
}

/** Between two paths, goes back only to their common prefix: each return to the dashboard reruns its queries. */
export async function visitScreens(
  phone: Phone,
  namedPaths: [name: string, path: ScreenPath][],
  checkScreen: (name: string) => Promise<void>,
) {
  let previousPath: (string | RegExp)[] = [];
  for (const [name, path] of namedPaths) {
    await test.step(name, async () => {
      const [tab, ...buttonNames] = path;
      const [commonTab, ...commonButtonNames] = getCommonPrefix(path, previousPath);
      const commonDepth = commonButtonNames.filter((button) => !SHEET_BUTTON_NAMES.includes(button)).length;
      if (commonTab) await popToDepth(phone, commonDepth);
      else await phone.openTab(tab);
      await tapButtons(phone, buttonNames.slice(commonButtonNames.length));
      await checkScreen(name);
    });
    previousPath = path;
  }
}

export async function visitEveryScreen(
  phone: Phone,
  checkScreen: (routeName: string) => Promise<void>,
  skippedRouteNames: readonly string[] = [],
) {
  const namedPaths = Object.entries(screenPaths).filter(([name]) => !skippedRouteNames.includes(name));
  await visitScreens(phone, namedPaths, checkScreen);
}

import { expect } from '../support/journey';
import type { Phone } from '../support/phone';

const METRICS = 'steps|active minutes|calories|calorie|kcal|sodium';
const GOAL_METRICS = `${METRICS}|calories eaten|weight|body fat|muscle|resting heart rate`;

/** Matched against each line of the accessibility tree. They do not depend on the app's own eligibility flags. */
const linePatterns = {
  chart: new RegExp(`img ".*\\b(${METRICS})\\b`, 'i'),
  goal: new RegExp(`\\b(${GOAL_METRICS}) goal\\b|against your goal`, 'i'),
  // Valid once the account has its blood pressure and sleep goals, the only others that are offered.
  goalOffer: /button "Set a goal"/,
  insight: new RegExp(`"Insight: .*\\b(${METRICS}|walking|activity|weight|burn)\\b|Your daily burn`, 'i'),
  range: /\bRange: |\b(Below|In|Above) range\b/,
  advice:
    /\b(brisk|(ten-minute|short) walk|aim to eat|cut back|lose no more|alcohol|protein a day|fibre a day)\b/i,
};

/** Graphs that are hidden from the accessibility tree. */
const getDecorativeGraphs = (phone: Phone) => ({
  sparkline: phone.button(/^(Steps|Active \w+|Total calories|Calories eaten), /).locator('canvas'),
  bar: phone.app.locator('[aria-hidden=true] > [role=progressbar]').filter({ visible: true }),
});

/** Every diet or activity graph, goal, insight, range and piece of advice on the current screen. */
export async function findDietActivityContent(phone: Phone) {
  await expect(phone.app.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
  const lines = (await phone.page.locator('#root').ariaSnapshot()).split('\n');
  const findings = Object.entries(linePatterns).flatMap(([kind, pattern]) =>
    lines.filter((line) => pattern.test(line)).map((line) => ({ kind, detail: line.trim() })),
  );
  for (const [kind, graphs] of Object.entries(getDecorativeGraphs(phone))) {
    const graphCount = await graphs.count();
    if (graphCount > 0) findings.push({ kind, detail: `${graphCount} drawn` });
  }
  return findings;
}

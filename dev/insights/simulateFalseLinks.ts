// Measures how often a user who records every metric daily would see a link within a year, when none exists.
// Usage: npx tsx dev/insights/simulateFalseLinks.ts
import { sum } from '@health/domain/lists';
import { daysEnding, daysIn } from '@health/domain/time/localDay';
import { linksOn } from './replayedDays';
import { createInsightInputs, createSeriesGenerator } from './syntheticDays';

const HISTORY_COUNT = 100;
const DAY_COUNT = 364;

const generate = createSeriesGenerator(1);

/** Generates one history of independent series and tests it on each of its days. */
function countDaysWithLink(): number {
  const { today, rollups } = createInsightInputs({
    steps: generate(DAY_COUNT, 9000, 2000, 0.3),
    activeMin: generate(DAY_COUNT, 45, 10, 0.3),
    asleepMin: generate(DAY_COUNT, 420, 45, 0.2),
    efficiencyPct: generate(DAY_COUNT, 88, 3, 0.2),
    restingHr: generate(DAY_COUNT, 58, 1.5, 0.7),
    intakeKcal: generate(DAY_COUNT, 2200, 200, 0.2),
    sodiumMg: generate(DAY_COUNT, 2600, 600, 0.2),
    systolic: generate(DAY_COUNT, 128, 5, 0.4),
    weight: generate(DAY_COUNT, 80, 0.3, 0.95),
  });
  return daysIn(daysEnding(today, DAY_COUNT)).filter((day) => linksOn(day, rollups).length > 0).length;
}

const dayCounts = Array.from({ length: HISTORY_COUNT }, countDaysWithLink);
console.log({
  historyCount: HISTORY_COUNT,
  everShowLinkPct: (100 * dayCounts.filter((count) => count > 0).length) / HISTORY_COUNT,
  daysWithLinkPct: (100 * sum(dayCounts)) / (HISTORY_COUNT * DAY_COUNT),
});

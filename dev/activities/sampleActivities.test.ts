import { daysEnding, daysIn } from '@health/domain/time/localDay';
import { expect, test } from 'vitest';
import { createManualClock } from '../node/manualClock';
import { sampleWorkoutsOn } from '../sample/sampleActivities';

test('ten years of sample history hold about 2,000 workouts', () => {
  const plan = { seed: 1, heavy: true, clock: createManualClock('2026-06-11T00:00:00Z') };
  const workoutCount = daysIn(daysEnding('2026-06-10', 3650)).flatMap((day) =>
    sampleWorkoutsOn(day, plan),
  ).length;
  expect(Math.abs(workoutCount - 2000)).toBeLessThan(100);
});

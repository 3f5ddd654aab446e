import { stableId } from '@health/domain/entities/stableId';
import type { Clock } from '@health/domain/time/clock';
import { DAY_MS } from '@health/domain/time/durations';
import { type LocalDay, midnightOf } from '@health/domain/time/localDay';
import { randomLcg, randomNormal } from 'd3-random';

/** What to invent. The same seed gives the same day, however long the history around it is. */
export interface SamplePlan {
  seed: number;
  /** Nothing is dated after its present. */
  clock: Clock;
  /** Every day in full, as the heaviest users log: four pressures, a weigh-in, eleven foods. */
  heavy: boolean;
}

export interface Dice {
  /** From 0 up to 1. */
  next: () => number;
  normal: (mean: number, deviation: number) => number;
}

export const dayNumberOf = (day: LocalDay): number => midnightOf(day) / DAY_MS;

/** Random numbers that depend only on the seed, the subject and the day. */
export function diceFor({ seed }: Pick<SamplePlan, 'seed'>, subject: string, day: LocalDay): Dice {
  const next = randomLcg(parseInt(stableId(seed, subject, day).slice(0, 8), 16));
  const standard = randomNormal.source(next)();
  return { next, normal: (mean, deviation) => mean + deviation * standard() };
}

import { groupBy, mean } from '../lists';
import type { LocalDay } from '../time/localDay';
import type { Link } from './finding';
import type { History } from './history';
import { type LinkPair, linkPairs, type Paired, pairUp } from './linkPairs';
import { smallestDifference } from './sample';
import { type Association, associationOf } from './statistics/association';
import { criticalT, marginOf } from './statistics/criticalT';

/** Well under the usual 5%, because the app asks again every day. */
const falseLinkChance = { onePair: 0.005, allPairs: 0.02 };

type Trial = Paired & Association & { pair: LinkPair };

const strengthOf = ({ slope, standardError }: Trial): number => Math.abs(slope) / standardError;

function toLink(trial: Trial, pairsTried: number): Link {
  const { pair, points, slope } = trial;
  const usualHabit = mean(points.map(({ habit }) => habit));
  const habitStep = Number(
    (2 * mean(points.map(({ habit }) => Math.abs(habit - usualHabit)))).toPrecision(2),
  );
  const margin = marginOf(trial.standardError, trial.freedom);
  return {
    ...pair,
    kind: 'link',
    habitStep,
    effect: {
      value: habitStep * slope,
      low: habitStep * (slope - margin),
      high: habitStep * (slope + margin),
    },
    points,
    dayCount: pair.timing === 'sameWeek' ? trial.dayCount : points.length,
    pairsTried,
  };
}

const isWorthSaying = ({ effect, metric }: Link): boolean =>
  Math.abs(effect.value) >= smallestDifference[metric] / 2;

export function findLinks(history: History, today: LocalDay): Link[] {
  const trials = linkPairs.flatMap((pair): Trial[] => {
    const paired = pairUp(pair, history, today);
    const association = paired && associationOf(paired.observations, paired.calendar);
    return association ? [{ pair, ...paired, ...association }] : [];
  });
  const chance = Math.min(falseLinkChance.onePair, falseLinkChance.allPairs / trials.length);
  const links = trials
    .filter((trial) => strengthOf(trial) > criticalT(chance, trial.freedom))
    .sort((a, b) => strengthOf(b) - strengthOf(a))
    .map((trial) => toLink(trial, trials.length))
    .filter(isWorthSaying);
  // Steps and active minutes tell one story, so only the stronger is kept.
  const byStory = groupBy(
    links,
    ({ habit, metric }) => `${habit === 'activeMin' ? 'steps' : habit} ${metric}`,
  );
  return [...byStory.values()].map(([strongest]) => strongest);
}

import { groupBy, mean } from '../lists';
import type { LocalDay } from '../time/localDay';
import type { Link } from './finding';
import type { History } from './history';
import { type LinkPair, linkPairs, type Paired, pairUp } from './linkPairs';
import { smallestDifference } from './sample';
import { type Association, fitAssociation } from './statistics/association';
import { criticalT, marginOf } from './statistics/criticalT';

/** Two-sided. Both are well under the usual 5%, because the test is repeated every day. */
const significanceLevels = { perPair: 0.005, familyWise: 0.015 };
const fullAlphaSampleSize = { min: 49, max: 70 };

type FittedPair = Paired & Association & { pair: LinkPair };

const computeTStatistic = ({ slope, standardError }: FittedPair): number => Math.abs(slope) / standardError;

/**
 * Limits the false positives that accumulate over daily tests. In a small sample, each new day moves the
 * t statistic a lot. A large sample is retested for as long as the app is used, and has power to spare.
 */
function getAlphaFactor({ dayCount, points }: FittedPair): number {
  const smallSampleFactor = (dayCount / fullAlphaSampleSize.min) ** 3;
  const largeSampleFactor = (fullAlphaSampleSize.max / points.length) ** 2;
  return Math.min(1, smallSampleFactor, largeSampleFactor);
}

/** Applies the Bonferroni correction for `pairCount` pairs. */
function isSignificant(fit: FittedPair, pairCount: number): boolean {
  const alpha = Math.min(significanceLevels.perPair, significanceLevels.familyWise / pairCount);
  return computeTStatistic(fit) > criticalT(alpha * getAlphaFactor(fit), fit.degreesOfFreedom);
}

function toLink(fit: FittedPair, pairsTried: number): Link {
  const { pair, points, slope } = fit;
  const meanHabit = mean(points.map(({ habit }) => habit));
  const meanAbsoluteDeviation = mean(points.map(({ habit }) => Math.abs(habit - meanHabit)));
  const habitStep = Number((2 * meanAbsoluteDeviation).toPrecision(2));
  const margin = marginOf(fit.standardError, fit.degreesOfFreedom);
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
    dayCount: pair.timing === 'sameWeek' ? fit.dayCount : points.length,
    pairsTried,
  };
}

const hasMinimumEffect = ({ effect, metric }: Link): boolean =>
  Math.abs(effect.value) >= smallestDifference[metric] / 2;

/** Links to one outcome mostly overlap, so they count as duplicates. Blood pressure keeps one per habit. */
const getDuplicateKey = ({ habit, metric }: Link): string =>
  metric === 'systolic' ? `${habit} ${metric}` : metric;

/** Returns the significant links, strongest first. */
export function findLinks(history: History, today: LocalDay): Link[] {
  const fits = linkPairs.flatMap((pair): FittedPair[] => {
    const paired = pairUp(pair, history, today);
    const association = paired && fitAssociation(paired.observations, paired.calendar);
    return association ? [{ pair, ...paired, ...association }] : [];
  });
  const links = fits
    .filter((fit) => isSignificant(fit, fits.length))
    .sort((a, b) => computeTStatistic(b) - computeTStatistic(a))
    .map((fit) => toLink(fit, fits.length))
    .filter(hasMinimumEffect);
  return [...groupBy(links, getDuplicateKey).values()].map(([strongest]) => strongest);
}

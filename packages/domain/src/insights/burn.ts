import { sampleVariance } from 'simple-statistics';
import { restingKcalPerDay } from '../energy/restingBurn';
import { mean } from '../lists';
import type { Person } from '../profile/person';
import type { Burn } from './finding';
import { type DayValue, type History, lastDays, valuesOf } from './history';
import { sampleOf } from './sample';
import { marginOf } from './statistics/criticalT';
import { computeResiduals, estimateDegreesOfFreedom, fitSlope } from './statistics/slope';

export const burnNeeds = { windowDays: 28, loggedDays: 20, weighInsEachFortnight: 4 };

/** 32.2 MJ, a rule of thumb that runs high for lean people. */
export const KCAL_PER_KG = 7700;
export const KCAL_PER_KG_SOURCE = 'Hall, Int J Obes, 2008';
/** Our own allowance for that rule being wrong for one person. */
const KCAL_PER_KG_DOUBT = 0.25;
const MAX_MARGIN_KCAL = 750;
const STEP_KCAL = 50;

function coversBothFortnights(weighIns: readonly DayValue[]): boolean {
  const later = lastDays(weighIns, burnNeeds.windowDays / 2).length;
  return Math.min(later, weighIns.length - later) >= burnNeeds.weighInsEachFortnight;
}

/** Days that were not logged are taken to be like those that were. */
function intakeMarginKcal(logged: readonly DayValue[]): number {
  const unloggedShare = 1 - logged.length / burnNeeds.windowDays;
  const standardError = Math.sqrt((unloggedShare * sampleVariance(valuesOf(logged))) / logged.length);
  return marginOf(standardError, logged.length - 1);
}

/** Energy balance: what was eaten, less what was stored as weight. */
export function estimateBurn(history: History, person: Person): Burn[] {
  const logged = lastDays(history.intakeKcal, burnNeeds.windowDays);
  const weighIns = lastDays(history.weight, burnNeeds.windowDays);
  if (logged.length < burnNeeds.loggedDays || !coversBothFortnights(weighIns)) return [];

  const [meanAgo, meanKg] = [mean(weighIns.map(({ ago }) => ago)), mean(valuesOf(weighIns))];
  const centredDays = weighIns.map(({ ago }) => meanAgo - ago);
  const centredKg = weighIns.map(({ value }) => value - meanKg);
  const degreesOfFreedom = estimateDegreesOfFreedom(centredDays, computeResiduals(centredDays, centredKg), 1);
  const kgPerDay = fitSlope(centredDays, centredKg, degreesOfFreedom);
  const storedKcal = KCAL_PER_KG * kgPerDay.slope;
  const kcal = mean(valuesOf(logged)) - storedKcal;
  const marginKcal = Math.hypot(
    KCAL_PER_KG * marginOf(kgPerDay.standardError, degreesOfFreedom),
    KCAL_PER_KG_DOUBT * storedKcal,
    intakeMarginKcal(logged),
    STEP_KCAL,
  );
  // Under the resting burn, food is likely missing from the diary, and the figure would invite eating too little.
  if (marginKcal > MAX_MARGIN_KCAL || kcal < restingKcalPerDay(person, meanKg)) return [];

  return [
    {
      kind: 'burn',
      metric: 'totalKcal',
      kcalPerDay: {
        value: STEP_KCAL * Math.round(kcal / STEP_KCAL),
        low: STEP_KCAL * Math.floor((kcal - marginKcal) / STEP_KCAL),
        high: STEP_KCAL * Math.ceil((kcal + marginKcal) / STEP_KCAL),
      },
      intake: sampleOf('intakeKcal', logged),
      weighIns,
      trend: [...weighIns.slice(0, 1), ...weighIns.slice(-1)].map((end) => ({
        ...end,
        value: meanKg + kgPerDay.slope * (meanAgo - end.ago),
      })),
      kgPerWeek: 7 * kgPerDay.slope,
    },
  ];
}

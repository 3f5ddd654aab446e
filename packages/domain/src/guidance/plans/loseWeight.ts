import { intakeFloorKcal, MOST_KG_A_WEEK, normalBandOf } from '../../goals/safety';
import { suggestGuidelineIntake } from '../../goals/suggestion';
import { roundTo } from '../../metrics/rounding';
import type { Facts, Plan } from '../plan';
import { guidanceSources } from '../sources';
import { briskWeek, fibre, protein, strength } from './sharedSteps';

const DAILY_DEFICIT_KCAL = 500;

/** Zero or negative when the user is already within an `atMost` target. */
const getRemainingKg = ({ goal, usual }: Facts): number => roundTo(usual.weight - goal.target, 1);

function describeRateOfLoss(facts: Facts): string {
  const { goal, usual, formats } = facts;
  const action = 'Choose a regular time to weigh yourself, and watch the trend rather than each reading.';
  if (getRemainingKg(facts) <= 0) return `You are within your target, so there is nothing to lose. ${action}`;

  const formatKg = (kg: number): string => formats.difference('weight', kg);
  const weekCount = Math.ceil(getRemainingKg(facts) / MOST_KG_A_WEEK);
  return `Lose no more than ${formatKg(MOST_KG_A_WEEK / 2)} to ${formatKg(MOST_KG_A_WEEK)} a week. With ${formatKg(usual.weight - goal.target)} to go, allow ${weekCount} to ${2 * weekCount} weeks or more. ${action}`;
}

function describeDailyIntake(facts: Facts): string {
  const { person, usual, formats } = facts;
  const formatKcal = (kcal: number): string => formats.metric('intakeKcal', 50 * Math.round(kcal / 50));
  const floorKcal = intakeFloorKcal(person);
  const action = `Log a few ordinary days on the Food tab to see where you stand. Do not go under ${formatKcal(floorKcal)} a day.`;
  if (getRemainingKg(facts) <= 0) return `You are within your target, so you need not eat less. ${action}`;

  if (usual.totalKcal === undefined) return `${suggestGuidelineIntake(person, formats).reason} ${action}`;
  const deficit = `${formatKcal(DAILY_DEFICIT_KCAL)} a day less than you burn`;
  const budgetKcal = usual.totalKcal - DAILY_DEFICIT_KCAL;
  return budgetKcal < floorKcal
    ? `The usual advice is to eat ${deficit}, but for you that would be too little. ${action}`
    : `Aim to eat ${deficit}, which for you is about ${formatKcal(budgetKcal)}. ${action}`;
}

export const loseWeight: Plan = {
  name: 'weight',
  uses: ['totalKcal', 'activeMin'],
  steps: [
    {
      title: 'Give yourself enough time',
      advice: describeRateOfLoss,
      caution: 'Talk to your doctor first if you have a medical condition or take regular medicine.',
      source: guidanceSources.rateOfLoss,
    },
    {
      title: 'Work out your daily calories',
      advice: describeDailyIntake,
      caution: 'Diets under 800 kcal a day are only for use under medical supervision.',
      source: guidanceSources.obesity,
    },
    protein,
    fibre,
    briskWeek,
    strength,
    {
      title: 'Decide where to stop',
      advice: ({ person, formats }) => {
        const { from = 0, until = 0 } = normalBandOf('weight', person) ?? {};
        return `At your height, the normal BMI range runs from ${formats.metric('weight', from)} to ${formats.metric('weight', until)}. Choose the weight that you want to stay at. When you get there, change this goal to a weekly “At most” one.`;
      },
      caution:
        'BMI can mislead if you are very muscular, very lean or over 65, and in some ethnic groups. It does not apply while breastfeeding.',
      source: guidanceSources.bmi,
    },
  ],
};

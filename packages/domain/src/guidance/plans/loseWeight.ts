import { intakeFloorKcal, MOST_KG_A_WEEK, normalBandOf } from '../../goals/safety';
import { roundTo } from '../../metrics/rounding';
import type { Plan } from '../plan';
import { guidanceSources } from '../sources';
import { briskWeek, fibre, protein, strength } from './sharedSteps';

export const loseWeight: Plan = {
  name: 'weight',
  uses: ['totalKcal', 'activeMin'],
  steps: [
    {
      title: 'Give yourself enough time',
      advice: ({ goal, usual, formats }) => {
        const weeks = Math.ceil(roundTo(usual.weight - goal.target, 1) / MOST_KG_A_WEEK);
        const time =
          weeks > 0
            ? ` With ${formats.difference('weight', usual.weight - goal.target)} to go, allow ${weeks} to ${2 * weeks} weeks or more.`
            : '';
        return `Lose no more than ${formats.difference('weight', MOST_KG_A_WEEK / 2)} to ${formats.difference('weight', MOST_KG_A_WEEK)} a week.${time} Choose a regular time to weigh yourself, and watch the trend rather than each reading.`;
      },
      caution: 'Talk to your doctor first if you have a medical condition or take regular medicine.',
      source: guidanceSources.rateOfLoss,
    },
    {
      title: 'Find 500 kcal a day',
      advice: ({ person, usual: { totalKcal }, formats }) => {
        const kcal = (value: number): string => formats.metric('intakeKcal', 50 * Math.round(value / 50));
        const floor = intakeFloorKcal(person);
        const budget =
          totalKcal === undefined || totalKcal - 500 < floor
            ? ''
            : `, which for you is about ${kcal(totalKcal - 500)}`;
        return `Aim to eat 500 kcal a day less than you burn${budget}. Log a few ordinary days on the Food tab, and pick what you would miss least. Do not go under ${kcal(floor)} a day.`;
      },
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
      caution: 'BMI can mislead if you are very muscular, very lean or over 65, and in some ethnic groups.',
      source: guidanceSources.bmi,
    },
  ],
};

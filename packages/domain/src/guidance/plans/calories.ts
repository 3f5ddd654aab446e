import { restingKcalPerDay } from '../../energy/restingBurn';
import { daysSharingTarget } from '../../goals/periods';
import { intakeFloorKcal } from '../../goals/safety';
import type { Facts, Plan } from '../plan';
import { guidanceSources } from '../sources';
import { ASK_ABOUT_DIET, fibre, protein } from './sharedSteps';

const dailyKcal = ({ goal }: Facts): number => goal.target / daysSharingTarget(goal);

/** By the Atwater factors: 4 kcal in a gram of carbohydrate and 9 in a gram of fat. */
const gramsAt = (share: number, kcalPerGram: 4 | 9, facts: Facts): string =>
  facts.formats.number((share * dailyKcal(facts)) / kcalPerGram);

export const calories: Plan = {
  name: 'calories',
  uses: ['intakeKcal'],
  steps: [
    {
      title: 'Log one whole day',
      advice: ({ person, usual, formats }) =>
        `Log everything that you eat and drink for one ordinary day. For scale, your body uses about ${formats.metric('totalKcal', 10 * Math.round(restingKcalPerDay(person, usual.weight) / 10))} a day at rest, and more as you move about.`,
      caution: 'That is an estimate from your age, sex, height and weight.',
      source: guidanceSources.restingBurn,
    },
    {
      title: 'Plan tomorrow’s meals',
      advice: (facts) => {
        const { person, usual, formats } = facts;
        const kcal = (value: number): string => formats.metric('intakeKcal', value);
        const lately =
          usual.intakeKcal === undefined
            ? ''
            : `, and lately you have logged about ${kcal(usual.intakeKcal)}`;
        return `Your goal is ${kcal(dailyKcal(facts))} a day${lately}. Share it between tomorrow’s meals before the day begins. Do not go under ${kcal(intakeFloorKcal(person))}, even to make up for another day.`;
      },
      caution: ASK_ABOUT_DIET,
      source: guidanceSources.obesity,
    },
    protein,
    fibre,
    {
      title: 'Cut one source of added sugar',
      advice: (facts) =>
        `Added sugar should give less than a tenth of your energy, which for you is under ${gramsAt(0.1, 4, facts)} g a day. Pick one sweet drink or snack to have less often.`,
      caution:
        'The Food tab shows all sugars, natural ones too, so its figure cannot be compared with this limit.',
      source: guidanceSources.diet,
    },
    {
      title: 'Swap one source of saturated fat',
      advice: (facts) =>
        `Saturated fat should give less than a tenth of your energy, which for you is under ${gramsAt(0.1, 9, facts)} g a day. Find the food that gives you most, and try a leaner one.`,
      caution: ASK_ABOUT_DIET,
      source: guidanceSources.diet,
    },
    {
      title: 'Check the balance of a day',
      advice: (facts) =>
        `At your target, the advised ranges are ${gramsAt(0.45, 4, facts)} to ${gramsAt(0.65, 4, facts)} g of carbohydrate and ${gramsAt(0.2, 9, facts)} to ${gramsAt(0.35, 9, facts)} g of fat a day. Compare a fully logged day, and adjust one meal.`,
      caution: ASK_ABOUT_DIET,
      source: guidanceSources.nutrients,
    },
  ],
};

import { WHO_WEEKLY_MINUTES } from '../../goals/suggestion';
import type { Facts, PlanStep } from '../plan';
import { guidanceSources } from '../sources';

export const ASK_BEFORE_EXERCISE =
  'Ask your doctor before becoming much more active, and stop if you feel unwell.';

export const ASK_ABOUT_DIET = 'If a doctor or dietitian has given you a diet, that comes first.';

export function weeklyMinutesSoFar({ usual, formats }: Facts): string {
  return usual.activeMin === undefined
    ? ''
    : `Lately you have been active for about ${formats.number(7 * usual.activeMin)} minutes a week. `;
}

function describeBriskWeek(facts: Facts): string {
  const meetsGuideline = 7 * (facts.usual.activeMin ?? 0) >= WHO_WEEKLY_MINUTES;
  const action = meetsGuideline
    ? 'You already do, so put next week’s sessions in your diary to keep it up.'
    : 'Choose five days, and put a half-hour walk or ride in your diary for each.';
  return `${weeklyMinutesSoFar(facts)}Adults are advised to have at least ${WHO_WEEKLY_MINUTES} minutes of moderate activity a week. ${action}`;
}

export const briskWeek: PlanStep = {
  title: 'Make room for five brisk half hours',
  advice: describeBriskWeek,
  caution: ASK_BEFORE_EXERCISE,
  source: guidanceSources.activity,
};

export const sitLess: PlanStep = {
  title: 'Break up your longest sit',
  advice:
    'Any movement is better than none. Find the part of your day when you sit longest and tie a short walk to it, such as during a phone call or after a meal.',
  caution: 'The guideline says to sit less, but sets no limit in hours.',
  source: guidanceSources.activity,
};

export const strength: PlanStep = {
  title: 'Add some strength work',
  advice: ({ person }) =>
    person.ageYears >= 65
      ? 'From 65, balance and strength exercises are advised on three or more days a week. Choose your three days now.'
      : 'Work all the main muscles of your legs, trunk and arms on two or more days a week. Choose your two days now.',
  caution: ASK_BEFORE_EXERCISE,
  source: guidanceSources.activity,
};

export const fibre: PlanStep = {
  title: 'Check your fibre',
  advice: ({ person: { sex, ageYears } }) => {
    const [upTo50, over50] = sex === 'male' ? [38, 30] : [25, 21];
    return `For your age and sex, the advice is ${ageYears > 50 ? over50 : upTo50} g of fibre a day. See what a fully logged day comes to on the Food tab, and swap in one food that has more.`;
  },
  caution: ASK_ABOUT_DIET,
  source: guidanceSources.nutrients,
};

export const protein: PlanStep = {
  title: 'Keep up your protein',
  advice: ({ usual, formats }) =>
    `At your weight, the advice is about ${formats.number(0.8 * usual.weight)} g of protein a day. Compare that with a fully logged day, and swap in one food that has more if you are short.`,
  caution: ASK_ABOUT_DIET,
  source: guidanceSources.nutrients,
};

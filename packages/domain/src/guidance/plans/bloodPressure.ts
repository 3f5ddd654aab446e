import { normalBandOf } from '../../goals/safety';
import { EMERGENCY_SIGNS } from '../../metrics/advice';
import type { Plan } from '../plan';
import { guidanceSources } from '../sources';
import { ASK_ABOUT_DIET, ASK_BEFORE_EXERCISE, weeklyMinutesSoFar } from './sharedSteps';

const KEEP_TREATMENT = 'Never change your medicines on your own.';
const ONLY_AN_AVERAGE = 'Such figures are averages from studies, and are no promise for any one person.';

export const bloodPressure: Plan = {
  name: 'pressure',
  uses: ['systolic', 'sodiumMg', 'activeMin'],
  steps: [
    {
      title: 'Check your cuff',
      advice:
        'Use a validated monitor with an upper-arm cuff. Measure around your arm, and check that the cuff is made for that size.',
      caution: 'Wrist monitors are less reliable.',
      source: guidanceSources.cuff,
    },
    {
      title: 'Sit the same way every time',
      advice:
        'Before your next reading, sit quietly for five minutes. Support your back, put both feet flat with your legs uncrossed, rest your arm at the height of your heart, and do not talk.',
      caution: 'One reading says little. Go by the average.',
      source: guidanceSources.homePressure,
    },
    {
      title: 'Measure for a full week',
      advice: ({ usual: { systolic, diastolic }, formats }) =>
        `${systolic && diastolic ? `Your recent average is ${formats.number(systolic)}/${formats.metric('diastolic', diastolic)}. ` : ''}For a figure that a doctor can use, take two readings each morning and evening for seven days, before any medicines. You can start a guided week from the Blood pressure screen.`,
      caution: KEEP_TREATMENT,
      source: guidanceSources.homePressure,
    },
    {
      title: 'Know when to get help',
      advice:
        'If a reading is 180 systolic or 120 diastolic or more, wait five minutes and measure again. If it is still that high, call a health professional at once. Keep their number with your cuff.',
      caution: EMERGENCY_SIGNS,
      source: guidanceSources.severePressure,
    },
    {
      title: 'Cut back on salt',
      advice: ({ usual: { sodiumMg }, formats }) =>
        `${sodiumMg === undefined ? '' : `The food that you log has about ${formats.metric('sodiumMg', sodiumMg)} of sodium a day. `}Aim for under ${formats.metric('sodiumMg', 2300)} of sodium, and ideally under ${formats.metric('sodiumMg', 1500)}. Find the saltiest thing that you eat often, and swap it.`,
      caution: ASK_ABOUT_DIET,
      source: guidanceSources.pressure,
      dietActivity: true,
    },
    {
      title: 'Eat more fruit, vegetables and whole grains',
      advice:
        'These, with low-fat dairy and less saturated fat, make up the DASH diet, which lowered blood pressure in studies. Change one meal a day to begin with.',
      caution:
        'If you have kidney disease or take medicine that retains potassium, ask your doctor before you change your diet.',
      source: `${guidanceSources.lifestyle}; ${guidanceSources.pressure}`,
      dietActivity: true,
    },
    {
      title: 'Exercise for 90 minutes a week',
      advice: (facts) =>
        `${weeklyMinutesSoFar(facts)}In people with high blood pressure, 90 to 150 minutes of aerobic exercise a week lowered the top number by about 5 to 8 mmHg. Make sure that next week has at least three half hours of it.`,
      caution: `${ONLY_AN_AVERAGE} ${ASK_BEFORE_EXERCISE}`,
      source: guidanceSources.lifestyle,
      dietActivity: true,
    },
    {
      title: 'Drink less alcohol',
      advice: ({ person }) =>
        `None is best. If you drink, keep to ${person.sex === 'male' ? 'two drinks' : 'one drink'} a day at most, where a drink is 14 g of alcohol. Choose which days will be alcohol-free this week.`,
      caution: 'If you drink heavily, ask your doctor how to cut down.',
      source: `${guidanceSources.lifestyle}; ${guidanceSources.pressure}`,
      dietActivity: true,
    },
    {
      title: 'Look at your weight',
      advice: ({ person, usual, formats }) =>
        usual.weight < (normalBandOf('weight', person)?.until ?? Infinity)
          ? 'Losing weight is advised only above the normal BMI range, and you are not above it. Weigh yourself now and then, so that you notice any change.'
          : `Above the normal BMI range, the advice is to lose at least 5%, which for you is ${formats.difference('weight', 0.05 * usual.weight)}. In studies, the top number fell by about 1 mmHg for each ${formats.difference('weight', 1)} lost. Consider setting a weight goal.`,
      caution: ONLY_AN_AVERAGE,
      source: `${guidanceSources.lifestyle}; ${guidanceSources.pressure}`,
      dietActivity: true,
    },
    {
      title: 'Settle into a routine',
      advice:
        'For the long term, a pair of readings once or twice a week is enough. Choose your days, and take the averages to your next appointment.',
      caution: KEEP_TREATMENT,
      source: guidanceSources.homePressure,
    },
  ],
};

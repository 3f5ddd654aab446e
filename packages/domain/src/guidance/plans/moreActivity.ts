import { WHO_WEEKLY_MINUTES } from '../../goals/suggestion';
import { maxHrOf } from '../../heart/zones';
import type { Facts, Plan } from '../plan';
import { guidanceSources } from '../sources';
import { ASK_BEFORE_EXERCISE, briskWeek, sitLess, strength, weeklyMinutesSoFar } from './sharedSteps';

const pulseAt = (share: number, { person, formats }: Facts): string =>
  formats.metric('hr', share * maxHrOf(person));

export const moreActivity: Plan = {
  name: 'activity',
  uses: ['activeMin'],
  steps: [
    {
      title: 'Start with three short sessions',
      advice: (facts) =>
        `${weeklyMinutesSoFar(facts)}Any amount is better than none. Add ten minutes of walking, cycling or whatever you enjoy on three days this week.`,
      caution: ASK_BEFORE_EXERCISE,
      source: guidanceSources.activity,
    },
    {
      title: 'Learn what moderate feels like',
      advice: (facts) =>
        `For you, moderate effort starts at a pulse of about ${pulseAt(0.64, facts)}, or at 100 steps a minute. Check one of them during your next session.`,
      caution:
        'The pulse is an estimate, and the step rate was measured in adults aged 21 to 60. If you take heart medicine, ask your doctor what suits you.',
      source: guidanceSources.cadence,
    },
    sitLess,
    briskWeek,
    strength,
    {
      title: 'Try a few vigorous minutes',
      advice: (facts) =>
        `A vigorous minute is worth two moderate ones, so ${WHO_WEEKLY_MINUTES / 2} a week meet the advice. For you that means a pulse from about ${pulseAt(0.77, facts)}. Try a few in the middle of a session.`,
      caution: `This step is optional. ${ASK_BEFORE_EXERCISE}`,
      source: `${guidanceSources.activity}; ${guidanceSources.cadence}`,
    },
    {
      title: 'Choose your long-term level',
      advice: (facts) =>
        `${weeklyMinutesSoFar(facts)}The advised range runs from ${WHO_WEEKLY_MINUTES} to ${2 * WHO_WEEKLY_MINUTES} moderate minutes a week. Edit your target to a level that you can keep through a busy week.`,
      caution: ASK_BEFORE_EXERCISE,
      source: guidanceSources.activity,
    },
  ],
};

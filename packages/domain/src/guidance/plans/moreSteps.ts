import { daysSharingTarget } from '../../goals/periods';
import { normalBandOf } from '../../goals/safety';
import type { Facts, Plan } from '../plan';
import { guidanceSources } from '../sources';
import { ASK_BEFORE_EXERCISE, briskWeek, sitLess, strength } from './sharedSteps';

const BRISK_STEPS_PER_MIN = 100;

function describeStepGap({ goal, usual: { steps }, formats }: Facts): string {
  const dailyTarget = goal.target / daysSharingTarget(goal);
  if (steps === undefined) {
    return `Your goal is ${formats.metric('steps', dailyTarget)} a day. Record a few ordinary days to see how far off you are. Each minute of brisk walking adds about ${formats.metric('steps', BRISK_STEPS_PER_MIN)}.`;
  }
  const missingSteps = dailyTarget - steps;
  if (missingSteps <= 0) {
    return `Your usual day already covers ${formats.metric('steps', dailyTarget)}. Find the lowest day on your Steps chart, and plan a walk for that day next week.`;
  }
  return `Your goal asks for ${formats.metric('steps', missingSteps)} more than your usual day. That is about ${formats.number(Math.ceil(missingSteps / BRISK_STEPS_PER_MIN))} min of brisk walking. Decide where it fits, in one go or in parts.`;
}

export const moreSteps: Plan = {
  name: 'steps',
  uses: ['steps', 'activeMin'],
  steps: [
    {
      title: 'Add one ten-minute walk',
      advice: ({ usual: { steps }, formats }) =>
        `Ten brisk minutes is about ${formats.metric('steps', 1000)}${steps === undefined ? '' : `, which would take your usual day from ${formats.number(steps)} to ${formats.number(steps + 1000)}`}. Pick a time that you can keep every day, and go today.`,
      caution: ASK_BEFORE_EXERCISE,
      source: guidanceSources.cadence,
    },
    sitLess,
    {
      title: 'Find your brisk pace',
      advice:
        'On your next walk, count your steps for one minute. From 100 a minute, walking counts as moderate activity. Hold that pace for as much of the walk as is comfortable.',
      caution:
        'That figure was measured in adults aged 21 to 60. If you are older, go by what is comfortable.',
      source: guidanceSources.cadence,
    },
    {
      title: 'Close the gap to your goal',
      advice: describeStepGap,
      caution: 'If the gap is large, close it a little each week.',
      source: guidanceSources.cadence,
    },
    briskWeek,
    strength,
    {
      title: 'Settle on a number you can keep',
      advice: ({ person, formats }) => {
        const from = normalBandOf('steps', person)?.from ?? 0;
        return `At your age, the benefit seen in studies levels off between ${formats.number(from)} and ${formats.metric('steps', from + 2000)} a day. Look over your past days, and edit your target if it is too easy or too hard.`;
      },
      caution: 'These studies show what goes with longer life. They cannot prove the cause.',
      source: guidanceSources.steps,
    },
  ],
};

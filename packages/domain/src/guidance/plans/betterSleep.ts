import type { Facts, Plan } from '../plan';
import { guidanceSources } from '../sources';

const NOT_FOR_DISORDERS =
  'This is not a treatment for a sleep disorder. See a doctor if poor sleep carries on.';

const habit = { caution: NOT_FOR_DISORDERS, source: guidanceSources.sleepHabits };

const ADVISED_SLEEP_MIN = 7 * 60;

function describeBedtime({ goal, usual: { asleepMin }, formats }: Facts): string {
  const guideline = 'Adults are advised to sleep 7 hours or more.';
  const targetMin = goal.metric === 'asleepMin' ? goal.target : ADVISED_SLEEP_MIN;
  if (asleepMin !== undefined && targetMin - asleepMin >= 5) {
    return `${guideline} You average ${formats.metric('asleepMin', asleepMin)}, so to get ${formats.metric('asleepMin', targetMin)}, go to bed ${formats.difference('asleepMin', targetMin - asleepMin)} earlier.`;
  }
  // A target below the guideline must not produce advice to sleep less.
  const plannedMin = Math.max(targetMin, ADVISED_SLEEP_MIN);
  return `${guideline} Count back ${formats.metric('asleepMin', plannedMin)} from your alarm, add time to fall asleep, and make that your bedtime.`;
}

export const betterSleep: Plan = {
  name: 'sleep',
  uses: ['asleepMin', 'efficiencyPct'],
  steps: [
    {
      ...habit,
      title: 'Get up at the same time every day',
      advice:
        'Choose one time that works at weekends too, and set your alarm for it for the next seven days.',
    },
    {
      title: 'Leave room for enough sleep',
      advice: describeBedtime,
      caution:
        'More than 9 hours can suit young adults, illness or catching up. For others, its effect is not known.',
      source: guidanceSources.sleepDuration,
    },
    {
      ...habit,
      title: 'Put screens away before bed',
      advice:
        'Switch off the television, tablet and phone 30 minutes before bedtime. Decide now what you will do instead.',
    },
    {
      ...habit,
      title: 'Make the bedroom quiet and cool',
      advice: 'Tonight, notice any noise or warmth that bothers you in bed. Put one of them right tomorrow.',
    },
    {
      ...habit,
      title: 'Watch what you have in the evening',
      advice:
        'Have no caffeine from late afternoon, and no alcohol or large meal before bed. Try it for a week and compare your nights.',
      dietActivity: true,
    },
    {
      ...habit,
      title: 'Do not lie awake',
      advice:
        'If you are still awake after 20 minutes, get out of bed for a while. Have somewhere comfortable ready to sit.',
    },
    {
      title: 'See how your nights are going',
      advice: ({ usual: { efficiencyPct }, formats }) =>
        `Signs of good sleep are dropping off within 30 minutes, waking for over five minutes at most once, and sleeping for 85% or more of your time in bed.${efficiencyPct === undefined ? '' : ` Lately you have slept for ${formats.metric('efficiencyPct', efficiencyPct)} of it.`} Look over last week, and keep the habits that suited you.`,
      caution: `A watch only estimates sleep. ${NOT_FOR_DISORDERS}`,
      source: guidanceSources.sleepQuality,
    },
  ],
};

import type { Plan } from '../plan';
import { guidanceSources } from '../sources';

const NOT_FOR_DISORDERS =
  'This is not a treatment for a sleep disorder. See a doctor if poor sleep carries on.';

const habit = { caution: NOT_FOR_DISORDERS, source: guidanceSources.sleepHabits };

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
      advice: ({ goal, usual: { asleepMin }, formats }) => {
        const wanted = goal.metric === 'asleepMin' ? goal.target : 7 * 60;
        const short = asleepMin !== undefined && wanted - asleepMin >= 5;
        return `Adults are advised to sleep 7 hours or more. ${
          short
            ? `You average ${formats.metric('asleepMin', asleepMin)}, so to get ${formats.metric('asleepMin', wanted)}, go to bed ${formats.difference('asleepMin', wanted - asleepMin)} earlier.`
            : `Count back ${formats.metric('asleepMin', wanted)} from your alarm, add time to fall asleep, and make that your bedtime.`
        }`;
      },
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
        `Signs of good sleep are dropping off within 30 minutes, waking at most once, and sleeping for 85% of your time in bed.${efficiencyPct === undefined ? '' : ` Lately you have slept for ${formats.metric('efficiencyPct', efficiencyPct)} of it.`} Look over last week, and keep the habits that suited you.`,
      caution: `A watch only estimates sleep. ${NOT_FOR_DISORDERS}`,
      source: guidanceSources.sleepQuality,
    },
  ],
};

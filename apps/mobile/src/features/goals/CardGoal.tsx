import { addsUp } from '@health/domain/goals/goal';
import type { MetricId } from '@health/domain/metrics/catalogue';
import type { ReactNode } from 'react';
import { listStatuses } from '../../data/goals/goalQueries';
import { useUser } from '../shell/contexts';
import { useLive } from '../shell/useLive';
import { GoalProgress } from './GoalProgress';
import { describeProgress, directionLabels, targetText } from './wording';

export function CardGoal({ metric }: { metric: MetricId }): ReactNode {
  const { person, today, formats } = useUser();
  return useLive(listStatuses, person, today, metric).value?.map((status) => {
    const { goal } = status;
    // A total's progress already names its target.
    const targetLine = addsUp(goal)
      ? ''
      : `${directionLabels[goal.direction].toLowerCase()} ${targetText(goal.metric, goal, formats)}\n`;
    return (
      <GoalProgress
        key={goal.id}
        status={status}
        caption={`Goal: ${targetLine}${describeProgress(status, formats)}`}
      />
    );
  });
}

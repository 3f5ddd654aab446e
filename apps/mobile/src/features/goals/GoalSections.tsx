import { canHaveGoal } from '@health/domain/goals/goalMetrics';
import type { ReactNode } from 'react';
import { listStatuses } from '../../data/goals/goalQueries';
import { ListGroup } from '../../ui/ListGroup';
import { ListRow } from '../../ui/ListRow';
import type { MetricSectionProps } from '../metrics/sectionProps';
import { useUser } from '../shell/contexts';
import { useAppNavigation } from '../shell/navigation';
import { useLive } from '../shell/useLive';
import { GoalCard } from './GoalCard';
import { WeightTrendCard } from './WeightTrendCard';

export function GoalSections({ metric }: MetricSectionProps): ReactNode {
  const navigation = useAppNavigation();
  const { person, today } = useUser();
  const statuses = useLive(listStatuses, person, today, metric).value;
  if (!canHaveGoal(metric, person)) return null;
  return (
    <>
      {metric === 'weight' && <WeightTrendCard />}
      {statuses?.map((status) => (
        <GoalCard key={status.goal.id} status={status} />
      ))}
      {statuses?.length === 0 && (
        <ListGroup>
          <ListRow
            icon="flag-outline"
            title="Set a goal"
            onPress={() => navigation.navigate('GoalForm', { metric })}
          />
        </ListGroup>
      )}
    </>
  );
}

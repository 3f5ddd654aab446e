import { type ReactNode, useState } from 'react';
import { listGoals, listStatuses } from '../../data/goals/goalQueries';
import { listOpenPlans } from '../../data/guidance/guidanceQueries';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { ListScreen } from '../../ui/screen/ListScreen';
import { Section } from '../../ui/Section';
import { Spinner } from '../../ui/Spinner';
import { useUser } from '../shell/contexts';
import { DietActivityNotice } from '../shell/DietActivityNotice';
import type { ScreenProps } from '../shell/navigation';
import { useLive } from '../shell/useLive';
import { GoalCard } from './GoalCard';
import { GoalMetricRow, GoalMetricSheet } from './GoalMetricSheet';
import { describeGoal } from './wording';

export function GoalsScreen({ navigation }: ScreenProps<'Goals'>): ReactNode {
  const { person, today, formats } = useUser();
  const statuses = useLive(listStatuses, person, today).value;
  const plans = useLive(listOpenPlans, person, today).value;
  const archived = useLive(listGoals, person, 'archived').value;
  const [adding, setAdding] = useState(false);
  const loaded = statuses && plans && archived;

  const header = loaded && (
    <>
      {statuses.length === 0 && (
        <EmptyState
          icon="flag-outline"
          title="Set a goal"
          message="Choose something to work towards. You will get a suggested target, and see your progress on the dashboard."
        />
      )}
      {statuses.map((status) => (
        <GoalCard
          key={status.goal.id}
          status={status}
          guidance={plans.find(({ goal }) => goal.id === status.goal.id)}
        />
      ))}
      <DietActivityNotice />
      {archived.length > 0 && <Section title="Archived" />}
    </>
  );

  return (
    <>
      <ListScreen
        header={header ?? <Spinner />}
        items={loaded ?? []}
        renderItem={(goal) => (
          <GoalMetricRow
            metric={goal.metric}
            subtitle={describeGoal(goal, formats)}
            onPress={() => navigation.navigate('GoalDetail', { goalId: goal.id })}
          />
        )}
        footer={<Button label="Add a goal" icon="plus" onPress={() => setAdding(true)} />}
      />
      {adding && (
        <GoalMetricSheet
          onChoose={(metric) => navigation.navigate('GoalForm', { metric })}
          onClose={() => setAdding(false)}
        />
      )}
    </>
  );
}

import { type ReactNode, useState } from 'react';
import { getGoalFormData } from '../../data/goals/goalFormData';
import { useUser } from '../shell/contexts';
import { type ScreenProps, useTitle } from '../shell/navigation';
import { useLive } from '../shell/useLive';
import { GoalForm } from './GoalForm';
import { GoalGone } from './GoalGone';
import { GoalMetricSheet } from './GoalMetricSheet';

export function GoalFormScreen({ route, navigation }: ScreenProps<'GoalForm'>): ReactNode {
  const { metric, goalId } = route.params;
  const { profile, person, today, formats } = useUser();
  const { loaded, value: data } = useLive(getGoalFormData, profile, metric, goalId, today);
  const [choosing, setChoosing] = useState(false);
  useTitle(goalId ? 'Edit goal' : 'New goal');
  if (!data) return <GoalGone loaded={loaded} />;
  return (
    <>
      <GoalForm
        key={data.metric}
        setting={{ ...data, person, today, formats }}
        onChangeMetric={() => setChoosing(true)}
      />
      {choosing && (
        <GoalMetricSheet
          onChoose={(chosen) => navigation.setParams({ metric: chosen })}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
}

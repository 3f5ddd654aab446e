import { canHaveGoal, type GoalMetricId, goalMetricIds } from '@health/domain/goals/goalMetrics';
import { titleOf } from '@health/domain/metrics/catalogue';
import type { ReactNode } from 'react';
import { ListGroup } from '../../ui/ListGroup';
import { ListRow } from '../../ui/ListRow';
import { Sheet } from '../../ui/Sheet';
import type { PressHandler } from '../../ui/Touchable';
import { appearanceOf } from '../metrics/appearance';
import { useUser } from '../shell/contexts';

export function GoalMetricRow({
  metric,
  ...row
}: {
  metric: GoalMetricId;
  subtitle?: string;
  onPress: PressHandler;
}): ReactNode {
  const { icon, color } = appearanceOf[metric];
  return <ListRow title={titleOf(metric)} icon={icon} iconColor={color} {...row} />;
}

interface Props {
  onChoose: (metric: GoalMetricId) => void;
  onClose: () => void;
}

export function GoalMetricSheet({ onChoose, onClose }: Props): ReactNode {
  const { person } = useUser();
  function choose(metric: GoalMetricId): void {
    onClose();
    onChoose(metric);
  }
  return (
    <Sheet title="What is the goal for?" onClose={onClose}>
      <ListGroup>
        {goalMetricIds
          .filter((metric) => canHaveGoal(metric, person))
          .map((metric) => (
            <GoalMetricRow key={metric} metric={metric} onPress={() => choose(metric)} />
          ))}
      </ListGroup>
    </Sheet>
  );
}

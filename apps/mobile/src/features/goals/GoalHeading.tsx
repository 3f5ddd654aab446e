import type { Goal } from '@health/domain/goals/goal';
import { titleOf } from '@health/domain/metrics/catalogue';
import type { ReactNode } from 'react';
import { IconDisc } from '../../ui/Icon';
import { Row, Stack } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { useIsLargeText } from '../../ui/useIsLargeText';
import { appearanceOf } from '../metrics/appearance';
import { useUser } from '../shell/contexts';
import { describeGoal } from './wording';

export function GoalHeading({ goal }: { goal: Goal }): ReactNode {
  const { formats } = useUser();
  const isLargeText = useIsLargeText();
  const { icon, color } = appearanceOf[goal.metric];
  return (
    <Row gap="m">
      {!isLargeText && <IconDisc name={icon} color={color} size={44} />}
      <Stack gap="none" grow>
        <Text variant="label" color={color}>
          {titleOf(goal.metric)}
        </Text>
        <Text variant="strong">{describeGoal(goal, formats)}</Text>
      </Stack>
    </Row>
  );
}

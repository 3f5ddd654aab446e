import type { GoalStatus } from '@health/domain/goals/goalStatus';
import { titleOf } from '@health/domain/metrics/catalogue';
import type { ReactNode } from 'react';
import { Badge } from '../../ui/Badge';
import { Row, Stack } from '../../ui/layout';
import { ProgressBar } from '../../ui/ProgressBar';
import { Text } from '../../ui/Text';
import { appearanceOf } from '../metrics/appearance';
import { verdictOf } from './wording';

export function GoalProgress({ status, caption }: { status: GoalStatus; caption: string }): ReactNode {
  const { goal, fraction } = status;
  const verdict = verdictOf(status);
  return (
    <Stack gap="s">
      {fraction !== undefined && (
        <ProgressBar
          label={`${titleOf(goal.metric)} goal`}
          fraction={fraction}
          color={appearanceOf[goal.metric].color}
        />
      )}
      <Row wrap justify="space-between">
        <Text variant="caption" color="muted" style={{ flexGrow: 1, flexBasis: '55%' }}>
          {caption}
        </Text>
        {verdict && <Badge {...verdict} />}
      </Row>
    </Stack>
  );
}

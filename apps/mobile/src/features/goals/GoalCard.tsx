import type { GoalStatus } from '@health/domain/goals/goalStatus';
import { recurs } from '@health/domain/goals/periods';
import type { Guidance } from '@health/domain/guidance/guidance';
import { titleOf } from '@health/domain/metrics/catalogue';
import type { ReactNode } from 'react';
import { Card } from '../../ui/Card';
import { ListGroup } from '../../ui/ListGroup';
import { GuidanceRow } from '../guidance/GuidanceRow';
import { spoken } from '../metrics/wording';
import { useUser } from '../shell/contexts';
import { useAppNavigation } from '../shell/navigation';
import { GoalHeading } from './GoalHeading';
import { GoalProgress } from './GoalProgress';
import { describeGoal, describeProgress, periodNoun, verdictOf } from './wording';

export function GoalCard({ status, guidance }: { status: GoalStatus; guidance?: Guidance }): ReactNode {
  const navigation = useAppNavigation();
  const { formats } = useUser();
  const { goal, streak } = status;
  const run = recurs(goal) && streak > 1 ? `\n${formats.number(streak)} ${periodNoun(goal)}s in a row` : '';
  const progress = describeProgress(status, formats) + run;
  return (
    <ListGroup>
      <Card
        label={spoken(
          `${titleOf(goal.metric)} goal`,
          describeGoal(goal, formats),
          progress,
          verdictOf(status)?.label,
        )}
        onPress={() => navigation.navigate('GoalDetail', { goalId: goal.id })}
      >
        <GoalHeading goal={goal} />
        <GoalProgress status={status} caption={progress} />
      </Card>
      {guidance && <GuidanceRow guidance={guidance} />}
    </ListGroup>
  );
}

import type { GoalStatus } from '@health/domain/goals/goalStatus';
import { hasEnoughDays, isOnTarget } from '@health/domain/goals/judgePeriod';
import { recurs } from '@health/domain/goals/periods';
import { getUnsafeDateReason, getUnsafeTargetReason } from '@health/domain/goals/safety';
import type { ReactNode } from 'react';
import { Card } from '../../ui/Card';
import { Row } from '../../ui/layout';
import { Notice } from '../../ui/Notice';
import { Stat } from '../../ui/Stat';
import { Text } from '../../ui/Text';
import { type OnboardedUser, useUser } from '../shell/contexts';
import { GoalHeading } from './GoalHeading';
import { GoalProgress } from './GoalProgress';
import { FastLossNotice } from './WeightTrendCard';
import { describePace, describeProgress, levelNoun, periodNoun } from './wording';

function GoalStats({ status }: { status: GoalStatus }): ReactNode {
  const { formats } = useUser();
  const { goal, streak, bestStreak, metCount, periodCount } = status;
  const figure = (label: string, value?: number, diastolic?: number): ReactNode => (
    <Stat label={label} parts={formats.figure(goal.metric, { [goal.metric]: value, diastolic })} />
  );
  const count = (
    label: string,
    value: number,
    unit = periodNoun(goal) + (value === 1 ? '' : 's'),
  ): ReactNode => <Stat label={label} parts={[{ number: formats.number(value), unit }]} />;
  if (goal.direction === 'reach') {
    return (
      <Row wrap align="stretch">
        {figure('Started at', goal.startValue, goal.partnerStartValue)}
        {figure('Target', goal.target, goal.partnerTarget)}
      </Row>
    );
  }
  return (
    recurs(goal) && (
      <Row wrap align="stretch">
        {goal.state === 'active' && count('Streak', streak)}
        {count('Best', bestStreak)}
        {periodCount > 0 && count('Met', metCount, `of ${formats.number(periodCount)}`)}
      </Row>
    )
  );
}

function notesOn(
  { goal, state, current: { amount }, pace, projectedDay }: GoalStatus,
  { formats }: OnboardedUser,
): string {
  const level = amount && 'recent' in amount ? amount : undefined;
  const unconfirmed =
    level && (!hasEnoughDays(level) || (goal.direction === 'reach' && isOnTarget(goal, level)));
  return [
    pace && describePace(goal.metric, pace, formats),
    projectedDay && `At this rate you would get there around ${formats.day(projectedDay)}.`,
    level && `This goal goes by your ${levelNoun(goal.metric)}, never by one reading.`,
    unconfirmed &&
      state === 'active' &&
      'That takes three measured days in four weeks, two of them on target.',
    goal.direction === 'atMost' &&
      `A limit counts as met once ${recurs(goal) ? `the ${periodNoun(goal)} is over` : 'its date has passed'}.`,
  ]
    .filter(Boolean)
    .join(' ');
}

/** A goal that was safe when it was set can fall behind, or outlive the profile that it was checked against. */
function warningOn(
  { goal, state, current }: GoalStatus,
  { person, today, formats }: OnboardedUser,
): string | undefined {
  const weightKg = state === 'active' ? current.amount?.value : undefined;
  return (
    getUnsafeTargetReason(goal, person, formats) ??
    (weightKg ? getUnsafeDateReason(goal, weightKg, today, formats) : undefined)
  );
}

export function GoalStanding({ status }: { status: GoalStatus }): ReactNode {
  const user = useUser();
  const { formats } = user;
  const { goal, state } = status;
  if (goal.state === 'archived') {
    const outcome = recurs(goal) ? '' : `${state === 'achieved' ? 'Achieved' : 'Not achieved'}. `;
    return (
      <Card>
        <GoalHeading goal={goal} />
        <Text color="muted">{`${outcome}Archived${goal.archivedOn ? ` on ${formats.day(goal.archivedOn)}` : ''}.`}</Text>
        <GoalStats status={status} />
      </Card>
    );
  }
  const notes = notesOn(status, user);
  const warning = warningOn(status, user);
  return (
    <>
      <Card>
        <GoalHeading goal={goal} />
        <GoalProgress status={status} caption={describeProgress(status, formats)} />
        <GoalStats status={status} />
        {notes ? <Text variant="caption">{notes}</Text> : null}
      </Card>
      {warning ? <Notice kind="warning" title="Please edit this goal" message={`${warning}.`} /> : null}
      {goal.metric === 'weight' && <FastLossNotice pace={status.pace} />}
    </>
  );
}

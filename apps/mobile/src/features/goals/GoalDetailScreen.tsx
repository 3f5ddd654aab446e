import type { Goal } from '@health/domain/goals/goal';
import { isOngoing } from '@health/domain/goals/goalStatus';
import type { Outcome, PeriodResult } from '@health/domain/goals/judgePeriod';
import type { Verdict } from '@health/domain/metrics/judge';
import { readingKindOf } from '@health/domain/readings/readingKind';
import { MINUTE_MS } from '@health/domain/time/durations';
import { type ReactNode, useState } from 'react';
import { getGoalDetail } from '../../data/goals/goalDetail';
import { Badge } from '../../ui/Badge';
import { Button } from '../../ui/Button';
import { useFeedback } from '../../ui/feedback/feedback';
import { Row } from '../../ui/layout';
import { ListGroup } from '../../ui/ListGroup';
import { ListRow } from '../../ui/ListRow';
import { ListScreen } from '../../ui/screen/ListScreen';
import { Section } from '../../ui/Section';
import { GuidanceRow } from '../guidance/GuidanceRow';
import { ReminderBlockedNotice } from '../notifications/PermissionNotice';
import { useAccount, useUser } from '../shell/contexts';
import type { ScreenProps } from '../shell/navigation';
import { useLive } from '../shell/useLive';
import { useOfferUndo } from '../shell/useOfferUndo';
import { GoalGone } from './GoalGone';
import { GoalStanding } from './GoalStanding';
import { amountText, targetText } from './wording';

const PAGE_SIZE = 14;

const verdicts: Record<Outcome, Verdict> = {
  met: { label: 'Met', tone: 'normal' },
  missed: { label: 'Not met', tone: 'neutral' },
  open: { label: 'Under way', tone: 'low' },
  tooLittleData: { label: 'No data', tone: 'neutral' },
  paused: { label: 'Archived', tone: 'neutral' },
};

function PeriodRow({ goal, result }: { goal: Goal; result: PeriodResult }): ReactNode {
  const { today, formats } = useUser();
  const { range, outcome, target, amount } = result;
  const hadOtherTarget =
    target && (target.target !== goal.target || target.partnerTarget !== goal.partnerTarget);
  const targetSuffix = hadOtherTarget ? `, target then ${targetText(goal.metric, target, formats)}` : '';
  const figures = amount && `${amountText(goal.metric, amount, formats)}${targetSuffix}`;
  return (
    <ListRow
      title={goal.period === 'daily' ? formats.relativeDay(range.from, today) : formats.dayRange(range)}
      subtitle={amount && outcome === 'tooLittleData' ? 'Too few readings' : (figures ?? 'Nothing recorded')}
      trailing={<Badge {...verdicts[outcome]} />}
    />
  );
}

export function GoalDetailScreen({ route, navigation }: ScreenProps<'GoalDetail'>): ReactNode {
  const { goalId } = route.params;
  const { goals } = useAccount();
  const { person, today, formats } = useUser();
  const offerUndo = useOfferUndo();
  const { confirm } = useFeedback();
  const [periodCount, setPeriodCount] = useState(PAGE_SIZE);
  const { loaded, value: detail } = useLive(getGoalDetail, person, goalId, today, periodCount);
  if (!detail) return <GoalGone loaded={loaded} />;

  const { status, guidance, past } = detail;
  const { goal } = status;
  const { metric, reminderMinute } = goal;
  const active = goal.state === 'active';
  const ongoing = active && isOngoing(status);
  const kind = readingKindOf(metric);
  const edit = (): void => navigation.navigate('GoalForm', { metric, goalId });

  async function restoreGoal(): Promise<void> {
    const result = await goals.restore(goalId);
    if (result.ok) return;
    const isConfirmed = await confirm({
      title: 'Replace your current goal?',
      message: 'You already have this kind of goal. It will be archived, and this one will take its place.',
      confirmLabel: 'Replace',
    });
    if (!isConfirmed) return;
    await goals.archive(result.failure.duplicateGoalId);
    await restoreGoal();
  }

  async function archiveGoal(): Promise<void> {
    await goals.archive(goalId);
    offerUndo('Goal archived', restoreGoal);
    navigation.goBack();
  }

  async function remove(): Promise<void> {
    navigation.goBack();
    offerUndo('Goal deleted', await goals.remove(goalId));
  }

  const header = (
    <>
      <GoalStanding status={status} />
      {ongoing && reminderMinute !== undefined && <ReminderBlockedNotice kind="goal_reminder" />}
      <ListGroup>
        {ongoing && guidance && <GuidanceRow guidance={guidance} />}
        {ongoing && kind && (
          <ListRow
            icon="plus"
            title="Add a reading"
            onPress={() => navigation.navigate('ReadingForm', { kind })}
          />
        )}
        <ListRow
          icon="chart-line"
          title="See the chart"
          onPress={() => navigation.navigate('MetricDetail', { metric })}
        />
        {ongoing && (
          <ListRow
            icon="bell-outline"
            title="Reminder"
            value={
              reminderMinute === undefined ? 'Off' : formats.wallTime(reminderMinute * MINUTE_MS, 'time')
            }
            onPress={edit}
          />
        )}
      </ListGroup>
      <Row wrap>
        {active && (
          <Button label="Archive" icon="archive-outline" variant="secondary" grow onPress={archiveGoal} />
        )}
        <Button label="Delete" icon="trash-can-outline" variant="danger" grow onPress={remove} />
      </Row>
      {past.length > 0 && <Section title={goal.period === 'daily' ? 'Past days' : 'Past weeks'} />}
    </>
  );

  return (
    <ListScreen
      header={header}
      items={past.map((result) => ({ id: result.range.from, result }))}
      renderItem={({ result }) => <PeriodRow goal={goal} result={result} />}
      onEndReached={() => past.length >= periodCount && setPeriodCount(periodCount + PAGE_SIZE)}
      footer={
        active ? (
          <Button label="Edit goal" icon="pencil-outline" onPress={edit} />
        ) : (
          <Button label="Restore goal" icon="restore" onPress={restoreGoal} />
        )
      }
    />
  );
}

import { daysOfHomeWeek } from '@health/domain/doctor/homeWeek';
import type { WeekProgress } from '@health/domain/doctor/weekProgress';
import { describeShortfall } from '@health/domain/doctor/wording';
import type { ReactNode } from 'react';
import { getWeekProgress, listHomeWeeks } from '../../data/doctor/homeWeekQueries';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { ListGroup } from '../../ui/ListGroup';
import { ListRow } from '../../ui/ListRow';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/screen/Screen';
import { Section } from '../../ui/Section';
import { Spinner } from '../../ui/Spinner';
import { ReminderBlockedNotice } from '../notifications/PermissionNotice';
import { useUser } from '../shell/contexts';
import { type ScreenProps, useAppNavigation } from '../shell/navigation';
import { useLive } from '../shell/useLive';
import { PostureTips } from './PostureTips';
import { useWeekStatus } from './useWeekStatus';
import { WeekGrid } from './WeekGrid';
import { WeekHeadline } from './WeekHeadline';
import { WeekResultCard } from './WeekResultCard';

const WEEKS_LISTED = 13;

function Week({ progress }: { progress: WeekProgress }): ReactNode {
  const navigation = useAppNavigation();
  const { today, formats } = useUser();
  const status = useWeekStatus(progress);
  const weeks = useLive(listHomeWeeks, WEEKS_LISTED).value ?? [];
  const { week, result } = progress;
  const { due, over } = status;
  const hasReminders = (week.morningMinute ?? week.eveningMinute) !== undefined;
  const others = weeks.filter(({ id }) => id !== week.id);
  const openReport = (): void => navigation.navigate('Report', { range: daysOfHomeWeek(week) });

  const measure = due && (
    <Button
      label={`Take your ${due.part} readings`}
      onPress={() => navigation.navigate('HomeSitting', { weekId: week.id, slot: due })}
    />
  );
  return (
    <Screen
      footer={
        over ? <Button label="Make a report" icon="file-document-outline" onPress={openReport} /> : measure
      }
    >
      <Card>
        <WeekHeadline progress={progress} status={status} />
      </Card>
      {over && result && <WeekResultCard result={result} over />}
      {over && !result && (
        <Notice kind="warning" title="Too few readings" message={describeShortfall(progress, formats)} />
      )}
      <WeekGrid progress={progress} due={due} />
      {!over && hasReminders && <ReminderBlockedNotice kind="home_week" />}
      {!over && result && <WeekResultCard result={result} over={false} />}
      {!over && !result && <Notice title="No average yet" message={describeShortfall(progress, formats)} />}
      <ListGroup>
        <ListRow
          icon="pencil-outline"
          title="Add an earlier reading"
          onPress={() => navigation.navigate('ReadingForm', { kind: 'systolic' })}
        />
        <ListRow
          icon="bell-outline"
          title="Dates and reminders"
          onPress={() => navigation.navigate('HomeWeekForm', { week })}
        />
        {!over && week.startDay <= today && (
          <ListRow icon="file-document-outline" title="Make a report" onPress={openReport} />
        )}
        {over && weeks[0]?.id === week.id && (
          <ListRow
            icon="calendar-plus"
            title="Plan another week"
            onPress={() => navigation.navigate('HomeWeekForm', {})}
          />
        )}
      </ListGroup>
      {others.length > 0 && (
        <Section title="Other weeks">
          <ListGroup>
            {others.map((other) => (
              <ListRow
                key={other.id}
                title={formats.dayRange(daysOfHomeWeek(other))}
                onPress={() => navigation.setParams({ weekId: other.id })}
              />
            ))}
          </ListGroup>
        </Section>
      )}
      {!over && <PostureTips />}
    </Screen>
  );
}

export function HomeWeekScreen({ route, navigation }: ScreenProps<'HomeWeek'>): ReactNode {
  const { loaded, value: progress } = useLive(getWeekProgress, route.params?.weekId);
  if (!loaded) return <Spinner />;
  if (progress) return <Week key={progress.week.id} progress={progress} />;
  return (
    <Screen footer={<Button label="Plan a week" onPress={() => navigation.navigate('HomeWeekForm', {})} />}>
      <EmptyState
        icon="calendar-heart"
        color="heart"
        title="The log that doctors ask for"
        message="One reading says little. Take two each morning and two each evening for seven days. The app reminds you, times the rests and works out the averages."
      />
      <PostureTips />
    </Screen>
  );
}

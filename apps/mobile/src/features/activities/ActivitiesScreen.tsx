import { type ReactNode, useState } from 'react';
import { getWorkout } from '../../data/activities/runningWorkout';
import { listLatestSessions } from '../../data/activities/sessionQueries';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { ListGroup } from '../../ui/ListGroup';
import { ListRow } from '../../ui/ListRow';
import { ListScreen } from '../../ui/screen/ListScreen';
import { ScreenTitle } from '../../ui/screen/ScreenTitle';
import { Section } from '../../ui/Section';
import { Spinner } from '../../ui/Spinner';
import { useAppNavigation } from '../shell/navigation';
import { useLive } from '../shell/useLive';
import { SessionRow } from './SessionRow';
import { StartSheet } from './StartSheet';
import { WeekSummary } from './WeekSummary';
import { kindIcons, kindNouns } from './wording';

const PAGE_SIZE = 20;

export function ActivitiesScreen(): ReactNode {
  const navigation = useAppNavigation();
  const [count, setCount] = useState(PAGE_SIZE);
  const [starting, setStarting] = useState(false);
  const sessions = useLive(listLatestSessions, count).value;
  const workout = useLive(getWorkout).value;
  const hasSessions = Boolean(sessions?.length);

  const header = (
    <>
      <ScreenTitle title="Activities" />
      {hasSessions && <WeekSummary />}
      <ListGroup>
        <ListRow
          icon="heart-pulse"
          iconColor="heart"
          title="Live heart rate"
          onPress={() => navigation.navigate('LiveHeartRate')}
        />
      </ListGroup>
      {hasSessions && <Section title="History" />}
    </>
  );
  const empty = (
    <EmptyState
      icon="walk"
      color="activity"
      title="No activities yet"
      message="Start one below, or just wear your watch: it finds walks, runs and rides of 10 minutes or more."
    />
  );
  const footer = workout ? (
    <Button
      label={`Return to your ${workout.paused ? 'paused ' : ''}${kindNouns[workout.kind]}`}
      icon={kindIcons[workout.kind]}
      onPress={() => navigation.navigate('Workout')}
    />
  ) : (
    <Button label="Start an activity" icon="play" onPress={() => setStarting(true)} />
  );

  return (
    <>
      <ListScreen
        header={header}
        items={sessions ?? []}
        renderItem={(session) => <SessionRow session={session} />}
        empty={sessions ? empty : <Spinner />}
        onEndReached={() => hasSessions && setCount(count + PAGE_SIZE)}
        footer={footer}
      />
      {starting && (
        <StartSheet
          usualKind={sessions?.find(({ detectedBy }) => detectedBy === 'manual')?.kind ?? 'walk'}
          onClose={() => setStarting(false)}
        />
      )}
    </>
  );
}

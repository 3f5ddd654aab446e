import { activityLabels } from '@health/domain/activities/activitySession';
import { observer } from 'mobx-react-lite';
import { type ReactNode, useState } from 'react';
import { getWorkout } from '../../data/activities/runningWorkout';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { useFeedback } from '../../ui/feedback/feedback';
import { Row } from '../../ui/layout';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/screen/Screen';
import { Spinner } from '../../ui/Spinner';
import { useAccount, useUser } from '../shell/contexts';
import { type ScreenProps, useTitle } from '../shell/navigation';
import { useLive } from '../shell/useLive';
import { kindNouns } from './wording';
import { WorkoutFigures } from './WorkoutFigures';

export const WorkoutScreen = observer(function WorkoutScreen({
  navigation,
}: ScreenProps<'Workout'>): ReactNode {
  const { activities, ports } = useAccount();
  const { today, formats } = useUser();
  const { confirm } = useFeedback();
  const { loaded, value: workout } = useLive(getWorkout);
  const [leaving, setLeaving] = useState(false);
  useTitle(workout ? activityLabels[workout.kind] : 'Activity');

  if (!workout)
    return (
      <Screen>
        {loaded && !leaving ? (
          <EmptyState
            icon="timer-outline"
            title="This activity has ended"
            message="Go back to find it in your history."
          />
        ) : (
          <Spinner />
        )}
      </Screen>
    );

  const { id, kind, paused, utcOffsetMin } = workout;

  async function stop(): Promise<void> {
    setLeaving(true);
    await activities.workout.stop();
    navigation.replace('ActivityDetail', { id });
  }

  async function discard(): Promise<void> {
    const title = `Discard this ${kindNouns[kind]}?`;
    if (
      !(await confirm({
        title,
        message: 'It will not be saved.',
        confirmLabel: 'Discard',
        destructive: true,
      }))
    )
      return;
    setLeaving(true);
    await activities.workout.discard();
    navigation.goBack();
  }

  const footer = (
    <Row wrap>
      {paused ? (
        <Button grow variant="secondary" icon="play" label="Resume" onPress={activities.workout.resume} />
      ) : (
        <Button grow variant="secondary" icon="pause" label="Pause" onPress={activities.workout.pause} />
      )}
      <Button grow icon="stop" label="Finish" onPress={stop} />
    </Row>
  );
  return (
    <Screen footer={footer}>
      {paused?.unheard && (
        <Notice
          kind="warning"
          title="Were you still going?"
          message={`The app was closed for hours, so the time stops where it last ran: ${formats.relativeMoment({ at: paused.at, utcOffsetMin }, today)}.`}
        >
          <Button
            variant="quiet"
            label="Yes, count the time since"
            onPress={activities.workout.cancelPause}
          />
        </Notice>
      )}
      {ports.inForeground.get() && <WorkoutFigures workout={workout} />}
      <Button variant="quiet" label={`Discard this ${kindNouns[kind]}`} onPress={discard} />
    </Screen>
  );
});

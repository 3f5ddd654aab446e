import type { ReactNode } from 'react';
import { getWorkout } from '../../data/activities/runningWorkout';
import { ListGroup } from '../../ui/ListGroup';
import { ListRow } from '../../ui/ListRow';
import { useAppNavigation } from '../shell/navigation';
import { useLive } from '../shell/useLive';
import { kindIcons, kindNouns } from './wording';

/** Links to the running workout. Renders nothing without one. */
export function WorkoutBanner(): ReactNode {
  const navigation = useAppNavigation();
  const workout = useLive(getWorkout).value;
  if (!workout) return null;
  return (
    <ListGroup>
      <ListRow
        icon={kindIcons[workout.kind]}
        iconColor="activity"
        title={`Your ${kindNouns[workout.kind]} is ${workout.paused ? 'paused' : 'being recorded'}`}
        onPress={() => navigation.navigate('Workout')}
      />
    </ListGroup>
  );
}

import type { ActivityKind } from '@health/domain/activities/activitySession';
import { type ReactNode, useState } from 'react';
import { Button } from '../../ui/Button';
import { ListGroup } from '../../ui/ListGroup';
import { Notice } from '../../ui/Notice';
import { Segmented } from '../../ui/Segmented';
import { Sheet } from '../../ui/Sheet';
import { SwitchRow } from '../../ui/SwitchRow';
import { useAccount, useUser } from '../shell/contexts';
import { useAppNavigation } from '../shell/navigation';
import { GPS_IS_OFF } from './GpsStatus';
import { kindChoices } from './wording';

export function StartSheet({
  usualKind,
  onClose,
}: {
  usualKind: ActivityKind;
  onClose: () => void;
}): ReactNode {
  const navigation = useAppNavigation();
  const { workout } = useAccount().activities;
  const { backgroundGps } = useUser().profile;
  const [kind, setKind] = useState(usualKind);
  const [withGps, setWithGps] = useState(backgroundGps);

  async function start(): Promise<void> {
    await workout.start(kind, withGps);
    onClose();
    navigation.navigate('Workout');
  }

  return (
    <Sheet title="Start an activity" onClose={onClose}>
      <Segmented label="Type" choices={kindChoices} value={kind} onChange={setKind} />
      {backgroundGps ? (
        <ListGroup>
          <SwitchRow
            title="Record route with GPS"
            subtitle="Gives distance and pace, and uses more battery."
            value={withGps}
            onChange={setWithGps}
          />
        </ListGroup>
      ) : (
        <Notice icon="map-marker-off-outline" message={GPS_IS_OFF} />
      )}
      <Button label="Start" icon="play" onPress={start} />
    </Sheet>
  );
}

import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { useAccount, useUser } from '../shell/contexts';

export const GPS_IS_OFF = 'GPS is switched off in Settings, so no route is recorded.';

export const GpsStatus = observer(function GpsStatus({ hasFix }: { hasFix: boolean }): ReactNode {
  const { activities, ports } = useAccount();
  const { backgroundGps } = useUser().profile;
  const icon = 'map-marker-off-outline';
  const settingsButton = (
    <Button variant="quiet" label="Open phone settings" onPress={ports.location.openSettings} />
  );
  switch (activities.workout.gps.get()) {
    case 'off':
      return backgroundGps ? null : <Notice icon={icon} message={GPS_IS_OFF} />;
    case 'denied':
      return (
        <Notice
          icon={icon}
          message="Location is not allowed, so no route is recorded. Everything else still is."
        >
          {settingsButton}
        </Notice>
      );
    case 'approximate':
      return (
        <Notice icon={icon} message="A route needs precise location. Everything else is still recorded.">
          {settingsButton}
        </Notice>
      );
    case 'unavailable':
      return (
        <Notice icon={icon} message="Location is switched off on this phone, so no route is recorded." />
      );
    case 'on':
      return hasFix ? (
        <Notice
          kind="success"
          icon="crosshairs-gps"
          message="Recording your route. You can lock the phone."
        />
      ) : (
        <Notice
          kind="warning"
          icon="crosshairs-question"
          message="Waiting for GPS. It works best under open sky."
        />
      );
  }
});

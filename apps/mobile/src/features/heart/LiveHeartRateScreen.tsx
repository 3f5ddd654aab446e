import { maxHrOf, zoneOf } from '@health/domain/heart/zones';
import { useIsFocused } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { type ReactNode, useEffect } from 'react';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/screen/Screen';
import { useAccount, useUser } from '../shell/contexts';
import { LiveRateCard } from './LiveRateCard';
import { NotConnectedState } from './NotConnectedState';
import { ZonesSection } from './ZonesSection';

export const LiveHeartRateScreen = observer(function LiveHeartRateScreen(): ReactNode {
  const { wearables, ports } = useAccount();
  const { person } = useUser();
  const { liveHeartRate } = wearables;
  const { bpm, deviceName, trace } = liveHeartRate;

  // Continuous measurement drains the watch, so it also stops when the phone is locked on this screen.
  const isVisible = useIsFocused() && ports.inForeground.get();
  useEffect(() => (isVisible ? liveHeartRate.start() : undefined), [isVisible, liveHeartRate]);

  return (
    <Screen>
      {deviceName === undefined && <NotConnectedState />}
      {deviceName !== undefined && bpm === undefined && (
        <EmptyState
          icon="heart-search"
          color="heart"
          title="Looking for your pulse"
          message={`${deviceName} is connected. Wear it snugly against your skin. On a band, also start its heart rate app.`}
        />
      )}
      {deviceName !== undefined && bpm !== undefined && (
        <LiveRateCard bpm={bpm} deviceName={deviceName} trace={trace} />
      )}
      <ZonesSection currentZone={bpm === undefined ? undefined : zoneOf(bpm, maxHrOf(person))} />
    </Screen>
  );
});

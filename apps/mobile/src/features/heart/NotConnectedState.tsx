import type { ReactNode } from 'react';
import { listHeartRateDevices } from '../../data/heart/heartQueries';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Spinner } from '../../ui/Spinner';
import { RadioNotice } from '../devices/RadioNotice';
import { useAccount } from '../shell/contexts';
import { useAppNavigation } from '../shell/navigation';
import { useLive } from '../shell/useLive';

const heading = { icon: 'heart-off-outline', color: 'heart', title: 'Device not connected' } as const;

export function NotConnectedState(): ReactNode {
  const navigation = useAppNavigation();
  const { devices } = useAccount();
  const pairedDevices = useLive(listHeartRateDevices).value;
  if (!pairedDevices) return <Spinner />;

  if (pairedDevices.length === 0) {
    return (
      <EmptyState
        {...heading}
        message="Pair a watch, a band or a chest strap to see your heart rate as it changes."
      >
        <Button label="Pair a device" onPress={() => navigation.navigate('AddDevice')} />
      </EmptyState>
    );
  }

  const advice = new Set(pairedDevices.map(({ type }) => devices.driverOf(type)?.wakeAdvice(type)));
  return (
    <>
      <RadioNotice />
      <EmptyState
        {...heading}
        message={[...advice, 'The app keeps trying while this screen is open.'].join(' ')}
      />
    </>
  );
}

import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { listDeviceEntries } from '../../data/devices/deviceQueries';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/screen/Screen';
import { ScreenTitle } from '../../ui/screen/ScreenTitle';
import { Spinner } from '../../ui/Spinner';
import { useAccount } from '../shell/contexts';
import { useAppNavigation } from '../shell/navigation';
import { useLive } from '../shell/useLive';
import { DeviceCard } from './DeviceCard';
import { InboxNotice } from './inbox/InboxNotice';
import { RadioNotice } from './RadioNotice';

export const DevicesScreen = observer(function DevicesScreen(): ReactNode {
  const navigation = useAppNavigation();
  const { devices } = useAccount();
  const entries = useLive(listDeviceEntries).value;
  const barred = ['denied', 'unsupported'].includes(devices.radioState());
  return (
    <Screen
      onRefresh={devices.syncAll}
      footer={
        <Button
          label="Add device"
          icon="plus"
          disabled={barred}
          onPress={() => navigation.navigate('AddDevice')}
        />
      }
    >
      <ScreenTitle title="Devices" />
      <RadioNotice />
      <InboxNotice />
      {!entries && <Spinner />}
      {entries?.length === 0 && (
        <EmptyState
          icon="bluetooth-connect"
          title="No devices yet"
          message="Pair a blood pressure monitor, scale, thermometer or watch once, and its readings arrive by themselves."
        >
          <Button
            label="Continue without a device"
            variant="quiet"
            onPress={() => navigation.navigate('Tabs', { screen: 'Dashboard' })}
          />
        </EmptyState>
      )}
      {entries?.map((entry) => (
        <DeviceCard key={entry.device.id} {...entry} />
      ))}
    </Screen>
  );
});

import { measuringTypes } from '@health/bluetooth/measuring/measuringDriver';
import { deviceTypeLabels } from '@health/domain/devices/deviceType';
import { localDayOf } from '@health/domain/time/localDay';
import { momentAt } from '@health/domain/time/moment';
import type { ReactNode } from 'react';
import { listDeviceEntries } from '../../data/devices/deviceQueries';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { ListGroup } from '../../ui/ListGroup';
import { ListRow } from '../../ui/ListRow';
import { Screen } from '../../ui/screen/Screen';
import { Section } from '../../ui/Section';
import { Spinner } from '../../ui/Spinner';
import { useAccount, useUser } from '../shell/contexts';
import type { ScreenProps } from '../shell/navigation';
import { useLive } from '../shell/useLive';
import { DeviceUserSettings } from './DeviceUserSettings';
import { useForgetDevice } from './useForgetDevice';

export function DeviceDetailScreen({ route, navigation }: ScreenProps<'DeviceDetail'>): ReactNode {
  const { clock } = useAccount().ports;
  const { formats } = useUser();
  const forget = useForgetDevice();
  const entries = useLive(listDeviceEntries).value;
  const entry = entries?.find(({ device }) => device.id === route.params.deviceId);
  if (!entry)
    return (
      <Screen>
        {entries ? (
          <EmptyState
            icon="bluetooth-off"
            title="This device was forgotten"
            message="You can pair it again from the Devices tab."
          />
        ) : (
          <Spinner />
        )}
      </Screen>
    );

  const { device, user } = entry;
  return (
    <Screen>
      <ListGroup>
        <ListRow
          title="Name"
          subtitle={device.name}
          onPress={() => navigation.navigate('RenameDevice', { device })}
        />
        <ListRow title="Kind" subtitle={deviceTypeLabels[device.type]} />
        <ListRow title="Paired" subtitle={formats.day(localDayOf(momentAt(device.pairedAt, clock)))} />
        {device.firmware !== '' && <ListRow title="Firmware" subtitle={device.firmware} />}
      </ListGroup>
      {measuringTypes.includes(device.type) && (
        <Section title="Who uses it">
          <DeviceUserSettings device={device} user={user} />
        </Section>
      )}
      <Section title="Pairing">
        <Button
          label="Pair again"
          variant="secondary"
          onPress={() => navigation.navigate('PairDevice', { type: device.type })}
        />
        <Button
          label="Forget"
          variant="danger"
          onPress={async () => (await forget(device)) && navigation.goBack()}
        />
      </Section>
    </Screen>
  );
}

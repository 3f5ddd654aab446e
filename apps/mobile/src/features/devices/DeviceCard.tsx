import type { DeviceStatus } from '@health/bluetooth/lifecycle/status';
import { deviceTypeLabels } from '@health/domain/devices/deviceType';
import { metrics } from '@health/domain/metrics/catalogue';
import { observer } from 'mobx-react-lite';
import { type ReactNode, useState } from 'react';
import type { DeviceEntry } from '../../data/devices/deviceQueries';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Icon, IconDisc } from '../../ui/Icon';
import { Row, Stack } from '../../ui/layout';
import { Notice } from '../../ui/Notice';
import { ProgressBar } from '../../ui/ProgressBar';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import { useIsLargeText } from '../../ui/useIsLargeText';
import { useAccount } from '../shell/contexts';
import { useAppNavigation } from '../shell/navigation';
import { deviceAppearance } from './appearance';
import { DeviceFacts } from './DeviceFacts';
import { FailureNotice, FaultNotice } from './DeviceNotices';
import { useForgetDevice } from './useForgetDevice';

const phaseLabels: Partial<Record<DeviceStatus['phase'], string>> = {
  searching: 'Looking for it',
  syncing: 'Syncing',
  connected: 'Connected',
};

export const DeviceCard = observer(function DeviceCard({ device, address, summary }: DeviceEntry): ReactNode {
  const navigation = useAppNavigation();
  const { devices } = useAccount();
  const forget = useForgetDevice();
  const isLargeText = useIsLargeText();
  const { id, name, type, lastSyncAt = 0 } = device;
  const { phase, progress, failure } = devices.statusOf(id);
  const { icon, color } = deviceAppearance[type];
  // The wake advice is shown until `lastSyncAt` changes.
  const [lastSyncAtWhenAsleep, setLastSyncAtWhenAsleep] = useState<number>();

  async function syncNow(): Promise<void> {
    setLastSyncAtWhenAsleep(undefined);
    if ((await devices.syncNow(id)) === 'asleep') setLastSyncAtWhenAsleep(lastSyncAt);
  }

  return (
    <Stack role="group" aria-label={name}>
      <Card>
        <Touchable
          label={`${name}, details`}
          onPress={() => navigation.navigate('DeviceDetail', { deviceId: id })}
        >
          <Row gap="m">
            {!isLargeText && <IconDisc name={icon} color={color} size={48} />}
            <Stack gap="none" grow>
              <Text variant="heading">{name}</Text>
              <Text variant="caption" color="muted">
                {deviceTypeLabels[type]}
              </Text>
            </Stack>
            <Icon name="chevron-right" color="outline" />
          </Row>
        </Touchable>
        <DeviceFacts device={device} summary={summary} activity={phaseLabels[phase]} />
        {progress !== undefined && <ProgressBar label={`Syncing ${name}`} fraction={progress} />}
        {!address && (
          <Notice message="It is paired with another phone. Pair it here to receive its readings on this one too." />
        )}
        {failure && <FailureNotice device={device} failure={failure} />}
        {summary && <FaultNotice device={device} summary={summary} />}
        {lastSyncAtWhenAsleep === lastSyncAt && phase !== 'syncing' && (
          <Notice
            icon="sleep"
            title="It is asleep or out of reach"
            message={devices.driverOf(type)?.wakeAdvice(type) ?? ''}
          />
        )}
        {address && metrics.hr.devices.includes(type) && (
          <Button
            label="Live heart rate"
            icon="heart-outline"
            variant="secondary"
            onPress={() => navigation.navigate('LiveHeartRate')}
          />
        )}
        <Row wrap>
          {address ? (
            <Button
              label="Sync now"
              icon="sync"
              variant="secondary"
              grow
              disabled={devices.radioState() !== 'ready'}
              onPress={syncNow}
            />
          ) : (
            <Button
              label="Pair here"
              variant="secondary"
              grow
              onPress={() => navigation.navigate('PairDevice', { type })}
            />
          )}
          <Button label="Forget" variant="quiet" grow onPress={() => forget(device)} />
        </Row>
      </Card>
    </Stack>
  );
});

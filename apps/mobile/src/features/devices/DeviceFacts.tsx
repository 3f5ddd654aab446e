import type { Device } from '@health/domain/devices/device';
import { lastContactAt, syncStaleAt } from '@health/domain/devices/staleSync';
import { DAY_MS } from '@health/domain/time/durations';
import { momentAt } from '@health/domain/time/moment';
import type { ReactNode } from 'react';
import type { SyncSummary } from '../../data/devices/tables';
import { Badge } from '../../ui/Badge';
import { Icon, type IconName } from '../../ui/Icon';
import { Row, Stack } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { useAccount, useUser } from '../shell/contexts';
import { formatCount } from './wording';

const LOW_BATTERY_PCT = 20;

function Fact({ icon, text, children }: { icon: IconName; text: string; children?: ReactNode }): ReactNode {
  return (
    <Row wrap>
      <Row style={{ flexShrink: 1, minHeight: 28 }}>
        <Icon name={icon} color="muted" size={20} />
        <Text variant="caption">{text}</Text>
      </Row>
      {children}
    </Row>
  );
}

interface Props {
  device: Device;
  summary: SyncSummary | undefined;
  activity: string | undefined;
}

export function DeviceFacts({ device, summary, activity }: Props): ReactNode {
  const { clock } = useAccount().ports;
  const { formats, today } = useUser();
  const { batteryPct, lastSyncAt } = device;
  const now = clock.now();
  const daysSinceContact = Math.floor((now - lastContactAt(device)) / DAY_MS);
  const lastSync =
    lastSyncAt === undefined
      ? 'Not synced yet'
      : `Last sync: ${formats.relativeMoment(momentAt(lastSyncAt, clock), today)}`;
  const isBatteryLow = batteryPct !== undefined && batteryPct <= LOW_BATTERY_PCT;
  return (
    <Stack gap="none">
      <Fact icon="clock-outline" text={lastSync}>
        {activity && <Badge label={activity} tone="low" />}
        {!activity && now >= (syncStaleAt(device) ?? Infinity) && (
          <Badge label={`Not synced for ${daysSinceContact} days`} tone="elevated" />
        )}
      </Fact>
      {batteryPct !== undefined && (
        <Fact
          icon={isBatteryLow ? 'battery-low' : 'battery-high'}
          text={`Battery ${formats.number(batteryPct)}%`}
        >
          {isBatteryLow && <Badge label="Low" tone="elevated" />}
        </Fact>
      )}
      {summary && summary.saved > 0 && (
        <Fact icon="check" text={`Last received: ${formatCount(summary.saved, 'reading')}`} />
      )}
      {summary?.otherUsers && (
        <Fact icon="account-multiple-outline" text="Another user’s readings were left out" />
      )}
    </Stack>
  );
}

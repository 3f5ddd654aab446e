import type { ReactNode } from 'react';
import { getDeviceUser } from '../../data/devices/deviceQueries';
import { ListGroup } from '../../ui/ListGroup';
import { SwitchRow } from '../../ui/SwitchRow';
import { useAccount } from '../shell/contexts';
import { useLive } from '../shell/useLive';

/** Renders nothing once `mySlot` is set, because the slot then identifies the user's readings. */
export function SharedDeviceSwitch({ deviceId }: { deviceId: string }): ReactNode {
  const { devices } = useAccount();
  const user = useLive(getDeviceUser, deviceId).value;
  if (!user || user.mySlot !== undefined) return null;
  return (
    <ListGroup>
      <SwitchRow
        title="Shared with others"
        subtitle="Asks whether each reading is yours, unless the device says whose it is."
        value={user.shared ?? false}
        onChange={(isShared) => devices.setShared(deviceId, isShared)}
      />
    </ListGroup>
  );
}

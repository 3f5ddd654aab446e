import type { ReactNode } from 'react';
import type { DeviceEntry } from '../../data/devices/deviceQueries';
import { Button } from '../../ui/Button';
import { useFeedback } from '../../ui/feedback/feedback';
import { ListGroup } from '../../ui/ListGroup';
import { ListRow } from '../../ui/ListRow';
import { useAccount } from '../shell/contexts';
import { useAppNavigation } from '../shell/navigation';
import { SharedDeviceSwitch } from './SharedDeviceSwitch';

/** Shows one of three variants: a consent scale, a device with user slots, or a device with neither. */
export function DeviceUserSettings({ device, user }: Pick<DeviceEntry, 'device' | 'user'>): ReactNode {
  const navigation = useAppNavigation();
  const { devices } = useAccount();
  const { confirm } = useFeedback();
  const { mySlot, otherSlots = [], consentCode } = user;

  async function changeScaleUser(): Promise<void> {
    const confirmed = await confirm({
      title: 'Change your user on the scale?',
      message: 'Note your user number and code if you may want them back. You then pair the scale again.',
      confirmLabel: 'Continue',
    });
    if (!confirmed) return;
    await devices.forgetSlot(device.id);
    navigation.navigate('PairDevice', { type: device.type });
  }

  if (mySlot !== undefined && consentCode !== undefined)
    return (
      <ListGroup>
        <ListRow
          title="Your user number"
          subtitle="Only this user’s readings are saved."
          value={String(mySlot)}
        />
        <ListRow title="Your code on the scale" value={String(consentCode).padStart(4, '0')} />
        <ListRow title="Change user" onPress={changeScaleUser} />
      </ListGroup>
    );
  if (mySlot !== undefined || otherSlots.length > 0)
    return (
      <ListGroup>
        <ListRow
          title="Other users’ readings are left out"
          subtitle="If you chose the wrong user, you can be asked again at the next sync."
        >
          <Button label="Ask me again" variant="secondary" onPress={() => devices.forgetSlot(device.id)} />
        </ListRow>
      </ListGroup>
    );
  return <SharedDeviceSwitch deviceId={device.id} />;
}

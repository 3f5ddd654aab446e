import type { RadioState, SettingsPage } from '@health/bluetooth/gatt/radio';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { useAccount } from '../shell/contexts';

const noticeByState: Partial<Record<RadioState, { title: string; message: string; page?: SettingsPage }>> = {
  off: {
    title: 'Bluetooth is off',
    message: 'Switch it on to pair devices and receive their readings.',
    page: 'bluetooth',
  },
  unasked: {
    title: 'Allow Bluetooth',
    message: 'The app needs your permission to find your devices and receive their readings.',
  },
  denied: {
    title: 'Bluetooth permission is denied',
    message:
      'Without it the app cannot pair devices or receive their readings. In your phone’s settings, allow Bluetooth or Nearby devices for this app. Older Android phones call it Location.',
    page: 'permissions',
  },
  locationOff: {
    title: 'Location is off',
    message: 'This version of Android finds Bluetooth devices only while Location is switched on.',
    page: 'location',
  },
  unsupported: {
    title: 'This phone has no Bluetooth Low Energy',
    message: 'You can still add readings by hand or import them.',
  },
};

/** Explains a `RadioState` that blocks Bluetooth. Renders nothing in other states. */
export const RadioNotice = observer(function RadioNotice(): ReactNode {
  const { devices, ports } = useAccount();
  const state = devices.radioState();
  const notice = noticeByState[state];
  if (!notice) return null;
  const { page, ...content } = notice;
  return (
    <Notice kind="warning" icon="bluetooth-off" {...content}>
      {page && <Button label="Open settings" onPress={() => ports.radio.openSettings(page)} />}
      {state === 'unasked' && <Button label="Continue" onPress={ports.radio.requestPermission} />}
    </Notice>
  );
});

import { observer } from 'mobx-react-lite';
import { Fragment, type ReactNode } from 'react';
import { listDeviceEntries } from '../../data/devices/deviceQueries';
import { useAccount } from '../shell/contexts';
import { useLive } from '../shell/useLive';
import { FailureNotice, FaultNotice } from './DeviceNotices';
import { InboxNotice } from './inbox/InboxNotice';
import { RadioNotice } from './RadioNotice';
import { getFailureText } from './wording';

/** The radio, inbox and sync problems that block readings until the user acts. */
export const DeviceBanners = observer(function DeviceBanners(): ReactNode {
  const { devices } = useAccount();
  const entries = useLive(listDeviceEntries).value ?? [];
  return (
    <>
      {entries.some(({ address }) => address) && <RadioNotice />}
      <InboxNotice />
      {entries.map(({ device, summary }) => {
        const { failure } = devices.statusOf(device.id);
        const needsUserAction =
          failure && (failure.reason === 'notSaved' || getFailureText(failure).recovery);
        return (
          <Fragment key={device.id}>
            {needsUserAction && <FailureNotice device={device} failure={failure} showDeviceName />}
            {summary && <FaultNotice device={device} summary={summary} />}
          </Fragment>
        );
      })}
    </>
  );
});

import { observer } from 'mobx-react-lite';
import { Fragment, type ReactNode } from 'react';
import { listDeviceEntries } from '../../data/devices/deviceQueries';
import { useAccount } from '../shell/contexts';
import { useLive } from '../shell/useLive';
import { FailureNotice, FaultNotice } from './DeviceNotices';
import { InboxNotice } from './inbox/InboxNotice';
import { RadioNotice } from './RadioNotice';
import { wordsFor } from './wording';

/** For the dashboard: whatever keeps a reading from appearing there and will not mend by itself. */
export const DeviceBanners = observer(function DeviceBanners(): ReactNode {
  const { devices } = useAccount();
  const entries = useLive(listDeviceEntries).value ?? [];
  return (
    <>
      {entries.some(({ address }) => address) && <RadioNotice />}
      <InboxNotice />
      {entries.map(({ device, summary }) => {
        const { failure } = devices.statusOf(device.id);
        const lasting = failure && (failure.reason === 'notSaved' || wordsFor(failure).recovery);
        return (
          <Fragment key={device.id}>
            {lasting && <FailureNotice device={device} failure={failure} named />}
            {summary && <FaultNotice device={device} summary={summary} />}
          </Fragment>
        );
      })}
    </>
  );
});

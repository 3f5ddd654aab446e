import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { countRefused } from '../../data/sync/syncQueries';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { useAccount } from '../shell/contexts';
import { useAppNavigation } from '../shell/navigation';
import { useLive } from '../shell/useLive';
import { HistoryProgress } from './HistoryProgress';
import { changes, STORAGE_ADVICE } from './syncWording';

/** Silent while all is well, and being offline is not a fault. */
export const SyncBanner = observer(function SyncBanner(): ReactNode {
  const navigation = useAppNavigation();
  const { sync, ports } = useAccount();
  const refused = useLive(countRefused).value ?? 0;
  return (
    <>
      {sync.status.problem === 'storage' && <Notice kind="problem" message={STORAGE_ADVICE} />}
      <HistoryProgress />
      {refused > 0 && (
        <Notice
          kind="warning"
          message={`The server refused ${changes(refused, ports.locale)}. Nothing is lost from this phone.`}
        >
          <Button label="See why" variant="quiet" onPress={() => navigation.navigate('SyncStatus')} />
        </Notice>
      )}
    </>
  );
});

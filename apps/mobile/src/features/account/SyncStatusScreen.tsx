import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { listRefused } from '../../data/sync/syncQueries';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { ListGroup } from '../../ui/ListGroup';
import { ListRow } from '../../ui/ListRow';
import { Screen } from '../../ui/screen/Screen';
import { Section } from '../../ui/Section';
import { Spinner } from '../../ui/Spinner';
import { Text } from '../../ui/Text';
import { useAccount, useUser } from '../shell/contexts';
import { useLive } from '../shell/useLive';
import { HistoryProgress } from './HistoryProgress';
import { changes, recordNameOf, refusalWords } from './syncWording';
import { useSyncSummary } from './useSyncSummary';

function RefusedRecords({ count }: { count: number }): ReactNode {
  const { sync, ports } = useAccount();
  const { formats, today } = useUser();
  const listed = useLive(listRefused).value;
  if (!listed) return null;
  return (
    <Section title="Why they were refused">
      <ListGroup>
        {listed.map(({ id, entity, day, reason }) => (
          <ListRow key={id} title={recordNameOf(entity)} value={day && formats.relativeDay(day, today)}>
            <Text variant="caption" color="muted">
              {refusalWords[reason]}
            </Text>
          </ListRow>
        ))}
        {count > listed.length && (
          <ListRow title={`And ${(count - listed.length).toLocaleString(ports.locale)} more`} />
        )}
      </ListGroup>
      <Button label="Send them again" variant="secondary" onPress={sync.retryRefused} />
    </Section>
  );
}

export const SyncStatusScreen = observer(function SyncStatusScreen(): ReactNode {
  const { sync, ports } = useAccount();
  const summary = useSyncSummary();
  const counted = (count: number): string => (count === 0 ? 'Nothing' : changes(count, ports.locale));
  return (
    <Screen footer={<Button label="Sync now" icon="sync" onPress={() => sync.syncNow()} />}>
      {summary ? (
        <>
          <EmptyState icon={summary.icon} title={summary.title} message={summary.message} />
          <HistoryProgress />
          <ListGroup>
            <ListRow title="Last synced" value={summary.lastSynced} />
            <ListRow title="Waiting" value={counted(summary.waiting)} />
            <ListRow title="Refused" value={counted(summary.refused)} />
          </ListGroup>
          {summary.refused > 0 && <RefusedRecords count={summary.refused} />}
        </>
      ) : (
        <Spinner />
      )}
    </Screen>
  );
});

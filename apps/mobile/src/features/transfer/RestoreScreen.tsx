import { activitySessions } from '@health/domain/activities/activitySession';
import { devices } from '@health/domain/devices/device';
import { foodEntries } from '@health/domain/food/foodEntry';
import { goals } from '@health/domain/goals/goal';
import { measurements } from '@health/domain/readings/measurement';
import { sleepNights } from '@health/domain/sleep/sleepNight';
import { type ReactNode, useState } from 'react';
import type { RestorePreview } from '../../services/transfer/backups';
import type { CommitCounts } from '../../services/transfer/commitStaged';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { ListGroup } from '../../ui/ListGroup';
import { ListRow } from '../../ui/ListRow';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/screen/Screen';
import { useAccount, useUser } from '../shell/contexts';
import type { ScreenProps } from '../shell/navigation';
import { JobProgress } from './JobProgress';
import { useDiscardOnLeave, useJob } from './useJob';
import { formatCount } from './wording';

const summaryEntities = [
  [measurements, 'Readings'],
  [sleepNights, 'Nights and naps'],
  [activitySessions, 'Activities'],
  [foodEntries, 'Food entries'],
  [goals, 'Goals'],
  [devices, 'Devices'],
] as const;

function Heading({
  preview,
  commitCounts,
}: {
  preview?: RestorePreview;
  commitCounts?: CommitCounts;
}): ReactNode {
  const { formats, today } = useUser();
  if (!preview)
    return (
      <EmptyState
        icon="backup-restore"
        title="Choose your backup file"
        message="Its name starts with “health-backup”. It is checked from start to end before anything changes."
      />
    );
  if (!commitCounts)
    return (
      <EmptyState
        icon="shield-check-outline"
        title="This backup is complete"
        message={`Made: ${formats.relativeMoment(preview.created, today)}. Restoring adds its records to this account, and replaces your profile and units with its own.`}
      />
    );
  if (commitCounts.deleted === 0)
    return <EmptyState icon="check" title="Backup restored" message="Your history is now in this account." />;
  return (
    <Notice
      kind="warning"
      title="Restored, except what you deleted"
      message={`You had deleted ${formatCount(formats, commitCounts.deleted, 'value')} from this account, and deleting is final. To get everything below back, restore into a new account.`}
    />
  );
}

export function RestoreScreen({ navigation }: ScreenProps<'Restore'>): ReactNode {
  const { transfer, ports } = useAccount();
  const { formats } = useUser();
  const { progress, errorMessage, run, cancel } = useJob();
  const [state, setState] = useState<{ preview?: RestorePreview; commitCounts?: CommitCounts }>({});
  const { preview, commitCounts } = state;
  useDiscardOnLeave();

  async function chooseFile(): Promise<void> {
    const [file] = await ports.fileExchange.pick({ multiple: false });
    if (file)
      setState({
        preview: (await run('reading', (jobOptions) => transfer.previewRestore(file, jobOptions)))?.value,
      });
  }

  async function restoreBackup(confirmedPreview: RestorePreview): Promise<void> {
    const result = await run('restoring', (jobOptions) =>
      transfer.confirmRestore(confirmedPreview, jobOptions),
    );
    setState(result ? { preview: confirmedPreview, commitCounts: result.value } : {});
  }

  function renderMainAction(): ReactNode {
    if (progress) return <JobProgress progress={progress} onCancel={cancel} />;
    if (!preview) return <Button label="Choose backup" icon="folder-open-outline" onPress={chooseFile} />;
    if (!commitCounts) return <Button label="Restore" onPress={() => restoreBackup(preview)} />;
    return (
      <Button label="Go to dashboard" onPress={() => navigation.popTo('Tabs', { screen: 'Dashboard' })} />
    );
  }

  return (
    <Screen footer={renderMainAction()}>
      {errorMessage ? (
        <Notice kind="problem" title="The backup was not restored" message={errorMessage} />
      ) : null}
      <Heading {...state} />
      {preview?.invalidCount ? (
        <Notice
          kind="warning"
          title={`${formatCount(formats, preview.invalidCount, 'entry', 'entries')} cannot be read`}
          message="Keep the backup file. After updating the app, restore it again to add what was left out."
        />
      ) : null}
      <ListGroup>
        {summaryEntities.flatMap(([{ name }, label]) => {
          const count = preview?.counts[name];
          return count ? <ListRow key={name} title={label} value={formats.number(count)} /> : [];
        })}
      </ListGroup>
    </Screen>
  );
}

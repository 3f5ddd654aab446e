import type { PastImport } from '@health/domain/transfer/pastImport';
import { NO_CHOICES } from '@health/files/import/report';
import { usePreventRemove } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { canCancel } from '../../services/transfer/jobs';
import type { ImportPreview, ImportRequest } from '../../services/transfer/previewImport';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { useFeedback } from '../../ui/feedback/feedback';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/screen/Screen';
import { useAccount, useUser } from '../shell/contexts';
import type { ScreenProps } from '../shell/navigation';
import { ImportSummary } from './ImportSummary';
import { JobProgress } from './JobProgress';
import { PastImports } from './PastImports';
import { useDiscardOnLeave, useJob } from './useJob';
import { formatCount } from './wording';

export function ImportScreen({ navigation }: ScreenProps<'Import'>): ReactNode {
  const { transfer, ports } = useAccount();
  const { formats } = useUser();
  const { confirm, toast } = useFeedback();
  const { progress, errorMessage, run, cancel } = useJob();
  const [preview, setPreview] = useState<ImportPreview>();
  const [completedImport, setCompletedImport] = useState<PastImport>();
  useDiscardOnLeave();

  // Leaving the screen cancels the job, which may have run for minutes.
  usePreventRemove(progress !== undefined && canCancel(progress.stage), ({ data }) => {
    void confirm({
      title: 'Stop this import?',
      message: 'An import that has not finished saves nothing.',
      confirmLabel: 'Stop',
      cancelLabel: 'Keep going',
      destructive: true,
    }).then((isConfirmed) => isConfirmed && navigation.dispatch(data.action));
  });

  const formatEntryCount = (count: number): string => formatCount(formats, count, 'entry', 'entries');

  async function loadPreview(request: ImportRequest): Promise<void> {
    setCompletedImport(undefined);
    // Shows `request` immediately. A later request cancels this job and starts another.
    setPreview((current) => (current?.request.files === request.files ? { ...current, request } : undefined));
    const result = await run('reading', (jobOptions) => transfer.previewImport(request, jobOptions));
    setPreview((current) => (current && current.request !== request ? current : result?.value));
  }

  async function chooseFiles(): Promise<void> {
    const files = await ports.fileExchange.pick({ multiple: true });
    if (files.length > 0) await loadPreview({ files, ...NO_CHOICES });
  }

  async function commitImport(confirmedPreview: ImportPreview): Promise<void> {
    const result = await run('importing', (jobOptions) =>
      transfer.confirmImport(confirmedPreview, jobOptions),
    );
    setPreview(undefined);
    setCompletedImport(result?.value);
  }

  async function undoImport({ id, name, entryCount }: PastImport): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Undo this import?',
      message: `This removes the ${formatEntryCount(entryCount)} from ${name}, with any changes that you made to them. You can import the file again.`,
      confirmLabel: 'Undo import',
      cancelLabel: 'Keep it',
      destructive: true,
    });
    if (!isConfirmed) return;
    setCompletedImport(undefined);
    if (await run('undoing', (jobOptions) => transfer.undoImport(id, jobOptions))) toast('Import undone');
  }

  function renderMainAction(): ReactNode {
    if (progress) return <JobProgress progress={progress} onCancel={cancel} />;
    if (completedImport)
      return (
        <Button label="Go to dashboard" onPress={() => navigation.popTo('Tabs', { screen: 'Dashboard' })} />
      );
    if (preview?.report.openQuestions.length)
      return <Button label="Answer to continue" disabled onPress={() => undefined} />;
    if (preview?.stats.added)
      return (
        <Button
          label={`Import ${formatEntryCount(preview.stats.added)}`}
          onPress={() => commitImport(preview)}
        />
      );
    return <Button label="Choose files" icon="folder-open-outline" onPress={chooseFiles} />;
  }

  if (preview)
    return (
      <Screen key="preview" footer={renderMainAction()}>
        <ImportSummary
          preview={preview}
          onChange={(changes) =>
            progress?.stage !== 'importing' && void loadPreview({ ...preview.request, ...changes })
          }
        />
        {!progress && <Button label="Start again" variant="quiet" onPress={() => setPreview(undefined)} />}
      </Screen>
    );

  return (
    <Screen footer={renderMainAction()}>
      {errorMessage ? <Notice kind="problem" title="Nothing was imported" message={errorMessage} /> : null}
      {completedImport ? (
        <EmptyState
          icon="check"
          title={`${formatEntryCount(completedImport.entryCount)} imported`}
          message="They are in your lists and charts. You can undo this import here at any time."
        >
          <Button label="Import more files" variant="secondary" onPress={chooseFiles} />
        </EmptyState>
      ) : (
        <EmptyState
          icon="tray-arrow-down"
          title="Bring your history with you"
          message="Export your data from Withings, Omron, Apple Health, Fitbit, Garmin or another app, and choose the file just as it came. Your own spreadsheet works too. You will see what was found before anything is saved."
        />
      )}
      <PastImports disabled={progress !== undefined} onUndo={undoImport} />
    </Screen>
  );
}

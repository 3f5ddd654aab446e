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
import { ImportFindings } from './ImportFindings';
import { JobProgress } from './JobProgress';
import { PastImports } from './PastImports';
import { useDiscardOnLeave, useJob } from './useJob';
import { counted } from './wording';

export function ImportScreen({ navigation }: ScreenProps<'Import'>): ReactNode {
  const { transfer, ports } = useAccount();
  const { formats } = useUser();
  const { confirm, toast } = useFeedback();
  const { progress, refusal, run, cancel } = useJob();
  const [preview, setPreview] = useState<ImportPreview>();
  const [landed, setLanded] = useState<PastImport>();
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

  const entries = (count: number): string => counted(formats, count, 'entry', 'entries');

  async function read(request: ImportRequest): Promise<void> {
    setLanded(undefined);
    // The choice shows at once, and a further one starts the reading again.
    setPreview((shown) => (shown?.request.files === request.files ? { ...shown, request } : undefined));
    const outcome = await run('reading', (watcher) => transfer.previewImport(request, watcher));
    setPreview((shown) => (shown && shown.request !== request ? shown : outcome?.value));
  }

  async function chooseFiles(): Promise<void> {
    const files = await ports.fileExchange.pick({ multiple: true });
    if (files.length > 0) await read({ files, ...NO_CHOICES });
  }

  async function land(agreed: ImportPreview): Promise<void> {
    const outcome = await run('importing', (watcher) => transfer.confirmImport(agreed, watcher));
    setPreview(undefined);
    setLanded(outcome?.value);
  }

  async function undo({ id, name, entryCount }: PastImport): Promise<void> {
    const agreed = await confirm({
      title: 'Undo this import?',
      message: `This removes the ${entries(entryCount)} from ${name}, with any changes that you made to them. You can import the file again.`,
      confirmLabel: 'Undo import',
      cancelLabel: 'Keep it',
      destructive: true,
    });
    if (!agreed) return;
    setLanded(undefined);
    if (await run('undoing', (watcher) => transfer.undoImport(id, watcher))) toast('Import undone');
  }

  function mainAction(): ReactNode {
    if (progress) return <JobProgress progress={progress} onCancel={cancel} />;
    if (landed)
      return (
        <Button label="Go to dashboard" onPress={() => navigation.popTo('Tabs', { screen: 'Dashboard' })} />
      );
    if (preview?.report.openQuestions.length)
      return <Button label="Answer to continue" disabled onPress={() => undefined} />;
    if (preview?.tally.added)
      return <Button label={`Import ${entries(preview.tally.added)}`} onPress={() => land(preview)} />;
    return <Button label="Choose files" icon="folder-open-outline" onPress={chooseFiles} />;
  }

  if (preview)
    return (
      <Screen key="preview" footer={mainAction()}>
        <ImportFindings
          preview={preview}
          onChange={(changes) =>
            progress?.stage !== 'importing' && void read({ ...preview.request, ...changes })
          }
        />
        {!progress && <Button label="Start again" variant="quiet" onPress={() => setPreview(undefined)} />}
      </Screen>
    );

  return (
    <Screen footer={mainAction()}>
      {refusal ? <Notice kind="problem" title="Nothing was imported" message={refusal} /> : null}
      {landed ? (
        <EmptyState
          icon="check"
          title={`${entries(landed.entryCount)} imported`}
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
      <PastImports disabled={progress !== undefined} onUndo={undo} />
    </Screen>
  );
}

import type { ReactNode } from 'react';
import { canCancel, type Progress, type Stage } from '../../services/transfer/jobs';
import { Button } from '../../ui/Button';
import { Row, Stack } from '../../ui/layout';
import { ProgressBar } from '../../ui/ProgressBar';
import { Text } from '../../ui/Text';

const stageLabels: Record<Stage, string> = {
  reading: 'Reading',
  comparing: 'Looking for duplicates',
  importing: 'Importing',
  undoing: 'Taking the import back',
  restoring: 'Restoring',
  writing: 'Writing the file',
};

export function JobProgress({ progress, onCancel }: { progress: Progress; onCancel: () => void }): ReactNode {
  const label = stageLabels[progress.stage];
  return (
    <Stack>
      <Row>
        <Text variant="strong" aria-live="polite" grow>
          {label}
        </Text>
        <Text color="muted">{Math.floor(100 * Math.min(1, progress.fraction))}%</Text>
      </Row>
      <ProgressBar label={label} fraction={progress.fraction} />
      {canCancel(progress.stage) && <Button label="Cancel" variant="secondary" onPress={onCancel} />}
    </Stack>
  );
}

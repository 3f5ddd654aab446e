import type { ReactNode } from 'react';
import type { JobResult, JobOptions } from '../../services/transfer/jobs';
import type { IconName } from '../../ui/Icon';
import { ListRow } from '../../ui/ListRow';
import { JobProgress } from './JobProgress';
import { useJob } from './useJob';

interface Props {
  icon: IconName;
  title: string;
  subtitle: string;
  job: (jobOptions: JobOptions) => JobResult<void>;
}

/** Renders progress inline, because dismissing an app modal on iOS also dismisses the share sheet. */
export function ExportRow({ job, ...row }: Props): ReactNode {
  const { progress, errorMessage, run, cancel } = useJob();
  if (!progress)
    return <ListRow {...row} subtitle={errorMessage ?? row.subtitle} onPress={() => run('writing', job)} />;
  return (
    <ListRow icon={row.icon} title={row.title}>
      <JobProgress progress={progress} onCancel={cancel} />
    </ListRow>
  );
}

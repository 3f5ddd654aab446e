import type { ReactNode } from 'react';
import type { Outcome, Watcher } from '../../services/transfer/jobs';
import type { IconName } from '../../ui/Icon';
import { ListRow } from '../../ui/ListRow';
import { JobProgress } from './JobProgress';
import { useJob } from './useJob';

interface Props {
  icon: IconName;
  title: string;
  subtitle: string;
  work: (watcher: Watcher) => Outcome<void>;
}

/** Progress shows in the row itself: iOS would close the share sheet along with a sheet of ours. */
export function ExportRow({ work, ...row }: Props): ReactNode {
  const { progress, refusal, run, cancel } = useJob();
  if (!progress)
    return <ListRow {...row} subtitle={refusal ?? row.subtitle} onPress={() => run('writing', work)} />;
  return (
    <ListRow icon={row.icon} title={row.title}>
      <JobProgress progress={progress} onCancel={cancel} />
    </ListRow>
  );
}

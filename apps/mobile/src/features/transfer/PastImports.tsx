import type { PastImport } from '@health/domain/transfer/pastImport';
import type { ReactNode } from 'react';
import { listPastImports } from '../../data/transfer/importQueries';
import { Button } from '../../ui/Button';
import { ListRow } from '../../ui/ListRow';
import { useUser } from '../shell/contexts';
import { useLive } from '../shell/useLive';
import { ShortList } from './ShortList';
import { formatCount } from './wording';

interface Props {
  disabled: boolean;
  onUndo: (pastImport: PastImport) => Promise<void>;
}

export function PastImports({ disabled, onUndo }: Props): ReactNode {
  const { formats, today } = useUser();
  return (
    <ShortList
      title="Your imports"
      items={useLive(listPastImports).value ?? []}
      renderItem={(item) => (
        <ListRow
          title={item.name}
          subtitle={[
            formatCount(formats, item.entryCount, 'entry', 'entries'),
            formats.relativeMoment({ at: item.importedAt, utcOffsetMin: item.utcOffsetMin }, today),
          ].join(' · ')}
          trailing={<Button label="Undo" variant="quiet" disabled={disabled} onPress={() => onUndo(item)} />}
        />
      )}
    />
  );
}

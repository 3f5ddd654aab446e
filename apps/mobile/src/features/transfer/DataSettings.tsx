import type { ReactNode } from 'react';
import { hasSamples } from '../../data/transfer/exportQueries';
import { ListGroup } from '../../ui/ListGroup';
import { ListRow } from '../../ui/ListRow';
import { Section } from '../../ui/Section';
import { useAccount, useUser } from '../shell/contexts';
import { useAppNavigation } from '../shell/navigation';
import { useLive } from '../shell/useLive';
import { ExportRow } from './ExportRow';

export function DataSettings(): ReactNode {
  const { transfer } = useAccount();
  const { formats } = useUser();
  const navigation = useAppNavigation();
  const sampled = useLive(hasSamples).value;
  return (
    <Section title="Your data">
      <ListGroup>
        <ListRow
          icon="tray-arrow-down"
          title="Import from another app"
          subtitle="Or from your own spreadsheet"
          onPress={() => navigation.navigate('Import')}
        />
        <ExportRow
          icon="table-arrow-right"
          title="Export as CSV"
          subtitle="Every record, for a spreadsheet"
          job={(jobOptions) => transfer.exportRecords(formats.units, jobOptions)}
        />
        {sampled && (
          <ExportRow
            icon="heart-pulse"
            title="Export heart rate and steps"
            subtitle="Minute by minute, as CSV"
            job={transfer.exportSamples}
          />
        )}
        <ExportRow
          icon="content-save-outline"
          title="Make a backup"
          subtitle="Everything, in one file to keep"
          job={transfer.backUp}
        />
        <ListRow
          icon="backup-restore"
          title="Restore a backup"
          onPress={() => navigation.navigate('Restore')}
        />
      </ListGroup>
    </Section>
  );
}

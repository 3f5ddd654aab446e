import type { Formats } from '@health/domain/format/formats';
import type { Skipped } from '@health/files/import/report';
import type { ReactNode } from 'react';
import { ListRow } from '../../ui/ListRow';
import { useUser } from '../shell/contexts';
import { ShortList } from './ShortList';
import { counted, fileLabel } from './wording';

const order: Skipped['extent'][] = ['row', 'value', 'file'];

/** 4, 7, 8, 9 becomes "4, 7–9". */
const inRuns = (rows: readonly number[]): string =>
  rows
    .map((row, i) => {
      if (rows[i - 1] !== row - 1) return `, ${row}`;
      return rows[i + 1] === row + 1 ? '' : `–${row}`;
    })
    .join('')
    .slice(2);

function placeOf({ file, extent, count, rows }: Skipped, formats: Formats): string {
  if (extent === 'file') return fileLabel(file);
  const named = `${count === 1 ? 'Row' : 'Rows'} ${inRuns(rows)}`;
  const which =
    count === rows.length ? named : `${counted(formats, count, 'row')}, from row ${rows[0] ?? 1},`;
  return `${which} of ${fileLabel(file)}${extent === 'value' ? '. The other values are kept.' : ''}`;
}

export function SkippedList({ skipped }: { skipped: readonly Skipped[] }): ReactNode {
  const { formats } = useUser();
  return (
    <ShortList
      title="Left out"
      items={[...skipped].sort((a, b) => order.indexOf(a.extent) - order.indexOf(b.extent))}
      renderItem={(item) => <ListRow title={item.reason} subtitle={placeOf(item, formats)} />}
    />
  );
}

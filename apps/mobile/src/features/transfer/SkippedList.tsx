import type { Formats } from '@health/domain/format/formats';
import type { Skipped } from '@health/files/import/report';
import type { ReactNode } from 'react';
import { ListRow } from '../../ui/ListRow';
import { useUser } from '../shell/contexts';
import { ShortList } from './ShortList';
import { formatCount, getBaseName } from './wording';

const extentOrder: Skipped['extent'][] = ['row', 'value', 'file'];

/** 4, 7, 8, 9 becomes "4, 7–9". */
const formatRowRanges = (rows: readonly number[]): string =>
  rows
    .map((row, i) => {
      if (rows[i - 1] !== row - 1) return `, ${row}`;
      return rows[i + 1] === row + 1 ? '' : `–${row}`;
    })
    .join('')
    .slice(2);

function formatLocation({ file, extent, count, rows }: Skipped, formats: Formats): string {
  if (extent === 'file') return getBaseName(file);
  const rowList = `${count === 1 ? 'Row' : 'Rows'} ${formatRowRanges(rows)}`;
  const rowsText =
    count === rows.length ? rowList : `${formatCount(formats, count, 'row')}, from row ${rows[0] ?? 1},`;
  return `${rowsText} of ${getBaseName(file)}${extent === 'value' ? '. The other values are kept.' : ''}`;
}

export function SkippedList({ skipped }: { skipped: readonly Skipped[] }): ReactNode {
  const { formats } = useUser();
  return (
    <ShortList
      title="Left out"
      items={[...skipped].sort((a, b) => extentOrder.indexOf(a.extent) - extentOrder.indexOf(b.extent))}
      renderItem={(item) => <ListRow title={item.reason} subtitle={formatLocation(item, formats)} />}
    />
  );
}

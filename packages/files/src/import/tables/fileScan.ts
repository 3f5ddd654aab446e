import { type DateOrder, dateOrders, parseDateTime, type DateTimeParts } from '../cells/dateTimeParts';
import { type ReadContext, Report } from '../report';
import { isBlank } from '../vocabulary/words';
import { type Column, filterByRole } from './columns';
import { type Layout, createLayout, type TableSource } from './layout';
import type { Row, TableHead } from './table';

/** Properties that require a full pass over the file. */
export interface FileScan {
  /** Each order that is the only valid order for at least one date. */
  provenOrders: Set<DateOrder>;
  people: Set<string>;
}

const MAX_PEOPLE = 30;

export const findPersonColumn = ({ columns }: Layout): Column | undefined =>
  filterByRole(columns, 'person')[0] ?? filterByRole(columns, 'height')[0];

export function readPerson({ cells }: Row, { index, role }: Column): string | undefined {
  const cell = cells[index] ?? '';
  if (isBlank(cell)) return undefined;
  if (role === 'person') return cell.normalize();
  const height = parseFloat(cell.replace(',', '.'));
  return height > 0 ? String(height) : undefined;
}

/** Returns dates such as 03/04/2024, whose value depends on the `DateOrder`. */
function listOrderDependentDates(
  rows: readonly Row[],
  { columns }: Layout,
): NonNullable<DateTimeParts['day']>[] {
  return filterByRole(columns, 'date', 'time', 'start', 'end').flatMap(({ index }) =>
    rows.flatMap(({ cells }) => {
      const cell = cells[index] ?? '';
      const day = /^\d{4}/.test(cell) ? undefined : parseDateTime(cell)?.day;
      return day && day.DMY !== day.MDY ? [day] : [];
    }),
  );
}

export const needsFileScan = (rows: readonly Row[], layout: Layout): boolean =>
  findPersonColumn(layout) !== undefined ||
  (!layout.dialect.dateOrder && listOrderDependentDates(rows, layout).length > 0);

/** Fills `fileScan` in a separate pass over `source`, yielding after each part. */
export async function* scanFile(
  fileScan: FileScan,
  source: TableSource,
  context: ReadContext,
): AsyncGenerator<[]> {
  let current: { head: TableHead; layout: Layout } | undefined;
  for await (const part of source.open()) {
    if (current?.head !== part.head)
      current = { head: part.head, layout: createLayout(part, source, { ...context, report: new Report() }) };
    for (const day of listOrderDependentDates(part.rows, current.layout)) {
      const [order, other] = dateOrders.filter((candidate) => day[candidate] !== undefined);
      if (order && !other) fileScan.provenOrders.add(order);
    }
    const column = findPersonColumn(current.layout);
    for (const row of part.rows) {
      const person = column && readPerson(row, column);
      if (person && fileScan.people.size < MAX_PEOPLE) fileScan.people.add(person);
    }
    yield [];
  }
}

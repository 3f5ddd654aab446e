import { type DateOrder, dateOrders, parseWrittenTime, type WrittenTime } from '../cells/writtenTime';
import { type ReadContext, Report } from '../report';
import { isBlank } from '../vocabulary/words';
import { type Column, withRole } from './columns';
import { type Layout, createLayout, type TableSource } from './layout';
import type { Row, TableHead } from './table';

/** What only the whole of a file can tell. */
export interface Survey {
  /** The orders that some date of the file can only be read in. */
  provenOrders: Set<DateOrder>;
  people: Set<string>;
}

const MAX_PEOPLE = 30;

export const personColumnOf = ({ columns }: Layout): Column | undefined =>
  withRole(columns, 'person')[0] ?? withRole(columns, 'height')[0];

export function personIn({ cells }: Row, { index, role }: Column): string | undefined {
  const cell = cells[index] ?? '';
  if (isBlank(cell)) return undefined;
  if (role === 'person') return cell.normalize();
  const height = parseFloat(cell.replace(',', '.'));
  return height > 0 ? String(height) : undefined;
}

/** Dates such as 03/04/2024, whose day and month could be either way round. */
function numericDatesIn(rows: readonly Row[], { columns }: Layout): NonNullable<WrittenTime['day']>[] {
  return withRole(columns, 'date', 'time', 'start', 'end').flatMap(({ index }) =>
    rows.flatMap(({ cells }) => {
      const cell = cells[index] ?? '';
      const day = /^\d{4}/.test(cell) ? undefined : parseWrittenTime(cell)?.day;
      return day && day.DMY !== day.MDY ? [day] : [];
    }),
  );
}

export const needsSurvey = (rows: readonly Row[], layout: Layout): boolean =>
  personColumnOf(layout) !== undefined ||
  (!layout.dialect.dateOrder && numericDatesIn(rows, layout).length > 0);

/** Reads the file once more to fill in `survey`, pausing after each part. */
export async function* fillSurvey(
  survey: Survey,
  source: TableSource,
  context: ReadContext,
): AsyncGenerator<[]> {
  let current: { head: TableHead; layout: Layout } | undefined;
  for await (const part of source.open()) {
    if (current?.head !== part.head)
      current = { head: part.head, layout: createLayout(part, source, { ...context, report: new Report() }) };
    for (const day of numericDatesIn(part.rows, current.layout)) {
      const [order, other] = dateOrders.filter((candidate) => day[candidate] !== undefined);
      if (order && !other) survey.provenOrders.add(order);
    }
    const column = personColumnOf(current.layout);
    for (const row of part.rows) {
      const person = column && personIn(row, column);
      if (person && survey.people.size < MAX_PEOPLE) survey.people.add(person);
    }
    yield [];
  }
}

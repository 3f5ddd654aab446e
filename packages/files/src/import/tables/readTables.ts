import { HOUR_MS } from '@health/domain/time/durations';
import { localDayOf } from '@health/domain/time/localDay';
import { UserFacingError } from '../../source/errors';
import { describeEncodingError, hasDecodingError } from '../../source/sourceFile';
import { isDateText } from '../cells/dateTimeParts';
import { type Cells, ValueReader } from '../cells/valueReader';
import type { ParsedRecord } from '../parsedRecord';
import { parseRow } from '../records/parseRow';
import { EVERYONE, type ReadContext } from '../report';
import { roles } from '../vocabulary/roles';
import { parseFlagState } from '../vocabulary/words';
import { splitIntoBlocks, filterByRole } from './columns';
import { scanFile, needsFileScan, findPersonColumn, readPerson, type FileScan } from './fileScan';
import { type Layout, createLayout, type TableSource } from './layout';
import { selectCells, createMetricCell, groupColumnsByReading } from './rowCells';
import { createTimeReader, type TimeReader } from './rowTimes';
import type { Row, TableHead } from './table';

interface RowResult {
  records: ParsedRecord[];
  problems: string[];
}

const MIN_DAY_LENGTH_MS = 22 * HOUR_MS;
const DECODING_ERROR_MESSAGE =
  'Accented letters could not be read. To keep them, save the file as “CSV UTF-8”';

const rejectRow = (reason: string): RowResult => ({ records: [], problems: [reason] });

const hasValueColumns = ({ columns }: Layout): boolean =>
  columns.some(({ role }) => roles[role].units !== undefined || role === 'metric' || role === 'activity');

/** True if days have several step counts and the table has no blood pressure or weight column. */
function countsStepsByInterval(rows: readonly Row[], layout: Layout, readTimes: TimeReader): boolean {
  if (filterByRole(layout.columns, 'systolic', 'pressure', 'weight').length > 0) return false;
  const days = rows.flatMap((row) => {
    const cells = selectCells(row, layout.columns);
    const times = cells.steps && readTimes(cells);
    return times?.ok && !times.value.start.dateOnly ? [localDayOf(times.value.start)] : [];
  });
  return new Set(days).size <= days.length * 0.75 && days.length > 0;
}

function createRowReader(
  layout: Layout,
  sample: readonly Row[],
  fileScan: FileScan,
  context: ReadContext,
): (row: Row) => RowResult {
  const { columns, dialect, conventions, askQuestion } = layout;
  const columnGroups = splitIntoBlocks(columns).flatMap(groupColumnsByReading);
  const personColumn = findPersonColumn(layout);
  const partial = filterByRole(columns, 'metric').length > 0;
  const byInterval = countsStepsByInterval(sample, layout, createTimeReader(layout, fileScan, context));
  const readTimes = createTimeReader(layout, fileScan, context);
  const lastColumn = columns.at(-1);

  function isOtherPerson(row: Row): boolean {
    const person = personColumn && readPerson(row, personColumn);
    if (!person || fileScan.people.size < 2) return false;
    const selectedPerson = askQuestion(
      personColumn.role === 'person' ? 'person' : 'height',
      personColumn.heading,
      [EVERYONE, ...fileScan.people],
    );
    return selectedPerson !== EVERYONE && selectedPerson !== person;
  }

  function readCells(cells: Cells, row: number): RowResult {
    if (cells.deleted && parseFlagState(cells.deleted.text) === 'raised')
      return rejectRow('Deleted in that app');
    const times = readTimes(cells);
    if (!times.ok) return rejectRow(times.failure);
    if (cells.activity)
      cells.activity.text = dialect.activityCodes?.[cells.activity.text] ?? cells.activity.text;
    if (cells.metric && cells.value) {
      const metricCell = createMetricCell(cells.metric.text, cells.value.text, cells.unit?.text);
      if (!metricCell.ok) return rejectRow(metricCell.failure);
      cells[metricCell.value[0]] = metricCell.value[1];
    }
    const { start, end, day } = times.value;
    const stepIntervals = end ? end.at - start.at < MIN_DAY_LENGTH_MS : byInterval && !start.dateOnly;
    const valueReader = new ValueReader(cells, conventions);
    const rowContext = { start: { ...start, by: cells.source?.text }, end, day, row, partial, stepIntervals };
    return { records: parseRow(valueReader, rowContext), problems: valueReader.problems };
  }

  return (row) => {
    if (!row.cells.some(Boolean)) return rejectRow('No values');
    if (isOtherPerson(row)) return rejectRow('Someone else’s');
    const extraCells = row.cells.splice(columns.length).filter(Boolean);
    // An unquoted separator is recoverable in a final note column. Elsewhere it shifts values between columns.
    if (extraCells.length > 0 && lastColumn?.role !== 'note')
      return rejectRow('More cells than there are headings');
    if (extraCells.length > 0) row.cells.push([row.cells.pop(), ...extraCells].filter(Boolean).join(', '));
    const results = columnGroups
      .map((group) => selectCells(row, group))
      .filter((cells) => Object.keys(cells).length > 0)
      .map((cells) => readCells(cells, row.number));
    return {
      records: results.flatMap(({ records }) => records),
      problems: results.flatMap(({ problems }) => problems),
    };
  };
}

/** Yields the records of every table in `source`. */
export async function* readTables(
  source: TableSource,
  context: ReadContext,
): AsyncGenerator<ParsedRecord[], void> {
  const { report } = context;
  const fileScan: FileScan = { provenOrders: new Set(), people: new Set() };
  let isScanned = false;
  let table: { head: TableHead; layout: Layout; readRow?: (row: Row) => RowResult } | undefined;

  for await (const part of source.open()) {
    if (table?.head !== part.head) {
      table = { head: part.head, layout: createLayout(part, source, context) };
      // A heading that failed to decode may name a column that the app keeps.
      if (filterByRole(table.layout.columns, 'ignored').some(({ heading }) => hasDecodingError(heading)))
        throw new UserFacingError(describeEncodingError(source.file));
      if (!hasValueColumns(table.layout)) {
        report.skip(table.layout.summary.file, 'file', 'No column holds something that the app keeps');
        // Stops early, because an archive can contain gigabytes of unsupported files.
        if (source.archived && (part.rows[0]?.number ?? 0) <= 2) return;
      }
    }
    const { layout } = table;
    if (!hasValueColumns(layout)) {
      yield [];
      continue;
    }
    if (!isScanned && needsFileScan(part.rows, layout)) {
      isScanned = true;
      yield* scanFile(fileScan, source, context);
    }
    const readRow = (table.readRow ??= createRowReader(layout, part.rows, fileScan, context));
    yield part.rows.flatMap((row) => {
      const { records, problems } = readRow(row);
      if (records.length > 0) {
        layout.summary.rowsRead += 1;
        if (row.cells.some(hasDecodingError)) problems.push(DECODING_ERROR_MESSAGE);
        for (const problem of problems) report.skip(source.file, 'value', problem, row.number);
      } else if (!isCaption(row, layout))
        report.skip(source.file, 'row', problems[0] ?? 'No values', row.number);
      return records;
    });
  }
  if (!table) throw new UserFacingError(`${source.file} has no rows of data.`);
}

/** True for a section title, a legend or a date above its times: a single cell in a row shorter than the table. */
const isCaption = ({ cells }: Row, { columns }: Layout): boolean =>
  cells.length < columns.length &&
  cells.filter(Boolean).length === 1 &&
  !filterByRole(columns, 'date').some(({ index }) => isDateText(cells[index] ?? '')) &&
  (cells.join('').match(/\d+/g)?.length ?? 0) <= 3;

import { HOUR_MS } from '@health/domain/time/durations';
import { localDayOf } from '@health/domain/time/localDay';
import { Refusal } from '../../source/refusal';
import { describeEncodingError, hasDecodingError } from '../../source/sourceFile';
import { type Cells, FigureReader } from '../cells/figureReader';
import { looksLikeDate } from '../cells/writtenTime';
import type { Found } from '../found';
import { recordsOfRow } from '../records/recordsOfRow';
import { EVERYONE, type ReadContext } from '../report';
import { roles } from '../vocabulary/roles';
import { signNamed } from '../vocabulary/words';
import { splitIntoBlocks, withRole } from './columns';
import { type Layout, createLayout, type TableSource } from './layout';
import { selectCells, namedCell, groupColumnsByReading } from './rowCells';
import { createTimeReader, type TimeReader } from './rowTimes';
import { fillSurvey, needsSurvey, personColumnOf, personIn, type Survey } from './survey';
import type { Row, TableHead } from './table';

interface Outcome {
  found: Found[];
  problems: string[];
}

const SHORTEST_DAY_MS = 22 * HOUR_MS;
const UNREADABLE_LETTERS = 'Accented letters could not be read. To keep them, save the file as “CSV UTF-8”';

const refused = (reason: string): Outcome => ({ found: [], problems: [reason] });

const holdsFigures = ({ columns }: Layout): boolean =>
  columns.some(({ role }) => roles[role].units !== undefined || role === 'metric' || role === 'activity');

/** Several counts on one day are parts of it, unless they stand beside readings, as in a diary. */
function countsStepsByInterval(rows: readonly Row[], layout: Layout, timesOf: TimeReader): boolean {
  if (withRole(layout.columns, 'systolic', 'pressure', 'weight').length > 0) return false;
  const days = rows.flatMap((row) => {
    const cells = selectCells(row, layout.columns);
    const times = cells.steps && timesOf(cells);
    return times?.ok && !times.value.start.dateOnly ? [localDayOf(times.value.start)] : [];
  });
  return new Set(days).size <= days.length * 0.75 && days.length > 0;
}

function createRowReader(
  layout: Layout,
  sample: readonly Row[],
  survey: Survey,
  context: ReadContext,
): (row: Row) => Outcome {
  const { columns, dialect, conventions, ask } = layout;
  const columnGroups = splitIntoBlocks(columns).flatMap(groupColumnsByReading);
  const personColumn = personColumnOf(layout);
  const partial = withRole(columns, 'metric').length > 0;
  const byInterval = countsStepsByInterval(sample, layout, createTimeReader(layout, survey, context));
  const readTimes = createTimeReader(layout, survey, context);
  const lastColumn = columns.at(-1);

  function isSomeoneElse(row: Row): boolean {
    const person = personColumn && personIn(row, personColumn);
    if (!person || survey.people.size < 2) return false;
    const chosen = ask(personColumn.role === 'person' ? 'person' : 'height', personColumn.heading, [
      EVERYONE,
      ...survey.people,
    ]);
    return chosen !== EVERYONE && chosen !== person;
  }

  function readCells(cells: Cells, row: number): Outcome {
    if (cells.deleted && signNamed(cells.deleted.text) === 'raised') return refused('Deleted in that app');
    const times = readTimes(cells);
    if (!times.ok) return refused(times.failure);
    if (cells.activity)
      cells.activity.text = dialect.activityCodes?.[cells.activity.text] ?? cells.activity.text;
    if (cells.metric && cells.value) {
      const named = namedCell(cells.metric.text, cells.value.text, cells.unit?.text);
      if (!named.ok) return refused(named.failure);
      cells[named.value[0]] = named.value[1];
    }
    const { start, end, day } = times.value;
    const stepIntervals = end ? end.at - start.at < SHORTEST_DAY_MS : byInterval && !start.dateOnly;
    const figures = new FigureReader(cells, conventions);
    const setting = { start: { ...start, by: cells.source?.text }, end, day, row, partial, stepIntervals };
    return { found: recordsOfRow(figures, setting), problems: figures.problems };
  }

  return (row) => {
    if (!row.cells.some(Boolean)) return refused('No values');
    if (isSomeoneElse(row)) return refused('Someone else’s');
    const surplus = row.cells.splice(columns.length).filter(Boolean);
    // An unquoted separator splits a note harmlessly. Anywhere else it has pushed values into the wrong columns.
    if (surplus.length > 0 && lastColumn?.role !== 'note')
      return refused('More cells than there are headings');
    if (surplus.length > 0) row.cells.push([row.cells.pop(), ...surplus].filter(Boolean).join(', '));
    const outcomes = columnGroups
      .map((group) => selectCells(row, group))
      .filter((cells) => Object.keys(cells).length > 0)
      .map((cells) => readCells(cells, row.number));
    return {
      found: outcomes.flatMap(({ found }) => found),
      problems: outcomes.flatMap(({ problems }) => problems),
    };
  };
}

/** The records of every table in one file. */
export async function* readTables(source: TableSource, context: ReadContext): AsyncGenerator<Found[], void> {
  const { report } = context;
  const survey: Survey = { provenOrders: new Set(), people: new Set() };
  let surveyed = false;
  let table: { head: TableHead; layout: Layout; read?: (row: Row) => Outcome } | undefined;

  for await (const part of source.open()) {
    if (table?.head !== part.head) {
      table = { head: part.head, layout: createLayout(part, source, context) };
      // A heading that failed to decode may name a column that the app keeps.
      if (withRole(table.layout.columns, 'ignored').some(({ heading }) => hasDecodingError(heading)))
        throw new Refusal(describeEncodingError(source.file));
      if (!holdsFigures(table.layout)) {
        report.skip(table.layout.summary.file, 'file', 'No column holds something that the app keeps');
        // An archive can hold gigabytes of such files.
        if (source.archived && (part.rows[0]?.number ?? 0) <= 2) return;
      }
    }
    const { layout } = table;
    if (!holdsFigures(layout)) {
      yield [];
      continue;
    }
    if (!surveyed && needsSurvey(part.rows, layout)) {
      surveyed = true;
      yield* fillSurvey(survey, source, context);
    }
    const read = (table.read ??= createRowReader(layout, part.rows, survey, context));
    yield part.rows.flatMap((row) => {
      const { found, problems } = read(row);
      if (found.length > 0) {
        layout.summary.rowsRead += 1;
        if (row.cells.some(hasDecodingError)) problems.push(UNREADABLE_LETTERS);
        for (const problem of problems) report.skip(source.file, 'value', problem, row.number);
      } else if (!isCaption(row, layout))
        report.skip(source.file, 'row', problems[0] ?? 'No values', row.number);
      return found;
    });
  }
  if (!table) throw new Refusal(`${source.file} has no rows of data.`);
}

/** True for a section title, a legend or a date above its times: a single cell in a row shorter than the table. */
const isCaption = ({ cells }: Row, { columns }: Layout): boolean =>
  cells.length < columns.length &&
  cells.filter(Boolean).length === 1 &&
  !withRole(columns, 'date').some(({ index }) => looksLikeDate(cells[index] ?? '')) &&
  (cells.join('').match(/\d+/g)?.length ?? 0) <= 3;

import { weightUnits } from '@health/domain/units/preferences';
import type { Conventions } from '../cells/valueReader';
import { EVERYONE, type ReadContext, type TableSummary, type Topic } from '../report';
import { type ColumnOverride, detectDialect, type Dialect, findColumnOverride } from '../vocabulary/dialects';
import { roleByUnit } from '../vocabulary/headings';
import { readHeading, findTerm } from '../vocabulary/readHeading';
import { type Role, roles, acceptsUnit } from '../vocabulary/roles';
import type { FileUnit } from '../vocabulary/units';
import { type Column, recogniseColumns, filterByRole } from './columns';
import type { TablePart } from './table';

export interface TableSource {
  file: string;
  /** True for an archive member, which has its original name and may contain unsupported data. */
  archived: boolean;
  open(): AsyncIterable<TablePart>;
}

/** The column roles and conventions of one table. */
export interface Layout {
  columns: Column[];
  dialect: Dialect;
  serialDayOffset: number;
  conventions: Conventions;
  summary: TableSummary;
  /** Adds the question to the report. Returns the user's answer, or `options[0]` if there is none. */
  askQuestion<Option extends string>(
    topic: Topic,
    example: string,
    options: readonly [Option, ...Option[]],
  ): Option;
}

const VALUE_ROLES = ['steps', 'weight', 'restingHr', 'heartRate', 'temperature', 'ignored'] as const;

/** `Takeout/weight-2016-03-01.json` gives `weight`. */
const getFileStem = (file: string): string =>
  file
    .slice(file.lastIndexOf('/') + 1)
    .replace(/\.\w+$/, '')
    .replace(/[\d_\-(). ]+/g, ' ')
    .trim();

function findPreambleWeightUnit(preamble: readonly string[]): FileUnit | undefined {
  const unitLines = preamble
    .map(readHeading)
    .filter(({ terms }) => terms.some(({ role }) => role === 'unit'));
  return unitLines.find(({ unit }) => unit && acceptsUnit('weight', unit))?.unit;
}

function detectDecimalMark(columns: readonly Column[]): string | undefined {
  const numericCells = columns.filter(({ role }) => roles[role].units).flatMap(({ examples }) => examples);
  const marks = new Set(
    numericCells.flatMap((cell) => /\d([.,])(?:\d\d?|\d{4,})(?![\d.,])/.exec(cell)?.[1] ?? []),
  );
  return marks.size === 1 ? [...marks][0] : undefined;
}

export function createLayout(part: TablePart, source: TableSource, { choices, report }: ReadContext): Layout {
  const { headings, preamble, json = false, serialDayOffset = 0 } = part.head;
  const { file, archived } = source;
  // Separately picked files may use different units, so each has its own id and questions.
  const fileKey = archived || json ? getFileStem(file) : file;
  const id = JSON.stringify([fileKey, ...headings]);
  const dialect = detectDialect(headings, json);
  const fileNameRole = findTerm(getFileStem(file))?.role;

  function getOverride({ index, heading, role }: Column): ColumnOverride | undefined {
    const chosenRole = choices.roles[`${id}/${index}`];
    if (chosenRole) return { role: chosenRole };
    // In Google Takeout, only the file name distinguishes resting heart rate from heart rate.
    if (role === 'heartRate' && fileNameRole === 'restingHr') return { role: fileNameRole };
    return findColumnOverride(dialect, heading);
  }

  const askQuestion: Layout['askQuestion'] = (topic, example, options) => {
    // The tables of one file share its conventions, but each "value" column has its own meaning.
    const questionId = `${topic === 'meaning' ? id : fileKey}/${topic}/${options.join()}`;
    const answer = options.find((option) => option === choices.answers[questionId]);
    if (!report.questions.has(questionId))
      report.questions.set(questionId, { id: questionId, topic, file, example, options, answer });
    return answer ?? options[0];
  };

  const columns = recogniseColumns(part, getOverride, (names) => {
    const answer = askQuestion('person', names.join(', '), [EVERYONE, ...names]);
    return answer === EVERYONE ? undefined : answer;
  });

  function resolveValueRole({ heading, unit }: Column): Role {
    const statedUnit = unit === 'mass' ? undefined : unit;
    const namedRole = dialect.valueRole ?? fileNameRole;
    if (namedRole && roles[namedRole].units && acceptsUnit(namedRole, statedUnit)) return namedRole;
    if (columns.some(({ role }) => roles[role].units)) return 'ignored';
    const unitRole = statedUnit && roleByUnit[statedUnit];
    return unitRole ?? (archived ? 'ignored' : askQuestion('meaning', heading, VALUE_ROLES));
  }
  if (filterByRole(columns, 'metric').length === 0)
    for (const column of filterByRole(columns, 'value')) column.role = resolveValueRole(column);

  const summary = report.tables.get(id) ?? {
    id,
    file,
    rowsRead: 0,
    columns: columns
      .filter(({ heading, examples }) => heading || examples.length > 0)
      .map(({ index, heading, role, examples: [example = ''] }) => ({
        id: `${id}/${index}`,
        heading: heading || `Column ${index + 1}`,
        example,
        role,
      })),
  };
  report.tables.set(id, summary);

  const weightUnit = findPreambleWeightUnit(preamble) ?? dialect.weightUnit;
  const decimalMark = detectDecimalMark(columns) ?? part.head.decimalMark;
  const conventions: Conventions = {
    weightUnit: (example) => weightUnit ?? askQuestion('weightUnit', example, weightUnits),
    distanceUnit: (example) => askQuestion('distanceUnit', example, ['km', 'mi', 'm']),
    decimalMark: (example) => decimalMark ?? askQuestion('decimalMark', example, ['.', ',']),
  };
  return { columns, dialect, serialDayOffset, conventions, summary, askQuestion };
}

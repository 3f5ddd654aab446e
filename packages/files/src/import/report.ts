import type { Zone } from '@health/domain/time/clock';
import type { Role } from './vocabulary/roles';

export type Topic =
  | 'weightUnit'
  | 'distanceUnit'
  | 'dateOrder'
  | 'blankDate'
  | 'person'
  | 'height'
  | 'decimalMark'
  | 'clock'
  | 'meaning';

/** The answer that keeps every person's rows. */
export const EVERYONE = '*';

export interface Question {
  id: string;
  topic: Topic;
  file: string;
  /** A cell or heading that shows the doubt. */
  example: string;
  options: readonly string[];
  answer: string | undefined;
}

export interface ColumnSummary {
  id: string;
  heading: string;
  example: string;
  role: Role;
}

/** Files of one archive that share a name and a layout are one table. */
export interface TableSummary {
  id: string;
  file: string;
  columns: ColumnSummary[];
  rowsRead: number;
}

export interface Skipped {
  id: string;
  file: string;
  reason: string;
  /** What was left out: a whole file, a whole row, or one value of a row that was kept. */
  extent: 'file' | 'row' | 'value';
  count: number;
  rows: number[];
}

/** What the user has said so far, by the ids of questions and columns. */
export interface Choices {
  answers: Partial<Record<string, string>>;
  roles: Partial<Record<string, Role>>;
}

export const NO_CHOICES: Choices = { answers: {}, roles: {} };

const MAX_REASONS = 2000;
const MAX_ROWS_A_REASON = 100;

/** Everything about a reading of files but the records. While a question is open, those must be thrown away. */
export class Report {
  readonly questions = new Map<string, Question>();
  readonly tables = new Map<string, TableSummary>();
  readonly skipped = new Map<string, Skipped>();
  /** Some time was placed by the home zone, because its file names none. */
  usedHomeZone = false;

  skip(file: string, extent: Skipped['extent'], reason: string, row?: number): void {
    let group = { id: `${extent}/${file}/${reason}`, file, reason };
    if (this.skipped.size >= MAX_REASONS && !this.skipped.has(group.id))
      group = { id: extent, file: 'Further entries', reason: 'Too many to list one by one' };
    const skipped = this.skipped.get(group.id) ?? { ...group, extent, count: 0, rows: [] };
    this.skipped.set(group.id, skipped);
    skipped.count += 1;
    if (row !== undefined && skipped.rows.length < MAX_ROWS_A_REASON) skipped.rows.push(row);
  }

  get openQuestions(): Question[] {
    return [...this.questions.values()].filter(({ answer }) => answer === undefined);
  }
}

export interface ReadContext {
  choices: Choices;
  /** Where the user was, for times that do not say. */
  homeZone: Zone;
  /** A record from over a day later is a mistake. */
  now: number;
  report: Report;
}

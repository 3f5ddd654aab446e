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
  /** A cell or heading that demonstrates the ambiguity. */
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
  /** The scope that was skipped: a file, a row, or one value of an imported row. */
  extent: 'file' | 'row' | 'value';
  count: number;
  rows: number[];
}

/** The user's answers keyed by question id, and role overrides keyed by column id. */
export interface Choices {
  answers: Partial<Record<string, string>>;
  roles: Partial<Record<string, Role>>;
}

export const NO_CHOICES: Choices = { answers: {}, roles: {} };

const MAX_REASONS = 2000;
const MAX_ROWS_PER_REASON = 100;

/** Collects the questions, tables and skipped rows of an import. Discard the records while a question is open. */
export class Report {
  readonly questions = new Map<string, Question>();
  readonly tables = new Map<string, TableSummary>();
  readonly skipped = new Map<string, Skipped>();
  /** True if any time without a zone was resolved in `homeZone`. */
  usedHomeZone = false;

  skip(file: string, extent: Skipped['extent'], reason: string, row?: number): void {
    let group = { id: `${extent}/${file}/${reason}`, file, reason };
    if (this.skipped.size >= MAX_REASONS && !this.skipped.has(group.id))
      group = { id: extent, file: 'Further entries', reason: 'Too many to list one by one' };
    const skipped = this.skipped.get(group.id) ?? { ...group, extent, count: 0, rows: [] };
    this.skipped.set(group.id, skipped);
    skipped.count += 1;
    if (row !== undefined && skipped.rows.length < MAX_ROWS_PER_REASON) skipped.rows.push(row);
  }

  get openQuestions(): Question[] {
    return [...this.questions.values()].filter(({ answer }) => answer === undefined);
  }
}

export interface ReadContext {
  choices: Choices;
  /** The zone for times that have none. */
  homeZone: Zone;
  /** Records dated more than a day after this instant are rejected. */
  now: number;
  report: Report;
}

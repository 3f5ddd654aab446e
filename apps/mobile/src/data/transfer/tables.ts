import type { LocalTable } from '@health/domain/entities/definition';
import type { RecordPage } from '@health/files/backup/backupFormat';
import type { ParsedRecord } from '@health/files/import/parsedRecord';

/** Zero-pads `numbers`, so that lexicographic order equals numeric order. */
export const createSortableId = (...numbers: number[]): string =>
  numbers.map((number) => String(number).padStart(9, '0')).join('/');

/** Parsed records, partitioned by week on disk so that no file has to fit in memory. */
export const stagedFindings: LocalTable<{ id: string; fileIndex: number; found: ParsedRecord[] }> = {
  name: 'stagedFindings',
};

/** The records of a previewed import or restore. Only the commit after confirmation reads them. */
export const stagedPages: LocalTable<RecordPage & { id: string }> = { name: 'stagedPages' };

export const transferTables: LocalTable[] = [stagedFindings, stagedPages];

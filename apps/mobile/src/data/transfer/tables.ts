import type { LocalTable } from '@health/domain/entities/definition';
import type { RecordPage } from '@health/files/backup/backupFormat';
import type { Found } from '@health/files/import/found';

/** Ids that sort in the order of their numbers. */
export const orderedId = (...numbers: number[]): string =>
  numbers.map((number) => String(number).padStart(9, '0')).join('/');

/** What files hold, sorted into weeks on disk so that no file has to fit in memory. */
export const stagedFindings: LocalTable<{ id: string; fileIndex: number; found: Found[] }> = {
  name: 'stagedFindings',
};

/** The records of a previewed import or restore. Nothing else reads them until the user agrees. */
export const stagedPages: LocalTable<RecordPage & { id: string }> = { name: 'stagedPages' };

export const transferTables: LocalTable[] = [stagedFindings, stagedPages];

import { type InferType, object } from 'yup';
import type { Entity } from '../entities/definition';
import { boundedField, idField, instantField, textField, utcOffsetField } from '../entities/fields';

export const MAX_IMPORT_NAME_LENGTH = 200;

const schema = object({
  id: idField.required(),
  /** A display name built from the imported file names. */
  name: textField(MAX_IMPORT_NAME_LENGTH).defined(),
  importedAt: instantField.required(),
  utcOffsetMin: utcOffsetField.required(),
  /** The number of entries shown in the preview, such as readings, nights and samples. */
  entryCount: boundedField(0, 1e12).required(),
  /** The number of stored records that contain those entries. */
  recordCount: boundedField(0, 1e12).required(),
});

/** Synced, so that any of the user's phones can undo the import. */
export type PastImport = InferType<typeof schema>;

export const pastImports: Entity<PastImport> = { name: 'imports', schema };

/** Prefixes the id with `importId`, so that undo can select an import's records by id range. */
export const createImportedId = (importId: string, sequenceNumber: number): string =>
  `${importId}:${sequenceNumber.toString(36)}`;

export const getImportedIdRange = (importId: string): { from: string; until: string } => ({
  from: `${importId}:`,
  until: `${importId};`,
});

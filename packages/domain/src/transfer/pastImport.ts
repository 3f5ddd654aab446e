import { type InferType, object } from 'yup';
import type { Entity } from '../entities/definition';
import { boundedField, idField, instantField, textField, utcOffsetField } from '../entities/fields';

export const MAX_IMPORT_NAME_LENGTH = 200;

const schema = object({
  id: idField.required(),
  /** The names of its files. */
  name: textField(MAX_IMPORT_NAME_LENGTH).defined(),
  importedAt: instantField.required(),
  utcOffsetMin: utcOffsetField.required(),
  /** What the preview counted: readings, nights, samples and so on. */
  entryCount: boundedField(0, 1e12).required(),
  /** The stored records that hold them. */
  recordCount: boundedField(0, 1e12).required(),
});

/** It is synced, so that any of the user's phones can undo it. */
export type PastImport = InferType<typeof schema>;

export const pastImports: Entity<PastImport> = { name: 'imports', schema };

/** An import's records sort together, so undo finds them by their ids alone. */
export const importedId = (importId: string, serial: number): string => `${importId}:${serial.toString(36)}`;

export const importedIdRange = (importId: string): { from: string; until: string } => ({
  from: `${importId}:`,
  until: `${importId};`,
});

import type { Identified } from '@health/domain/entities/definition';
import { idField } from '@health/domain/entities/fields';
import { entitiesByName } from '@health/domain/entities/registry';
import type { Moment } from '@health/domain/time/moment';
import CRC32 from 'crc-32';
import { limits } from '../source/limits';
import { Refusal } from '../source/refusal';
import { type Content, firstOf, decodeText } from '../source/sourceFile';

const FORMAT = 'connected-health-tracker-backup';

/** Raise it when an older app would misread a backup. Every earlier version must stay readable. */
const BACKUP_VERSION = 1;

/** Some records of one entity. It is one line of a backup. */
export interface RecordPage {
  entity: string;
  /** Written by a device, a detector or an import. */
  automatic?: Identified[];
  /** Written by the user, so they outlast a resend or a new detection. */
  edited?: Identified[];
  /** Ids that must stay deleted, for the same reason. */
  deleted?: string[];
}

export const isBackup = (opening: string): boolean => opening.slice(0, 200).includes(`"${FORMAT}"`);

/** JSON Lines: a header, the pages, then a checksum of all that came before. */
export async function* backupLines(
  created: Moment,
  pages: AsyncIterable<RecordPage>,
): AsyncGenerator<string> {
  let checksum = 0;
  function lineOf(value: object): string {
    const line = JSON.stringify(value);
    checksum = CRC32.str(line, checksum);
    return `${line}\n`;
  }
  yield lineOf({ format: FORMAT, version: BACKUP_VERSION, created });
  for await (const page of pages) yield lineOf(page);
  yield lineOf({ checksum });
}

async function* linesOf(content: Content): AsyncGenerator<string> {
  let rest = '';
  for await (const text of decodeText(content)) {
    const lines = text.split(/[\r\n]/);
    lines[0] = rest + (lines[0] ?? '');
    rest = lines.pop() ?? '';
    yield* lines;
    if (rest.length > limits.recordLength) return;
  }
  yield rest;
}

interface ValidatedPage {
  /** Undefined for an entity that this app version does not have. */
  page: Required<RecordPage> | undefined;
  /** Records dropped from `page` because this app version's schema rejects them. */
  invalidCount: number;
}

/** Drops invalid records instead of failing, so that one of them never blocks the rest of a backup. */
function validatePage({ entity, automatic = [], edited = [], deleted = [] }: RecordPage): ValidatedPage {
  const recordCount = automatic.length + edited.length;
  const schema = entitiesByName.get(entity)?.schema;
  if (!schema) return { page: undefined, invalidCount: recordCount };
  const isValid = (value: Identified): boolean => schema.isValidSync(value, { strict: true });
  const page = {
    entity,
    automatic: automatic.filter(isValid),
    edited: edited.filter(isValid),
    deleted: deleted.filter((id) => idField.isValidSync(id, { strict: true })),
  };
  return { page, invalidCount: recordCount - page.automatic.length - page.edited.length };
}

/** Yields each page as it is validated. The checksum comes last, so store nothing until this ends without throwing. */
export async function* readBackup(
  content: Content,
): AsyncGenerator<ValidatedPage & { created: Moment; fraction: number }> {
  const refusal = (fault: string): Refusal => new Refusal(`${content.name} ${fault}`);
  const damaged = refusal('is incomplete or has been changed. Use another copy of the backup.');
  const tooNew = refusal('was made by a newer version of the app. Update the app, then try again.');
  if (!isBackup(new TextDecoder().decode(await firstOf(content.open()))))
    throw refusal('is not a backup from this app. For other files, use “Import from another app”.');

  let created: Moment | undefined;
  const seen = { checksum: 0, length: 0, ended: false };
  for await (const untrimmed of linesOf(content)) {
    const line = untrimmed.trim();
    if (!line) continue;
    let value: RecordPage & { version?: number; created?: Moment; checksum?: number };
    try {
      value = { ...(JSON.parse(line) as RecordPage) };
    } catch {
      throw damaged;
    }
    seen.ended = created !== undefined && value.checksum === seen.checksum;
    seen.checksum = CRC32.str(line, seen.checksum);
    seen.length += line.length;
    if (!created) {
      if (Number(value.version) > BACKUP_VERSION) throw tooNew;
      if (!Number.isFinite(value.created?.at)) throw damaged;
      created = value.created;
    } else if (value.checksum === undefined) {
      const { automatic = [], edited = [], deleted = [] } = value;
      if (![automatic, edited, deleted].every(Array.isArray)) throw damaged;
      yield { ...validatePage(value), created, fraction: seen.length / content.size };
    }
  }
  if (!seen.ended) throw damaged;
}

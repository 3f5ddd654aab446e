import { fail, type Result, succeed } from '@health/domain/result';
import type { AppSchema } from '@nozbe/watermelondb';
import { encodeMigrationSteps, encodeSchema } from '@nozbe/watermelondb/adapters/sqlite/encodeSchema';
import type { SchemaMigrations } from '@nozbe/watermelondb/Schema/migrations';
import { stepsForMigration } from '@nozbe/watermelondb/Schema/migrations/stepsForMigration';
import type { SerialSql } from './serialSql';

export type OpenFailure = 'newerVersion' | 'noMigration' | 'storageFull';

/** Where WatermelonDB's own adapters would wipe the file, this refuses to open it. */
export async function migrate(
  sql: SerialSql,
  schema: AppSchema,
  migrations: SchemaMigrations,
): Promise<Result<void, OpenFailure>> {
  const [row] = await sql.all(['pragma user_version', []]);
  const fromVersion = Number(row?.user_version);
  if (fromVersion === schema.version) return succeed(undefined);
  if (fromVersion > schema.version) return fail('newerVersion');

  const steps = stepsForMigration({ migrations, fromVersion, toVersion: schema.version });
  if (fromVersion > 0 && !steps) return fail('noMigration');
  const script = steps ? encodeMigrationSteps(steps) : encodeSchema(schema);
  return succeed(await sql.transaction([script, `pragma user_version = ${schema.version}`]));
}

import { setImmediate } from 'node:timers/promises';
import { entities, entitiesByName } from '@health/domain/entities/registry';
import type { WriteRules } from '@health/sync/ledger/acceptPush';
import { mergeRecords } from '@health/sync/records/merge';
import { randomName } from '../accounts/secrets';
import { toJsonSchema } from '../http/jsonSchema';
import { compileCheck } from '../http/validation';

const checks = new Map(entities.map((entity) => [entity, compileCheck(toJsonSchema(entity.schema))]));

export const writeRules = (now: () => number): WriteRules => ({
  entities: entitiesByName,
  merge: mergeRecords,
  problemOf: (entity, value) => checks.get(entity)?.(value),
  randomMark: randomName,
  now,
  yieldToEventLoop: () => setImmediate(),
});

import { setImmediate } from 'node:timers/promises';
import { entitiesByName } from '@health/domain/entities/registry';
import type { WriteRules } from '@health/sync/ledger/acceptPush';
import { mergeRecords } from '@health/sync/records/merge';
import { randomName } from '../accounts/secrets';
import { assertMergeLimits } from './mergeLimits';
import { findSchemaError } from './schemaErrors';

export const writeRules = (now: () => number): WriteRules => ({
  entities: entitiesByName,
  merge: mergeRecords,
  problemOf: findSchemaError,
  assertMergeLimits,
  randomMark: randomName,
  now,
  yieldToEventLoop: () => setImmediate(),
});

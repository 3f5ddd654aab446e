import type { Entity, Identified } from '@health/domain/entities/definition';
import { entities } from '@health/domain/entities/registry';
import { toJsonSchema } from '../http/jsonSchema';
import { compileCheck } from '../http/validation';

const validators = new Map(entities.map((entity) => [entity, compileCheck(toJsonSchema(entity.schema))]));

/** Describes the first way in which `value` violates the schema of `entity`, if any. */
export const findSchemaError = (entity: Entity, value: Identified): string | undefined =>
  validators.get(entity)?.(value);

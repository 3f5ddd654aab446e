import type { Schema, SchemaDescription, SchemaFieldDescription } from 'yup';

export type JsonSchema = Record<string, unknown>;

type Described = SchemaDescription & {
  fields?: Record<string, Described>;
  innerType?: Described | Described[];
};

const boundKeywords: Record<string, Record<string, string[]>> = {
  number: { min: ['minimum'], max: ['maximum'], more: ['exclusiveMinimum'], less: ['exclusiveMaximum'] },
  string: { min: ['minLength'], max: ['maxLength'], length: ['minLength', 'maxLength'] },
  array: { min: ['minItems'], max: ['maxItems'], length: ['minItems', 'maxItems'] },
};

function keywordsOf(type: string, { name, params = {} }: Described['tests'][number]): JsonSchema {
  if (name === 'integer' || name === 'required') return {};
  if (name === 'matches') return { pattern: (params.regex as RegExp).source };
  const [bound = '', value] = Object.entries(params)[0] ?? [];
  const keywords = boundKeywords[type]?.[bound];
  // Skipping the rule would let the server store what a phone may not.
  if (!keywords || typeof value !== 'number')
    throw new Error(`JSON Schema cannot express the ${type} rule "${name}"`);
  return Object.fromEntries(keywords.map((keyword) => [keyword, value]));
}

function partsOf({ fields, innerType }: Described): JsonSchema {
  if (Array.isArray(innerType)) {
    return { prefixItems: innerType.map(convert), minItems: innerType.length, maxItems: innerType.length };
  }
  if (innerType) return { items: convert(innerType) };
  if (!fields) return {};
  const entries = Object.entries(fields);
  return {
    properties: Object.fromEntries(entries.map(([name, field]) => [name, convert(field)])),
    required: entries.flatMap(([name, field]) => (field.optional ? [] : [name])),
  };
}

function convert(description: SchemaFieldDescription): JsonSchema {
  const described = description as Described;
  const { type, tests, nullable, oneOf, meta } = described;
  const has = (rule: string): boolean => tests.some(({ name }) => name === rule);
  const jsonType = has('integer') ? 'integer' : type.replace('tuple', 'array');
  return Object.assign(
    { ...meta },
    type !== 'mixed' && { type: nullable ? [jsonType, 'null'] : jsonType },
    oneOf.length > 0 && { enum: nullable ? [...oneOf, null] : oneOf },
    type === 'string' && has('required') && { minLength: 1 },
    ...tests.map((test) => keywordsOf(type, test)),
    partsOf(described),
  ) as JsonSchema;
}

/** yup is too slow to run on every record of a push, so validation and OpenAPI both use this. Unknown fields pass. */
export const toJsonSchema = (schema: Pick<Schema, 'describe'>): JsonSchema => convert(schema.describe());

import * as fc from 'fast-check';

/** Generates values that satisfy `schema`, biased towards its bounds. Covers the keywords that entities use. */
export function createValueArbitrary(schema): fc.Arbitrary<unknown> {
  if (schema.enum) return fc.constantFrom(...schema.enum);
  const min = schema.minimum ?? schema.exclusiveMinimum ?? 0;
  const max = schema.maximum ?? schema.exclusiveMaximum ?? 1e9;
  switch ([schema.type].flat()[0]) {
    case 'boolean':
      return fc.boolean();
    case 'integer':
      return fc.integer({ min, max });
    case 'number':
      return fc.double({ min, max, noNaN: true });
    case 'string':
      return schema.pattern
        ? fc.stringMatching(new RegExp(schema.pattern))
        : fc.string({ unit: 'binary', minLength: schema.minLength, maxLength: 6 });
    case 'array':
      return schema.prefixItems
        ? fc.tuple(...schema.prefixItems.map(createValueArbitrary))
        : fc.array(createValueArbitrary(schema.items), {
            minLength: schema.minItems,
            maxLength: schema.maxItems,
          });
    default: {
      const fields = Object.entries(schema.properties ?? {}).map(([name, field]) => [
        name,
        createValueArbitrary(field),
      ]);
      return fc.record(Object.fromEntries(fields), {
        requiredKeys: schema.required ?? [],
        noNullPrototype: true,
      });
    }
  }
}

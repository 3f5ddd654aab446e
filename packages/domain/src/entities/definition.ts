import type { AnyObject, ObjectSchema } from 'yup';
import type { LocalDay } from '../time/localDay';

export interface Identified {
  id: string;
}

export type ColumnValue = string | number | null;

/** How values of one kind are stored: whole, as JSON, beside the columns that queries need. */
export interface Table<Value extends Identified = Identified> {
  name: string;
  /** The values of the columns named in `indexes`. */
  columnsOf?(value: Value): Record<string, ColumnValue>;
  indexes?: readonly (readonly string[])[];
  /** The days whose derived values go stale when this value changes. */
  daysOf?(value: Value): readonly LocalDay[];
}

/** A table that is synced. Its name is also its REST route. */
export interface Entity<Value extends Identified = Identified> extends Table<Value> {
  /** Holds only rules that yup can describe, because the server's validation and OpenAPI derive from it. */
  schema: ObjectSchema<AnyObject>;
  /** Replaces last-write-wins. Must be commutative, associative and idempotent. */
  merge?(first: Value, second: Value): Value;
}

/** A table that never leaves the phone. */
export interface LocalTable<Value extends Identified = Identified> extends Table<Value> {
  schema?: never;
}

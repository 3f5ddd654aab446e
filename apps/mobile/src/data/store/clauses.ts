import type { DayRange } from '@health/domain/time/localDay';
import { Q } from '@nozbe/watermelondb';
import type { Clause } from '@nozbe/watermelondb/QueryDescription';

export const inRange = (column: string, { from, until }: DayRange): Clause =>
  Q.and(Q.where(column, Q.gte(from)), Q.where(column, Q.lt(until)));

import type { LocalTable } from '@health/domain/entities/definition';

export const goalTables: LocalTable[] = [];

import type { Table } from '@health/domain/entities/definition';
import { entities } from '@health/domain/entities/registry';
import { activityTables } from './activities/tables';
import { deviceTables } from './devices/tables';
import { goalTables } from './goals/tables';
import { rollups } from './rollups/rollupTable';
import { systemTables } from './store/systemTables';
import { transferTables } from './transfer/tables';
import { wearableTables } from './wearables/tables';

export const allTables: readonly Table[] = [
  ...entities,
  ...systemTables,
  rollups,
  ...deviceTables,
  ...wearableTables,
  ...activityTables,
  ...goalTables,
  ...transferTables,
];

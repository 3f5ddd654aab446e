import { measurements } from '@health/domain/readings/measurement';
import { allReadingMetrics } from '@health/domain/readings/readingKind';
import { rollUpReadings } from '@health/domain/readings/rollUpReadings';
import type { Derivation } from '../derived/derivations';
import { replaceDayRollups } from '../rollups/rollupTable';
import { listMeasurementsOn } from './readingQueries';

export const readingRollups: Derivation = {
  sources: [measurements],
  async recompute(transaction, days) {
    const values = rollUpReadings(await listMeasurementsOn(transaction, allReadingMetrics, days));
    replaceDayRollups(transaction, allReadingMetrics, days, values);
  },
};

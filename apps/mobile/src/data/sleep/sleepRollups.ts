import { rollUpSleep, sleepMetrics } from '@health/domain/sleep/rollUpSleep';
import { sleepNights } from '@health/domain/sleep/sleepNight';
import type { Derivation } from '../derived/derivations';
import { replaceDayRollups } from '../rollups/rollupTable';
import { listSleepOn } from './sleepQueries';

export const sleepRollups: Derivation = {
  sources: [sleepNights],
  async recompute(transaction, days) {
    replaceDayRollups(transaction, sleepMetrics, days, rollUpSleep(await listSleepOn(transaction, days)));
  },
};

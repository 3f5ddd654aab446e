import { type SleepNight, sleepNights } from '@health/domain/sleep/sleepNight';
import type { LocalDay } from '@health/domain/time/localDay';
import { Q } from '@nozbe/watermelondb';
import type { Reader } from '../store/store';

export const listSleepOn = (reader: Reader, days: readonly LocalDay[]): Promise<SleepNight[]> =>
  reader.list(sleepNights, Q.where('date', Q.oneOf([...days])));

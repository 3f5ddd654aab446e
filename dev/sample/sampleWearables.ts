import { sleepNights } from '@health/domain/sleep/sleepNight';
import type { LocalDay } from '@health/domain/time/localDay';
import { packSamples } from '@health/domain/wearables/packSamples';
import type { SampleOrigin } from '@health/domain/wearables/sample';
import { sampleChunks } from '@health/domain/wearables/sampleChunk';
import type { Transaction } from '@health/mobile/src/data/store/store';
import { generateSampleNight } from '../sleep/sampleNight';
import { generateSampleDay } from '../wearables/sampleDay';
import type { SamplePlan } from './samplePlan';

const origin: SampleOrigin = { source: 'watch', sourceId: 'sample-watch' };

export function addSampleWearables(
  transaction: Transaction,
  days: readonly LocalDay[],
  plan: SamplePlan,
): void {
  const samplesByDay = days.map((day) => generateSampleDay(day, plan));
  const chunks = packSamples(origin, {
    steps: samplesByDay.flatMap(({ steps }) => steps),
    hr: samplesByDay.flatMap(({ hr }) => hr),
  });
  // Not saveIfNew: a UTC day spans two local days, so its chunk may need merging with the previous write.
  transaction.save(sampleChunks, chunks, 'automatic');
  const nights = days.map((day) => generateSampleNight(day, plan));
  transaction.saveIfNew(
    sleepNights,
    nights.filter(({ endAt }) => endAt <= plan.clock.now()),
  );
}

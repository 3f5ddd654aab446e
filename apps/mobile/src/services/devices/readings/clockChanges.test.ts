import { behaviours } from '@health/dev/devices/measuring/behaviours';
import { createPressureMeasurement } from '@health/dev/devices/measuring/encodePackets';
import { HOUR_MS, MINUTE_MS } from '@health/domain/time/durations';
import fc from 'fast-check';
import { expect, test, vi } from 'vitest';
import { createHousehold, storeMeasurement, wakeDevice } from '../../../../../../test/support/devicePhone';
import { startSimulatedTime } from '../../../../../../test/support/deviceTime';

const MAX_ERROR_MS = 4 * MINUTE_MS;

const clockChanges = {
  none: () => undefined,
  resetTo1970: ({ device }) => device.deviceClock.setTime(0),
  resetTo2017: ({ device }) => device.deviceClock.setTime(Date.UTC(2017, 0, 1)),
  oneHourBack: ({ device }) => device.deviceClock.setTime(device.deviceClock.getTime() - HOUR_MS),
  twelveHoursAhead: ({ device }) => device.deviceClock.setTime(device.deviceClock.getTime() + 12 * HOUR_MS),
  phoneFliesWest: ({ clock }) => clock.setTimeZone('America/Los_Angeles'),
  phoneFliesEast: ({ clock }) => clock.setTimeZone('Asia/Kolkata'),
};

/** Each number is the gap in minutes before one measurement. */
const gapArbitrary = fc.integer({ min: 10, max: 3 * 24 * 60 });
const gapsArbitrary = fc.array(gapArbitrary, { maxLength: 2 });

/** The events between two syncs. There is one clock change at most, because two can cancel out undetectably. */
const intervalArbitrary = fc.record({
  gapsBeforeChange: gapsArbitrary,
  change: fc.constantFrom(...Object.keys(clockChanges)),
  gapsAfterChange: gapsArbitrary,
  syncDelayMin: fc.oneof(fc.constant(0), gapArbitrary),
});

async function runIntervals(clock, intervals) {
  // Summer time ends in Berlin three days later.
  clock.setTime('2026-10-22T09:00:00Z');
  clock.setTimeZone('Europe/Berlin');
  const household = createHousehold(clock);
  const device = household.addDevice(behaviours.andCuff);
  const phone = await household.addPhone();
  await phone.pairDevice(device);

  const takenAtBySystolic = new Map();
  function measureAfter(gapMin) {
    clock.skipTime(gapMin * MINUTE_MS);
    const systolic = 110 + takenAtBySystolic.size;
    takenAtBySystolic.set(systolic, clock.now());
    storeMeasurement(device, createPressureMeasurement({ systolic, diastolic: 70 }));
  }
  for (const { gapsBeforeChange, change, gapsAfterChange, syncDelayMin } of intervals) {
    gapsBeforeChange.forEach(measureAfter);
    clockChanges[change]({ device, clock });
    gapsAfterChange.forEach(measureAfter);
    clock.skipTime(syncDelayMin * MINUTE_MS);
    await wakeDevice(device);
  }

  const errorsMs = (await phone.listReadings()).map(({ values, takenAt }) =>
    Math.abs(takenAt - takenAtBySystolic.get(values.systolic)),
  );
  const heldCount = (await phone.getInbox()).readings.length;
  vi.clearAllTimers();
  household.close();
  return { errorsMs, heldCount, measurementCount: takenAtBySystolic.size };
}

test('after clock resets, manual changes and flights, each reading has its true time or is held', async () => {
  const clock = startSimulatedTime();
  const intervalsArbitrary = fc.array(intervalArbitrary, { minLength: 1, maxLength: 3 });
  const property = fc.asyncProperty(intervalsArbitrary, async (intervals) => {
    const { errorsMs, heldCount, measurementCount } = await runIntervals(clock, intervals);
    const correctCount = errorsMs.filter((errorMs) => errorMs <= MAX_ERROR_MS).length;
    expect(correctCount + heldCount).toBe(measurementCount);
  });
  await fc.assert(property, { numRuns: 60 });
});

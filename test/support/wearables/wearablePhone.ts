import { pairSimulated } from '@health/dev/devices/pairSimulated';
import { simulatedRadio } from '@health/dev/devices/radio/simulatedRadio';
import { simulatedBackgroundWork } from '@health/dev/devices/simulatedBackgroundWork';
import { simulatedBand } from '@health/dev/wearables/simulatedBand';
import { simulatedStrap } from '@health/dev/wearables/simulatedStrap';
import { type SimulatedWatch, simulatedWatch } from '@health/dev/wearables/watch/simulatedWatch';
import type { MetricId } from '@health/domain/metrics/catalogue';
import { currentDay, daysEnding } from '@health/domain/time/localDay';
import { listPairedDevices } from '@health/mobile/src/data/devices/deviceQueries';
import { listRollups } from '@health/mobile/src/data/rollups/rollupQueries';
import { startDevices } from '@health/mobile/src/services/devices/startDevices';
import { startProfile } from '@health/mobile/src/services/profile/startProfile';
import { startWearables } from '@health/mobile/src/services/wearables/startWearables';
import { adultAnswers, openTestContext, testPorts } from '../testPhone';

const bleIds = { watch: 'watch', band: 'band', heartRateStrap: 'strap' };

interface PhoneOptions {
  time?: string;
  timeZone?: string;
  /** A watch shared with another phone. */
  watch?: SimulatedWatch;
}

/** An onboarded phone with an unpaired watch, band and strap in range. */
export async function createWearablePhone(options: PhoneOptions = {}) {
  const ports = {
    ...testPorts(options.time ?? '2026-06-10T14:00:00Z', options.timeZone),
    radio: simulatedRadio('connecting'),
    backgroundWork: simulatedBackgroundWork(),
  };
  const { clock, radio } = ports;
  const wrist = { bpm: 72 };
  const watch = options.watch ?? simulatedWatch(clock, wrist);
  const band = simulatedBand(clock, wrist);
  const heartRateStrap = simulatedStrap(wrist);
  for (const wearable of [watch, band, heartRateStrap]) radio.add(wearable);

  const context = await openTestContext(ports);
  const { store, derivations } = context;
  const devices = startDevices(context, { syncNow: async () => undefined });
  const wearables = startWearables(context, devices);
  const profile = startProfile(context);
  await profile.create(adultAnswers);

  async function getDayRollup(metric: MetricId, day = currentDay(clock)) {
    await derivations.settle();
    return (await listRollups(store, metric, 'day', daysEnding(day, 1)))[0];
  }

  return {
    context,
    store,
    clock,
    devices,
    wearables,
    profile,
    wrist,
    watch,
    band,
    heartRateStrap,
    getDayRollup,
    getDayValue: async (metric: MetricId, day?: string) => (await getDayRollup(metric, day))?.last,
    pairDevice: (type: keyof typeof bleIds, answerDialog?: Parameters<typeof pairSimulated>[3]) =>
      pairSimulated(devices, type, bleIds[type], answerDialog),
    syncDevices: async () =>
      Promise.all((await listPairedDevices(store)).map(({ id }) => devices.syncNow(id))),
  };
}

export async function createPhoneWithWatch(options?: PhoneOptions) {
  const phone = await createWearablePhone(options);
  return { ...phone, device: await phone.pairDevice('watch') };
}

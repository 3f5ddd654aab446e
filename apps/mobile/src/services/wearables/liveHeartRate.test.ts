import { runInAction } from 'mobx';
import { describe, expect, test } from 'vitest';
import { createWearablePhone } from '../../../../../test/support/wearables/wearablePhone';

const pollOptions = { timeout: 30_000, interval: 10 };

async function startLiveSession(type: 'watch' | 'band' | 'heartRateStrap') {
  const phone = await createWearablePhone();
  const device = await phone.pairDevice(type);
  const live = phone.wearables.liveHeartRate;
  phone.wrist.bpm = 126;
  const releaseDevice = live.start();
  await expect.poll(() => live.bpm, pollOptions).toBe(126);
  return {
    ...phone,
    device,
    live,
    setInRange: (inRange: boolean) => runInAction(() => phone[type].inRange.set(inRange)),
    async stopSession() {
      releaseDevice();
      await expect.poll(() => live.deviceName, pollOptions).toBeUndefined();
    },
  };
}

describe.each(['watch', 'band', 'heartRateStrap'] as const)('%s', (type) => {
  test('the live rate is stored as a sample', async () => {
    const { stopSession, getDayValue } = await startLiveSession(type);
    await stopSession();
    expect(await getDayValue('hr')).toBe(126);
  });

  test('the live rate resumes after a reconnection', async () => {
    const { live, wrist, setInRange } = await startLiveSession(type);
    setInRange(false);
    wrist.bpm = 140;
    setInRange(true);
    await expect.poll(() => live.bpm, pollOptions).toBe(140);
  });
});

test('a disconnection clears the rate, device name and trace', async () => {
  const { live, setInRange } = await startLiveSession('band');
  await expect.poll(() => live.trace, pollOptions).toContain(126);
  setInRange(false);
  expect(live).toMatchObject({ bpm: undefined, deviceName: undefined, trace: [] });
});

test('a rate of 0 clears the rate while the device stays connected', async () => {
  const { live, wrist, device } = await startLiveSession('band');
  wrist.bpm = 0;
  await expect.poll(() => live.bpm, pollOptions).toBeUndefined();
  expect(live.deviceName).toBe(device.name);
});

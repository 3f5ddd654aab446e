import type { DeviceType } from '@health/domain/devices/deviceType';
import { SECOND_MS } from '@health/domain/time/durations';
import type { DeviceDriver } from '../lifecycle/driver';
import type { MeasuringHost } from './host';
import { measuringSession } from './measuringSession';
import { recognise } from './recognise';

const SHORTEST_REST_MS = 100;
/** Well within the minute for which a device advertises a new reading. */
const LONGEST_REST_MS = 20 * SECOND_MS;

const LAST_STEP = 'Choose it below, and accept if your phone asks to pair.';

const cuff = {
  pairing: [
    'Close the maker’s own app, so that it does not take the connection.',
    'Omron: hold the Bluetooth button until “P” flashes.\nA&D: hold Start until “Pr” shows.\nOthers: take a measurement.',
    LAST_STEP,
  ],
  wake: 'Take a measurement, or press its Bluetooth or memory button. The reading then arrives by itself.',
};

const instructions: Partial<Record<DeviceType, typeof cuff>> = {
  bpUpperArm: cuff,
  bpWrist: cuff,
  scale: {
    pairing: [
      'Close the maker’s own app, so that it does not take the connection.',
      'Step on the scale briefly to wake it. If it has a Bluetooth button, hold that.',
      LAST_STEP,
    ],
    wake: 'Step on the scale. The reading then arrives by itself.',
  },
  earThermometer: {
    pairing: [
      'Switch the thermometer on and take your temperature.',
      'If it has a Bluetooth button, hold that until the symbol flashes.',
      LAST_STEP,
    ],
    wake: 'Take your temperature. The reading then arrives by itself.',
  },
};

export const measuringTypes = Object.keys(instructions) as DeviceType[];

/** Cuffs, scales and thermometers that follow the standard health profiles. */
export function measuringDriver(host: MeasuringHost): DeviceDriver {
  const rests = new Map<string, number>();
  /** A device in use is met again at once. One that goes on advertising with nothing new is left ever longer. */
  function restAfter(deviceId: string, newReadings: number): number {
    const previousMs = newReadings > 0 ? 0 : (rests.get(deviceId) ?? 0);
    const restMs = Math.min(LONGEST_REST_MS, Math.max(SHORTEST_REST_MS, 2 * previousMs));
    rests.set(deviceId, restMs);
    return restMs;
  }

  return {
    types: measuringTypes,
    recognise,
    pairingSteps: (type) => (instructions[type] ?? cuff).pairing,
    wakeAdvice: (type) => (instructions[type] ?? cuff).wake,
    staysConnected: false,
    restMs: LONGEST_REST_MS,
    open: (link, { advertisedName }) => measuringSession(link, host, advertisedName, restAfter),
  };
}

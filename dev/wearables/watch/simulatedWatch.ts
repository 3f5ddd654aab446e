import { control, PACKET_BYTES, uart } from '@health/bluetooth/wearables/bangle/watchConsole';
import { overlaps, type Span } from '@health/domain/activities/span';
import { sum } from '@health/domain/lists';
import type { Clock } from '@health/domain/time/clock';
import { MINUTE_MS, SECOND_MS } from '@health/domain/time/durations';
import { startOfMinute } from '@health/domain/wearables/sample';
import { keys } from '@health/watch/keypad';
import type { PeripheralConnection } from '../../devices/radio/peripheral';
import { type SimulatedWearable, simulatedWearable, type Wrist } from '../simulatedWearable';
import { type Hardware, startFirmware } from './firmware';
import type { Flash } from './flash';
import { type Act, actOut } from './wearer';

/** All that a simulated watch needs to outlast a reload of the page. */
export interface WatchMemory {
  flash: Flash;
  stepCount: number;
  /** The times in which its wearer has already done something. */
  busy: Span[];
}

export interface SimulatedWatch extends SimulatedWearable {
  hardware: Hardware;
  memory(): WatchMemory;
  /** Lives through a stretch of the past: by default the latest in which the wearer was free. */
  wear(acts: readonly Act[], startAt?: number): void;
  /** Opens the Calories app and taps its keys. */
  enterCalories(kcal: number): void;
  /** As a flat battery does, to 0. */
  setClock(at: number): void;
}

/** Keeps two acts far enough apart to be two sessions. */
const PAUSE_BETWEEN_ACTS_MS = 10 * MINUTE_MS;

function latestFreeStart(busy: readonly Span[], durationMs: number, endAt: number): number {
  const wanted = { startAt: endAt - durationMs - PAUSE_BETWEEN_ACTS_MS, endAt };
  const clash = busy.find((span) => overlaps(span, wanted));
  return clash
    ? latestFreeStart(busy, durationMs, clash.startAt - PAUSE_BETWEEN_ACTS_MS)
    : endAt - durationMs;
}

/** A Bangle.js 2 as it leaves the factory: it logs nothing until the phone installs the app. */
export function simulatedWatch(
  clock: Clock,
  wrist: Wrist,
  { flash, stepCount, busy }: WatchMemory = { flash: {}, stepCount: 0, busy: [] },
): SimulatedWatch {
  let phone: PeripheralConnection | undefined;
  let clockErrorMs = 0;
  const hardware: Hardware = {
    serial: '7c1f02ab-51d3e9c4',
    flash,
    stepCount,
    nowAt: clock.now(),
    charging: false,
    acceptsPairing: true,
    print(text) {
      const bytes = new TextEncoder().encode(text);
      for (let from = 0; from < bytes.length; from += PACKET_BYTES)
        phone?.send(uart.fromWatch, bytes.subarray(from, from + PACKET_BYTES));
    },
  };
  const firmware = startFirmware(hardware);

  /** Between acts its timers stand still, so that it logs only what it is told to. */
  function inThePresent(work: () => void): void {
    const nowAt = clock.now();
    hardware.nowAt = nowAt + clockErrorMs;
    work();
    clockErrorMs = hardware.nowAt - nowAt;
  }
  const travelTo = (at: number): void => firmware.load(undefined, () => (hardware.nowAt = at + clockErrorMs));

  const wearable = simulatedWearable(
    'watch',
    { name: 'Bangle.js e9c4', services: [uart.toWatch.service] },
    (connection) => {
      phone = connection;
      let typed = '';
      const beats = setInterval(() => {
        if (hardware.sensorOnAt !== undefined)
          firmware.emit('HRM', { bpm: wrist.bpm, confidence: wrist.bpm > 0 ? 100 : 0 });
      }, SECOND_MS);
      connection.onClose(() => {
        clearInterval(beats);
        firmware.emit('disconnect');
      });
      function receivePacket(bytes: Uint8Array): void {
        const text = String.fromCharCode(...bytes);
        // As in the real firmware, Ctrl-C also discards the rest of its packet.
        const lines = text.includes(control.clearLine) ? [] : (typed + text).split('\n');
        typed = lines.pop() ?? '';
        for (const line of lines) {
          inThePresent(() => firmware.run(line.slice(line.lastIndexOf(control.noEcho) + 1)));
          hardware.print('>');
        }
      }
      return [{ attribute: uart.toWatch, write: receivePacket }, { attribute: uart.fromWatch }];
    },
  );

  return {
    ...wearable,
    hardware,
    memory: () => ({ flash, busy, stepCount: hardware.stepCount }),
    setClock: (at) => void (clockErrorMs = at - clock.now()),
    wear(acts, chosenStartAt) {
      const durationMs = sum(acts.map(({ minutes }) => minutes)) * MINUTE_MS;
      let at = chosenStartAt ?? latestFreeStart(busy, durationMs, startOfMinute(clock.now()));
      travelTo(at);
      actOut(acts, firmware, hardware);
      // It comes off the wrist as the last act ends, so the minute then beginning is not logged.
      firmware.load(undefined, () => delete flash['htracker.state']);
      travelTo(clock.now());
      for (const { doing, minutes } of acts) {
        const span = { startAt: at, endAt: (at += minutes * MINUTE_MS) };
        if (doing !== 'sit') busy.push(span);
      }
    },
    enterCalories(kcal) {
      inThePresent(() => {
        firmware.load('htracker.app.js');
        for (const label of [...String(kcal), 'OK'])
          firmware.emit(
            'touch',
            1,
            keys.find((key) => key.label === label),
          );
        firmware.load();
      });
    },
  };
}

import { checksumOf } from '@health/bluetooth/wearables/bangle/logLines';
import { type Flash, storageModule } from './flash';

/** What outlasts a restart of the watch's code. */
export interface Hardware {
  serial: string;
  flash: Flash;
  /** By the watch's own clock. */
  nowAt: number;
  stepCount: number;
  charging: boolean;
  /** When the pulse sensor was switched on, if it is. */
  sensorOnAt?: number;
  /** Whether the user types the passkey when the phone asks. */
  acceptsPairing: boolean;
  print(text: string): void;
}

/** Just enough of a Bangle.js 2 to run the files in its flash and the lines typed at its console. */
export interface Firmware {
  run(code: string): void;
  emit(event: string, ...args: unknown[]): void;
  /** Moves the clock on, firing the timers that fall due. */
  elapse(ms: number): void;
  /** Restarts all code, as opening an app does. `meanwhile` runs while none is. */
  load(appFile?: string, meanwhile?: () => void): void;
}

type Listener = (...args: unknown[]) => void;

export function startFirmware(hardware: Hardware): Firmware {
  const storage = storageModule(hardware.flash);
  let listeners: Record<string, Listener | undefined> = {};
  let timers: { leftMs: number; work: () => void }[] = [];
  let scope = {};
  let bonded = false;

  const on = (event: string, listener?: Listener): void => void (listeners[event] = listener);
  const emit = (event: string, ...args: unknown[]): void => listeners[event]?.(...args);
  const setTimeout = (work: () => void, ms: number): void =>
    void timers.push({ leftMs: Math.round(ms), work });

  function builtIns(): object {
    const settings = JSON.parse(hardware.flash['setting.json'] ?? '{}') as { timezone?: number };
    const g: object = new Proxy({}, { get: () => () => g });
    return {
      g,
      setTimeout,
      load: () => setTimeout(() => load(), 0),
      require: () => storage,
      getSerial: () => hardware.serial,
      getTime: () => hardware.nowAt / 1000,
      setTime: (seconds: number) => (hardware.nowAt = seconds * 1000),
      process: { env: { HWVERSION: 2, VERSION: '2v29' } },
      Date: function () {
        return { getTimezoneOffset: () => -60 * (settings.timezone ?? 0) };
      },
      Bluetooth: { println: (line: string) => hardware.print(`${line}\r\n`) },
      E: {
        on,
        CRC32: checksumOf,
        getBattery: () => 82,
        setTimeZone: (hours: number) => (settings.timezone = hours),
        showMessage: () => undefined,
      },
      NRF: {
        on,
        setSecurity: () => undefined,
        startBonding: () => (bonded = hardware.acceptsPairing),
        getSecurityStatus: () => ({ mitm_protected: bonded }),
      },
      Bangle: {
        on,
        buzz: () => undefined,
        setUI: ({ touch }: { touch?: Listener }) => on('touch', touch),
        getStepCount: () => hardware.stepCount,
        isCharging: () => hardware.charging,
        setHRMPower: (powered: boolean) => (hardware.sensorOnAt = powered ? hardware.nowAt : undefined),
      },
    };
  }

  function run(code: string): void {
    // Evaluated outside this module, as strict code may not use `with`.
    const program = globalThis.eval(`(function (global) { with (global) { ${code}\n} })`) as (
      global: object,
    ) => void;
    program(scope);
    elapse(0);
  }

  function elapse(ms: number): void {
    hardware.nowAt += ms;
    for (const timer of timers) timer.leftMs -= ms;
    for (let due; (due = timers.findIndex(({ leftMs }) => leftMs <= 0)) >= 0;)
      timers.splice(due, 1)[0]?.work();
  }

  function load(appFile?: string, meanwhile?: () => void): void {
    emit('kill');
    meanwhile?.();
    [listeners, timers, scope] = [{}, [], builtIns()];
    hardware.sensorOnAt = undefined;
    const bootFiles = Object.keys(hardware.flash).filter((name) => name.endsWith('.boot.js'));
    for (const name of [...bootFiles, appFile ?? '']) run(hardware.flash[name] ?? '');
  }

  load();
  return { run, emit, elapse, load };
}

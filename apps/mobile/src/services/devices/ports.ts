import type { Radio } from '@health/bluetooth/gatt/radio';

/** What the phone allows while the app is out of sight. */
export interface BackgroundWork {
  /** Has the system call `run` from time to time, or with nothing, no longer. */
  schedule(run: (() => Promise<void>) | undefined): Promise<void>;
  /** Keeps the app running, so that it hears a device wake. It can be switched on only in the foreground. */
  keepListening(on: boolean): Promise<void>;
}

export interface DevicePorts {
  radio: Radio;
  backgroundWork: BackgroundWork;
}

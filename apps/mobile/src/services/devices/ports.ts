import type { Radio } from '@health/bluetooth/gatt/radio';

/** What the phone allows while the app is out of sight. */
export interface BackgroundWork {
  /** Keeps the app listening where the platform can, and calls `run` from time to time. */
  start(run: () => Promise<void>): Promise<void>;
  stop(): Promise<void>;
}

export interface DevicePorts {
  radio: Radio;
  backgroundWork: BackgroundWork;
}

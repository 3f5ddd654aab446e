// The parts of the firmware that this app uses: https://www.espruino.com/Reference

interface Acceleration {
  x: number;
  y: number;
  z: number;
  /** The magnitude, and that of the change since the last reading. All are in g. */
  mag: number;
  diff: number;
}

declare const Bangle: {
  on(event: 'accel', listener: (reading: Acceleration) => void): void;
  on(event: 'HRM', listener: (pulse: { bpm: number; confidence: number }) => void): void;
  setHRMPower(on: boolean, owner: string): void;
  getStepCount(): number;
  isCharging(): boolean;
  buzz(ms: number): void;
  setUI(handlers: {
    mode: 'custom';
    touch?(side: number, point: { x: number; y: number }): void;
    btn(): void;
  }): void;
};

declare const E: {
  on(event: 'kill', listener: () => void): void;
  CRC32(text: string): number;
  setTimeZone(hours: number): void;
  showMessage(message: string): void;
};

interface Graphics {
  clear(resetState: boolean): Graphics;
  setFont(name: 'Vector', size: number): Graphics;
  setFontAlign(x: number, y: number): Graphics;
  drawString(text: string, x: number, y: number): Graphics;
  drawRect(left: number, top: number, right: number, bottom: number): Graphics;
}

declare const g: Graphics;
declare const NRF: { on(event: 'disconnect', listener: () => void): void };
declare const Bluetooth: { println(line: string): void };

/** Seconds since 1970, UTC. */
declare function getTime(): number;
declare function setTime(seconds: number): void;
declare function setTimeout(work: () => void, ms: number): void;
/** Returns to the clock face, which restarts all code. */
declare function load(): void;

// The build fills these in from the phone app's own constants.
declare const APP_VERSION: number;
declare const EPOCH_S: number;
declare const MAX_KCAL: number;

export interface Motion {
  intensityMg: number;
  tiltDecideg: number;
  movement: number;
}

// Changes and deviations below these are the sensor's noise.
const NOISE_G = 0.05;
const NOISE_MG = 8;
/** Makes a 0.3 Hz low-pass filter of 12.5 readings a second. */
const GRAVITY_GAIN = 0.14;
const READINGS_PER_DIRECTION = 5;
const DECIDEG_PER_RADIAN = 1800 / Math.PI;

let magnitudes: number[] = [];
let directions: [number, number, number][] = [];
let jolts = 0;
let gain = 1;
let x = 0;
let y = 0;
let z = 0;

/** Runs for every reading on a slow interpreter, so the rest waits for the end of the epoch. */
export function addReading(reading: Acceleration): void {
  x += gain * (reading.x - x);
  y += gain * (reading.y - y);
  z += gain * (reading.z - z);
  gain = GRAVITY_GAIN;
  if (reading.diff > NOISE_G) jolts += reading.diff - NOISE_G;
  if (magnitudes.push(reading.mag) % READINGS_PER_DIRECTION) return;
  const length = Math.sqrt(x * x + y * y + z * z) || 1;
  directions.push([x / length, y / length, z / length]);
}

const mean = <Item>(items: Item[], valueOf: (item: Item) => number): number =>
  items.reduce((total, item) => total + valueOf(item), 0) / (items.length || 1);

function meanTilt(): number {
  const meanX = mean(directions, (direction) => direction[0]);
  const meanY = mean(directions, (direction) => direction[1]);
  const meanZ = mean(directions, (direction) => direction[2]);
  const length = Math.sqrt(meanX * meanX + meanY * meanY + meanZ * meanZ) || 1;
  return mean(directions, (direction) =>
    Math.acos(Math.min(1, (direction[0] * meanX + direction[1] * meanY + direction[2] * meanZ) / length)),
  );
}

/** Sums up the readings since the last call. */
export function takeMotion(): Motion {
  const level = mean(magnitudes, (magnitude) => magnitude);
  const intensityMg = Math.round(1000 * mean(magnitudes, (magnitude) => Math.abs(magnitude - level)));
  const motion = {
    intensityMg,
    tiltDecideg: Math.round(meanTilt() * DECIDEG_PER_RADIAN),
    // A steady tremor, as on a bicycle, has no jolts but is no rest.
    movement: Math.round(100 * jolts) + Math.max(0, intensityMg - NOISE_MG),
  };
  magnitudes = [];
  directions = [];
  jolts = 0;
  return motion;
}

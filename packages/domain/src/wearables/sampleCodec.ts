import { fromByteArray, toByteArray } from 'base64-js';
import { DAY_MS, SECOND_MS } from '../time/durations';
import type { Sample } from './sample';

export const SAMPLE_CODEC_VERSION = 1;

// The bytes are varints. The low two bits of each say what the rest of it means.
const CHANGE_VALUE = 0;
const REPEAT_VALUE = 1;
const SET_SPACING = 2;
const SET_OFFSET = 3;

const MAX_BYTES_PER_SAMPLE = 12;

const zigzag = (signed: number): number => (signed << 1) ^ (signed >> 31);

const unzigzag = (coded: number): number => (coded >>> 1) ^ -(coded & 1);

/** Takes one UTC day's samples in order, each at a second of its own. An evenly spaced one costs a byte or less. */
export function encodeSamples(samples: readonly Sample[], midnightAt: number): string {
  const bytes = new Uint8Array(samples.length * MAX_BYTES_PER_SAMPLE);
  let length = 0;
  function write(meaning: number, amount: number): void {
    let token = (amount << 2) | meaning;
    for (; token > 0x7f; token >>>= 7) bytes[length++] = token | 0x80;
    bytes[length++] = token;
  }

  let last: Sample = { at: midnightAt - SECOND_MS, utcOffsetMin: 0, value: 0 };
  let spacingMs = SECOND_MS;
  let repeats = 0;
  for (const sample of samples) {
    const gapMs = sample.at - last.at;
    if (gapMs === spacingMs && sample.value === last.value && sample.utcOffsetMin === last.utcOffsetMin) {
      repeats += 1;
    } else {
      if (repeats > 0) write(REPEAT_VALUE, repeats);
      if (gapMs !== spacingMs) write(SET_SPACING, gapMs / SECOND_MS - 1);
      if (sample.utcOffsetMin !== last.utcOffsetMin) write(SET_OFFSET, zigzag(sample.utcOffsetMin));
      write(CHANGE_VALUE, zigzag(sample.value - last.value));
      repeats = 0;
      spacingMs = gapMs;
    }
    last = sample;
  }
  if (repeats > 0) write(REPEAT_VALUE, repeats);
  return fromByteArray(bytes.subarray(0, length));
}

function readTokens(text: string): Int32Array {
  const bytes = toByteArray(text);
  const tokens = new Int32Array(bytes.length);
  let tokenCount = 0;
  let token = 0;
  let shift = 0;
  for (const byte of bytes) {
    token |= (byte & 0x7f) << shift;
    shift += 7;
    if (byte > 0x7f) continue;
    tokens[tokenCount++] = token;
    token = shift = 0;
  }
  return tokens.subarray(0, tokenCount);
}

/** Any bytes decode to sorted samples within the day, so a corrupt chunk cannot make a merge fail. */
export function decodeSamples(text: string, midnightAt: number): Sample[] {
  const samples: Sample[] = [];
  const endAt = midnightAt + DAY_MS;
  let at = midnightAt - SECOND_MS;
  let spacingMs = SECOND_MS;
  let utcOffsetMin = 0;
  let value = 0;
  for (const token of readTokens(text)) {
    const meaning = token & 3;
    const amount = token >>> 2;
    if (meaning === SET_SPACING) spacingMs = (amount + 1) * SECOND_MS;
    else if (meaning === SET_OFFSET) utcOffsetMin = unzigzag(amount);
    else {
      if (meaning === CHANGE_VALUE) value += unzigzag(amount);
      for (let left = meaning === REPEAT_VALUE ? amount : 1; left > 0; left--) {
        at += spacingMs;
        if (at >= endAt) return samples;
        samples.push({ at, utcOffsetMin, value });
      }
    }
  }
  return samples;
}

/** The number of samples that `decodeSamples` would return, without expanding repeats. */
export function countEncodedSamples(text: string): number {
  let sampleCount = 0;
  let remainingS = DAY_MS / SECOND_MS;
  let spacingS = 1;
  for (const token of readTokens(text)) {
    const meaning = token & 3;
    const amount = token >>> 2;
    if (meaning === SET_SPACING) spacingS = amount + 1;
    else if (meaning !== SET_OFFSET) {
      const runLength = meaning === REPEAT_VALUE ? amount : 1;
      if (runLength * spacingS > remainingS) return sampleCount + Math.floor(remainingS / spacingS);
      sampleCount += runLength;
      remainingS -= runLength * spacingS;
    }
  }
  return sampleCount;
}

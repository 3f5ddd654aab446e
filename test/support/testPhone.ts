import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createManualClock } from '@health/dev/node/manualClock';
import { nodePorts } from '@health/dev/node/nodePorts';
import { openAccountContext } from '@health/mobile/src/services/account/context';
import type { CorePorts } from '@health/mobile/src/services/account/corePorts';
import { onTestFinished } from 'vitest';

/** Forty years old on the test clock's default day. */
export const adultAnswers = {
  birthDate: '1986-01-15',
  sex: 'male',
  heightCm: 175,
  weightKg: 70,
  units: 'metric',
  pregnant: false,
  type1Diabetes: false,
  sleepDisorder: false,
} as const;

/** A phone with real SQLite files and a clock that the test moves. */
export function testPorts(time = '2026-06-10T09:00:00Z', timeZone = 'Europe/London') {
  const folder = mkdtempSync(join(tmpdir(), 'health-test-'));
  onTestFinished(() => rmSync(folder, { recursive: true, force: true }));
  return nodePorts(folder, createManualClock(time, timeZone));
}

/** Opening again on the same ports is a restart of the app. */
export async function openTestContext<Ports extends CorePorts>(ports: Ports, uid = 'user-1') {
  const opened = await openAccountContext(uid, ports);
  if (!opened.ok) throw new Error(opened.failure);
  onTestFinished(() => opened.value.close());
  return opened.value;
}

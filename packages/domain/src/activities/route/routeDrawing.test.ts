import { expect, test } from 'vitest';
import { createFixes, createSpan, START_AT } from '../../../../../test/support/activityFixtures';
import type { Fix } from './activityRoute';
import { drawRoute, roundLengthWithin } from './routeDrawing';
import { buildTrack } from './track';

const drawRun = (fixes: Fix[]) =>
  drawRoute(buildTrack(fixes, { kind: 'run', ...createSpan(0, 60) }), 300, 200);

test('a route heading north-east at 60° north is drawn at 45°, with north up', () => {
  // A degree of longitude is half a degree of latitude there.
  const fixes = Array.from({ length: 300 }, (_, i) => ({
    lat: 60 + i * 2e-5,
    lon: 10 + i * 4e-5,
    t: START_AT + i * 1000,
  }));
  const points = drawRun(fixes).lines.flatMap((line) => line.points);
  expect([points[0], points.at(-1)]).toEqual([
    { x: expect.closeTo(50, 0), y: expect.closeTo(200, 0) },
    { x: expect.closeTo(250, 0), y: expect.closeTo(0, 0) },
  ]);
});

test('the slowest and fastest parts get the first and last pace band', () => {
  const { lines } = drawRun(
    createFixes([
      { durationS: 300, speedMps: 2 },
      { durationS: 300, speedMps: 4 },
    ]),
  );
  expect([lines[0]?.band, lines.at(-1)?.band]).toEqual([0, 4]);
});

test('a constant pace is drawn in the middle band', () => {
  expect(drawRun(createFixes([{ durationS: 600, speedMps: 3 }])).lines.map(({ band }) => band)).toEqual([2]);
});

test.each([
  [0.37, 0.2],
  [0.9, 0.5],
  [1, 1],
  [19, 10],
])('a scale bar of at most %d is %d long', (maxLength, expectedLength) => {
  expect(roundLengthWithin(maxLength)).toBe(expectedLength);
});

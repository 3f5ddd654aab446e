import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  createRecording,
  createSession,
  createSpan,
  formatSession,
  type WatchRecording,
} from '../../../../../test/support/activityFixtures';
import { within } from '../../wearables/sample';
import type { ActivitySession } from '../activitySession';
import type { Span } from '../span';
import { detectEfforts } from './detectEfforts';
import { detectedId, reconcile } from './reconcile';

/** Reconciles once for each of `syncedSpans`, with only the samples in that span. */
function reconcileSyncs({ epochs, hr }: WatchRecording, syncedSpans: Span[]) {
  let sessions: ActivitySession[] = [];
  for (const span of syncedSpans) {
    const efforts = detectEfforts(within(epochs, span), within(hr, span), 180);
    const { changed, added, removed } = reconcile(efforts, sessions, []);
    const replacedIds = new Set([...changed, ...removed].map(({ id }) => id));
    sessions = [
      ...sessions.filter(({ id }) => !replacedIds.has(id)),
      ...changed,
      ...added.map((effort) =>
        createSession(0, 0, { ...effort, id: detectedId(effort, 0), detectedBy: 'auto' }),
      ),
    ];
  }
  return sessions.sort((a, b) => a.startAt - b.startAt).map(formatSession);
}

test('a partial sync followed by the full recording gives the sessions of the full recording', () => {
  const halfMinutes = fc.integer({ min: 1, max: 30 }).map((count) => count / 2);
  const segment = fc.tuple(fc.constantFrom('walk', 'run', 'cycle', 'type', 'sit'), halfMinutes);
  const partialSpan = fc
    .tuple(fc.nat(240), fc.nat(480))
    .map(([start, length]) => createSpan(start / 6, (start + length) / 6));
  fc.assert(
    fc.property(fc.array(segment, { minLength: 3, maxLength: 8 }), partialSpan, (segments, span) => {
      const recording = createRecording(segments);
      const fullSpan = createSpan(0, 120);
      expect(reconcileSyncs(recording, [span, fullSpan])).toEqual(reconcileSyncs(recording, [fullSpan]));
    }),
    { numRuns: 200 },
  );
});

test('a session that starts in the opening minutes of an effort is replaced by it', () => {
  const stored = createSession(1, 11, { detectedBy: 'auto' });
  expect(reconcile([createSession(0, 10)], [stored], []).removed).toEqual([stored]);
});

test('a session is kept while only its first samples have arrived', () => {
  const stored = createSession(15, 30, { detectedBy: 'auto' });
  expect(reconcile([createSession(0, 20, { kind: 'walk' })], [stored], []).removed).toEqual([]);
});

import fc from 'fast-check';
import { expect, test } from 'vitest';
import { runSchedule, scheduleModels } from '../../../../../test/support/deviceSchedule';
import { startSimulatedTime } from '../../../../../test/support/deviceTime';

const SCHEDULE_COUNT = 1000;
const TIMEOUT_MS = 600_000;

const faultArbitrary = fc.oneof(
  fc.constant(undefined),
  fc.record({ disconnectAfterMs: fc.integer({ min: 1, max: 200 }) }),
  fc.record({ killAfterSqlCalls: fc.nat(50) }),
);

const stepArbitrary = fc.record({
  action: fc.oneof(
    fc.constantFrom('measure', 'measure', 'measureOutOfRange', 'resend'),
    fc.constantFrom('restart', 'deleteNewest', 'deleteNewest', 'pairAgain', 'syncWithServer', 'claimSlot'),
  ),
  phoneIndex: fc.nat(1),
  isOwn: fc.constantFrom(true, true, false),
  fault: faultArbitrary,
});

test(
  'any schedule of disconnects, kills, resends, deletes and re-pairing leaves exactly the expected readings',
  async () => {
    const clock = startSimulatedTime();
    const property = fc.asyncProperty(
      fc.constantFrom(...Object.keys(scheduleModels)),
      fc.array(stepArbitrary, { minLength: 3, maxLength: 12 }),
      async (modelName, steps) => {
        const { expectedReadings, ...outcome } = await runSchedule(clock, modelName, steps);
        const expectedPhone = {
          readings: expectedReadings,
          inbox: expect.objectContaining({ slotQuestions: [], readings: [] }),
          rawPacketCount: 0,
        };
        expect(outcome).toEqual({
          phones: [expectedPhone, expectedPhone],
          serverReadings: expectedReadings,
          reportedErrors: [],
        });
      },
    );
    await fc.assert(property, { numRuns: SCHEDULE_COUNT, unbiased: true });
  },
  TIMEOUT_MS,
);

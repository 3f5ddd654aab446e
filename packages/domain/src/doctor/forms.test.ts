import { describe, expect, test } from 'vitest';
import { createFormats } from '../format/formats';
import { tableConverter } from '../units/converter';
import { homeWeekFormSchema, toTypedHomeWeek } from './homeWeekForm';
import { markerFormSchema } from './markerForm';
import { createReportFormSchema, getInitialReportChoices } from './reportForm';

const TODAY = '2026-03-04';

describe('the home week form', () => {
  const schema = homeWeekFormSchema(TODAY, createFormats('en-GB', { units: 'metric' }, tableConverter));
  const getDefaultsAt = (time) =>
    toTypedHomeWeek(undefined, { at: Date.parse(`${TODAY}T${time}Z`), utcOffsetMin: 0 });

  test.each([
    ['11:59', '2026-03-04'],
    ['12:00', '2026-03-05'],
  ])('a week planned at %s starts on %s', (time, expectedDay) => {
    expect(getDefaultsAt(time).startDay).toBe(expectedDay);
  });

  test('reminders default to 07:00 and 19:00', async () => {
    expect(await schema.validate(getDefaultsAt('08:00'))).toMatchObject({
      morningMinute: 7 * 60,
      eveningMinute: 19 * 60,
    });
  });

  test('a morning reminder after noon is rejected', async () => {
    const answers = { ...getDefaultsAt('08:00'), morningMinute: '13:00' };
    await expect(schema.validate(answers)).rejects.toThrow(/between 0?3:00 and 12:00/);
  });

  test('reminder times are dropped when reminders are off', async () => {
    const answers = { ...getDefaultsAt('08:00'), remind: false, morningMinute: '' };
    expect(await schema.validate(answers)).toEqual({ startDay: TODAY, remind: false });
  });
});

test.each([
  [{ label: '  ', day: TODAY }, 'Say what changed'],
  [{ label: 'Dose', day: '2026-02-30' }, 'Enter a full date'],
  [{ label: 'Dose', day: '2026-03-05' }, 'The date cannot be in the future'],
])('the marker form rejects %o with "%s"', async (answers, expectedMessage) => {
  await expect(markerFormSchema(TODAY).validate(answers)).rejects.toThrow(expectedMessage);
});

describe('the report form', () => {
  const defaults = getInitialReportChoices(undefined, TODAY, 'en-GB');

  test('notes are off by default', () => {
    expect(defaults.notes).toBe(false);
  });

  test('the initial period is clamped to today', () => {
    const choices = getInitialReportChoices({ from: '2026-03-01', until: '2026-03-08' }, TODAY, 'en-GB');
    expect(choices).toMatchObject({ firstDay: '2026-03-01', lastDay: TODAY });
  });

  test.each([
    ['es-US', 'Letter'],
    ['de-DE', 'A4'],
  ])('the default paper for %s is %s', (locale, expectedPaper) => {
    expect(getInitialReportChoices(undefined, TODAY, locale).paper).toBe(expectedPaper);
  });

  test('a last day before the first day is rejected', async () => {
    const answers = { ...defaults, firstDay: '2026-03-01', lastDay: '2026-02-28' };
    await expect(createReportFormSchema(TODAY).validate(answers)).rejects.toThrow(
      'The last day cannot be before the first',
    );
  });
});

import { rangeOfReport, type ReportChoices } from '@health/domain/doctor/reportForm';
import { counted } from '@health/domain/doctor/wording';
import { daysBetween, daysEnding, isLocalDay } from '@health/domain/time/localDay';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { countReadings } from '../../data/doctor/reportQueries';
import { DateOrTimeField } from '../../ui/forms/DateTimeFields';
import type { Form } from '../../ui/forms/useValidatedForm';
import { type Choice, Segmented } from '../../ui/Segmented';
import { Text } from '../../ui/Text';
import { useUser } from '../shell/contexts';
import { useLive } from '../shell/useLive';

const dayCounts: Choice<number>[] = [
  { value: 7, label: '7 days' },
  { value: 30, label: '30 days' },
  { value: 90, label: '90 days' },
  { value: 365, label: '1 year' },
];

/** Listing this many readings takes more than ten pages. */
const LONG_LIST_READING_COUNT = 1000;

function ReadingCount(choices: Pick<ReportChoices, 'firstDay' | 'lastDay' | 'readings'>): ReactNode {
  const { formats } = useUser();
  const count = useLive(countReadings, ['systolic'], rangeOfReport(choices)).value;
  const isLongList = choices.readings && count !== undefined && count >= LONG_LIST_READING_COUNT;
  return (
    <Text variant="caption" color="muted" aria-live="polite">
      {count === undefined ? ' ' : `${counted(count, 'blood pressure reading', formats)} in this period.`}
      {isLongList && ' That is a lot of pages. For a short report, untick “List of every reading”.'}
    </Text>
  );
}

export function ReportPeriodFields({ form }: { form: Form<ReportChoices, ReportChoices> }): ReactNode {
  const { today } = useUser();
  const [firstDay, lastDay, readings] = useWatch({
    control: form.control,
    name: ['firstDay', 'lastDay', 'readings'],
  });

  function chooseLast(dayCount: number): void {
    form.setValue('firstDay', daysEnding(today, dayCount).from, { shouldValidate: true });
    form.setValue('lastDay', today, { shouldValidate: true });
  }

  return (
    <>
      <Segmented
        label="The last"
        choices={dayCounts}
        value={lastDay === today ? daysBetween(firstDay, lastDay) + 1 : undefined}
        onChange={chooseLast}
      />
      <DateOrTimeField form={form} name="firstDay" mode="date" label="First day" />
      <DateOrTimeField form={form} name="lastDay" mode="date" label="Last day" />
      {isLocalDay(firstDay) && isLocalDay(lastDay) && (
        <ReadingCount firstDay={firstDay} lastDay={lastDay} readings={readings} />
      )}
    </>
  );
}

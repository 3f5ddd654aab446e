import {
  getInitialReportChoices,
  papers,
  type ReportChoices,
  createReportFormSchema,
} from '@health/domain/doctor/reportForm';
import { type ReactNode, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { MAX_REPORT_READINGS, type ReportFailure } from '../../services/doctor/offerReport';
import { Button } from '../../ui/Button';
import { CheckField } from '../../ui/forms/CheckField';
import { ChoiceField } from '../../ui/forms/ChoiceField';
import { TextField } from '../../ui/forms/TextField';
import { useValidatedForm } from '../../ui/forms/useValidatedForm';
import { Stack } from '../../ui/layout';
import { Notice } from '../../ui/Notice';
import { ProgressBar } from '../../ui/ProgressBar';
import { Screen } from '../../ui/screen/Screen';
import { Section } from '../../ui/Section';
import { useAccount, useUser } from '../shell/contexts';
import type { ScreenProps } from '../shell/navigation';
import { ReportPeriodFields } from './ReportPeriodFields';

const paperChoices = papers.map((paper) => ({ value: paper, label: paper }));

export function ReportScreen({ route }: ScreenProps<'Report'>): ReactNode {
  const { doctor, ports } = useAccount();
  const { today, formats } = useUser();
  const form = useValidatedForm(
    createReportFormSchema(today),
    getInitialReportChoices(route.params?.range, today, ports.locale),
  );
  const listsReadings = useWatch({ control: form.control, name: 'readings' });
  const [fraction, setFraction] = useState<number>();
  const [failure, setFailure] = useState<ReportFailure>();

  const failures: Record<ReportFailure, string> = {
    noReadings: 'Nothing was recorded in this period. Choose other dates.',
    tooManyReadings: `A report holds up to ${formats.number(MAX_REPORT_READINGS)} readings. Choose a shorter period.`,
  };

  async function create(choices: ReportChoices): Promise<void> {
    setFailure(undefined);
    const offered = await doctor.offerReport(choices, setFraction).finally(() => setFraction(undefined));
    if (!offered.ok) setFailure(offered.failure);
  }

  const footer = (
    <>
      {failure && <Notice kind="problem" message={failures[failure]} />}
      {fraction ? <ProgressBar label="Making the report" fraction={fraction} /> : null}
      <Button label="Create PDF" icon="export-variant" onPress={() => form.handleSubmit(create)()} />
    </>
  );
  return (
    <Screen footer={footer}>
      <ReportPeriodFields form={form} />
      <Section title="Also include">
        <Stack gap="none">
          <CheckField form={form} name="readings" label="List of every reading" />
          {listsReadings && <CheckField form={form} name="notes" label="Your notes" />}
          <CheckField form={form} name="markers" label="Markers" />
          <CheckField form={form} name="weight" label="Weight" />
          <CheckField form={form} name="temperature" label="Temperature" />
        </Stack>
      </Section>
      <TextField
        form={form}
        name="name"
        label="Your name"
        hint="Optional. It goes on the report and is not saved."
        autoComplete="name"
        autoCapitalize="words"
      />
      <ChoiceField form={form} name="paper" label="Paper" choices={paperChoices} />
    </Screen>
  );
}

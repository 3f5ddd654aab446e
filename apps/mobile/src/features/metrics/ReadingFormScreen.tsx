import { metrics, titleOf } from '@health/domain/metrics/catalogue';
import type { MeasurementType } from '@health/domain/readings/measurement';
import type { Reading } from '@health/domain/readings/reading';
import {
  isRequired,
  type ReadingEntry,
  readingFormSchema,
  toTypedReading,
  typedValuesOf,
} from '@health/domain/readings/readingForm';
import { localDayOf } from '@health/domain/time/localDay';
import { type ReactNode, useState } from 'react';
import { MomentField } from '../../ui/forms/DateTimeFields';
import { FormScreen } from '../../ui/forms/FormScreen';
import { QuantityField } from '../../ui/forms/QuantityField';
import { TextField } from '../../ui/forms/TextField';
import { useValidatedForm } from '../../ui/forms/useValidatedForm';
import { useAccount, useUser } from '../shell/contexts';
import { type ScreenProps, useTitle } from '../shell/navigation';
import { useOfferUndo } from '../shell/useOfferUndo';

const hints: Partial<Record<MeasurementType, string>> = {
  systolic: 'The top number',
  diastolic: 'The bottom number',
};

export function ReadingFormScreen({ route, navigation }: ScreenProps<'ReadingForm'>): ReactNode {
  const { kind, reading, thenShow } = route.params;
  const { readings, ports } = useAccount();
  const { formats } = useUser();
  const offerUndo = useOfferUndo();
  const [initial] = useState(() => toTypedReading(kind, formats, ports.clock, reading));
  const form = useValidatedForm(readingFormSchema(kind, formats, ports.clock, reading), initial);
  useTitle(`${reading ? 'Edit' : 'Add'} ${titleOf(kind).toLowerCase()}`);

  async function save(entry: ReadingEntry): Promise<void> {
    await (reading ? readings.edit(reading, entry) : readings.add(entry));
    if (thenShow) navigation.popTo('MetricDetail', { metric: thenShow, day: localDayOf(entry.moment) });
    else navigation.goBack();
  }

  async function remove(removed: Reading): Promise<void> {
    offerUndo('Reading deleted', await readings.remove(removed));
    navigation.goBack();
  }

  return (
    <FormScreen
      form={form}
      onSubmit={save}
      remove={reading && { label: 'Delete reading', run: () => remove(reading) }}
    >
      {typedValuesOf[kind].map((type) => (
        <QuantityField
          key={type}
          form={form}
          name={`values.${type}`}
          label={metrics[type].label}
          hint={isRequired(type, kind, reading) ? hints[type] : 'Optional'}
          unit={formats.units.of(type)}
          autoFocus={type === kind && !reading}
        />
      ))}
      <MomentField form={form} name="moment" label="When" />
      <TextField form={form} name="note" label="Note" hint="Optional" multiline />
    </FormScreen>
  );
}

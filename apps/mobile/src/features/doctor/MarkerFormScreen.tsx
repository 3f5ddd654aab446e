import type { Marker } from '@health/domain/doctor/marker';
import { markerFormSchema } from '@health/domain/doctor/markerForm';
import type { ReactNode } from 'react';
import { DateOrTimeField } from '../../ui/forms/DateTimeFields';
import { FormScreen } from '../../ui/forms/FormScreen';
import { TextField } from '../../ui/forms/TextField';
import { useValidatedForm } from '../../ui/forms/useValidatedForm';
import { useAccount, useUser } from '../shell/contexts';
import { type ScreenProps, useTitle } from '../shell/navigation';
import { useOfferUndo } from '../shell/useOfferUndo';

export function MarkerFormScreen({ route, navigation }: ScreenProps<'MarkerForm'>): ReactNode {
  const { metric, marker } = route.params;
  const { doctor } = useAccount();
  const { today } = useUser();
  const offerUndo = useOfferUndo();
  const form = useValidatedForm(markerFormSchema(today), {
    label: marker?.label ?? '',
    day: marker?.day ?? today,
  });
  useTitle(marker ? 'Edit marker' : 'Add a marker');

  async function save(answers: Omit<Marker, 'id'>): Promise<void> {
    await doctor.saveMarker({ ...marker, ...answers });
    navigation.popTo('MetricDetail', { metric, day: answers.day });
  }

  async function remove(id: string): Promise<void> {
    offerUndo('Marker deleted', await doctor.removeMarker(id));
    navigation.goBack();
  }

  return (
    <FormScreen
      form={form}
      onSubmit={save}
      remove={marker && { label: 'Delete marker', run: () => remove(marker.id) }}
    >
      <TextField
        form={form}
        name="label"
        label="What changed"
        hint="Such as “Changed dose” or “New cuff”"
        autoFocus={!marker}
      />
      <DateOrTimeField form={form} name="day" mode="date" label="Date" />
    </FormScreen>
  );
}

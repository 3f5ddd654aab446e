import {
  type HomeWeekAnswers,
  homeWeekFormSchema,
  toTypedHomeWeek,
} from '@health/domain/doctor/homeWeekForm';
import { currentMoment } from '@health/domain/time/moment';
import { type ReactNode, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { CheckField } from '../../ui/forms/CheckField';
import { DateOrTimeField } from '../../ui/forms/DateTimeFields';
import { FormScreen } from '../../ui/forms/FormScreen';
import { useValidatedForm } from '../../ui/forms/useValidatedForm';
import { useAccount, useUser } from '../shell/contexts';
import type { ScreenProps } from '../shell/navigation';
import { useOfferUndo } from '../shell/useOfferUndo';

export function HomeWeekFormScreen({ route, navigation }: ScreenProps<'HomeWeekForm'>): ReactNode {
  const { week } = route.params;
  const { doctor, ports } = useAccount();
  const { today, formats } = useUser();
  const offerUndo = useOfferUndo();
  const [initial] = useState(() => toTypedHomeWeek(week, currentMoment(ports.clock)));
  const form = useValidatedForm(homeWeekFormSchema(today, formats), initial);
  const reminding = useWatch({ control: form.control, name: 'remind' });

  async function save({ startDay, morningMinute, eveningMinute }: HomeWeekAnswers): Promise<void> {
    const weekId = await doctor.saveWeek({ ...week, startDay, morningMinute, eveningMinute });
    navigation.popTo('HomeWeek', { weekId });
  }

  async function remove(id: string): Promise<void> {
    offerUndo('Week removed. Its readings are kept.', await doctor.removeWeek(id));
    navigation.goBack();
  }

  return (
    <FormScreen
      form={form}
      submitLabel={week ? 'Save' : 'Start the week'}
      onSubmit={save}
      remove={week && { label: 'Remove this week', run: () => remove(week.id) }}
    >
      <DateOrTimeField
        form={form}
        name="startDay"
        mode="date"
        label="First day"
        hint="If you have already begun, choose that day. Readings since then count."
      />
      <CheckField
        form={form}
        name="remind"
        label="Remind me"
        hint="No reminder comes once both readings are in."
      />
      {reminding && (
        <>
          <DateOrTimeField form={form} name="morningMinute" mode="time" label="Morning reminder" />
          <DateOrTimeField form={form} name="eveningMinute" mode="time" label="Evening reminder" />
        </>
      )}
    </FormScreen>
  );
}

import { dayFormSchema } from '@health/domain/food/entryForms';
import type { LocalDay } from '@health/domain/time/localDay';
import type { ReactNode } from 'react';
import { Button } from '../../../ui/Button';
import { DateOrTimeField } from '../../../ui/forms/DateTimeFields';
import { useValidatedForm } from '../../../ui/forms/useValidatedForm';
import { Sheet } from '../../../ui/Sheet';
import { useUser } from '../../shell/contexts';

interface Props {
  day: LocalDay;
  onChoose: (day: LocalDay) => void;
  onClose: () => void;
}

export function ChooseDaySheet({ day, onChoose, onClose }: Props): ReactNode {
  const { today } = useUser();
  const form = useValidatedForm(dayFormSchema(today), { day });

  function choose(chosen: { day: LocalDay }): void {
    onChoose(chosen.day);
    onClose();
  }

  return (
    <Sheet title="Choose a day" onClose={onClose}>
      <DateOrTimeField form={form} name="day" label="Day" mode="date" />
      <Button label="Show this day" onPress={() => form.handleSubmit(choose)()} />
      <Button label="Go to today" variant="quiet" onPress={() => choose({ day: today })} />
    </Sheet>
  );
}

import { dayFormSchema } from '@health/domain/food/entryForms';
import type { FoodEntry } from '@health/domain/food/foodEntry';
import type { Meal } from '@health/domain/food/meals';
import type { LocalDay } from '@health/domain/time/localDay';
import type { ReactNode } from 'react';
import { Button } from '../../../ui/Button';
import { ChoiceField } from '../../../ui/forms/ChoiceField';
import { DateOrTimeField } from '../../../ui/forms/DateTimeFields';
import { useValidatedForm } from '../../../ui/forms/useValidatedForm';
import { Sheet } from '../../../ui/Sheet';
import { Text } from '../../../ui/Text';
import { useAccount, useUser } from '../../shell/contexts';
import { useOfferUndo } from '../../shell/useOfferUndo';
import { energyText, itemCountText, joinDetails, mealChoices, mealInSentence } from '../wording';

interface Props {
  entries: readonly FoodEntry[];
  sourceDay: LocalDay;
  /** Left out when a whole day is copied. */
  meal?: Meal;
  onCopied: (day: LocalDay) => void;
  onClose: () => void;
}

export function CopySheet({ entries, sourceDay, meal, onCopied, onClose }: Props): ReactNode {
  const { today, formats } = useUser();
  const { food } = useAccount();
  const offerUndo = useOfferUndo();
  const form = useValidatedForm(dayFormSchema(today), { day: today, meal });

  async function copy(target: { day: LocalDay; meal?: Meal }): Promise<void> {
    if (target.day === sourceDay && target.meal === meal)
      return form.setError('day', { message: meal ? 'Choose another day or meal' : 'Choose another day' });
    offerUndo(`${itemCountText(entries.length)} copied`, await food.copy(entries, target.day, target.meal));
    onCopied(target.day);
    onClose();
  }

  return (
    <Sheet title={meal ? `Copy ${mealInSentence(meal)}` : 'Copy this day'} onClose={onClose}>
      <Text color="muted">{joinDetails(itemCountText(entries.length), energyText(entries, formats))}</Text>
      <DateOrTimeField form={form} name="day" label="To day" mode="date" />
      {meal && <ChoiceField form={form} name="meal" label="To meal" choices={mealChoices} />}
      <Button label="Copy" onPress={() => form.handleSubmit(copy)()} />
    </Sheet>
  );
}

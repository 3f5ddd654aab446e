import { addsUp, type GoalPeriod } from '@health/domain/goals/goal';
import { amountFieldsOf, goalFormSchema } from '@health/domain/goals/goalForm';
import { goalMetrics } from '@health/domain/goals/goalMetrics';
import type { GoalEntry } from '@health/domain/goals/revisions';
import {
  type AmountField,
  type GoalFormSetting,
  type Timing,
  timingOf,
  toTypedGoal,
} from '@health/domain/goals/typedGoal';
import { readingKindOf } from '@health/domain/readings/readingKind';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { ChoiceField, noOrYes } from '../../ui/forms/ChoiceField';
import { DateOrTimeField } from '../../ui/forms/DateTimeFields';
import { FormScreen } from '../../ui/forms/FormScreen';
import { QuantityField } from '../../ui/forms/QuantityField';
import { useValidatedForm } from '../../ui/forms/useValidatedForm';
import { ListGroup } from '../../ui/ListGroup';
import type { Choice } from '../../ui/Segmented';
import { useAccount } from '../shell/contexts';
import { useAppNavigation } from '../shell/navigation';
import { GoalMetricRow } from './GoalMetricSheet';
import { SuggestedTarget } from './SuggestedTarget';
import { directionLabels, levelNoun, periodNoun } from './wording';

const periodChoices: Choice<GoalPeriod>[] = [
  { value: 'daily', label: 'Daily' },
  { value: 'weekly', label: 'Weekly' },
  { value: 'byDate', label: 'By a date' },
];

function targetHint(timing: Timing): string {
  const { metric, direction, period } = timing;
  const { judgedOn } = goalMetrics[metric];
  const span = period === 'byDate' ? 'up to the date' : `for each ${periodNoun(timing)}`;
  if (addsUp(timing)) return `The total ${span}`;
  if (judgedOn === 'total') return 'Your average for a day';
  if (judgedOn !== 'mean' || direction === 'reach') return `Compared with your ${levelNoun(metric)}`;
  return `${period === 'daily' ? 'The figure' : 'The average'} ${span}`;
}

export function GoalForm({
  setting,
  onChangeMetric,
}: {
  setting: GoalFormSetting;
  onChangeMetric: () => void;
}): ReactNode {
  const navigation = useAppNavigation();
  const { goals } = useAccount();
  const { metric, goal, formats } = setting;
  const form = useValidatedForm(goalFormSchema(setting), toTypedGoal(setting));
  const [direction, period, hasDueDate, dueDate, remind] = useWatch({
    control: form.control,
    name: ['direction', 'period', 'hasDueDate', 'dueDate', 'remind'],
  });
  const timing = timingOf({ direction, period, hasDueDate, dueDate }, setting);
  const directionChoices = goalMetrics[metric].directions.map((value) => ({
    value,
    label: directionLabels[value],
  }));

  async function save(entry: GoalEntry): Promise<void> {
    await goals.save(entry, goal?.id);
    navigation.goBack();
  }

  const amountFields = (names: AmountField[]): ReactNode =>
    amountFieldsOf(metric, direction)
      .filter(([name]) => names.includes(name))
      .map(([name, label]) => (
        <QuantityField
          key={name}
          form={form}
          name={name}
          label={label}
          unit={formats.units.of(metric)}
          hint={name === 'target' ? targetHint(timing) : undefined}
        />
      ));
  const dueDateField = timing.dueDate !== undefined && (
    <DateOrTimeField form={form} name="dueDate" mode="date" label="Due date" />
  );

  return (
    <FormScreen form={form} onSubmit={save}>
      <ListGroup>
        <GoalMetricRow metric={metric} subtitle="Tap to change" onPress={onChangeMetric} />
      </ListGroup>
      <ChoiceField form={form} name="direction" label="Aim" choices={directionChoices} />
      {direction !== 'reach' && (
        <>
          <ChoiceField form={form} name="period" label="Period" choices={periodChoices} />
          {dueDateField}
        </>
      )}
      {amountFields(['target', 'partnerTarget'])}
      <SuggestedTarget form={form} timing={timing} setting={setting} />
      {direction === 'reach' && (
        <>
          {amountFields(['startValue', 'partnerStartValue'])}
          <ChoiceField form={form} name="hasDueDate" label="By a certain date" choices={noOrYes} />
          {dueDateField}
        </>
      )}
      <ChoiceField
        form={form}
        name="remind"
        label="Daily reminder"
        hint={
          readingKindOf(metric)
            ? 'Skipped once you have taken the day’s reading'
            : 'Skipped once the goal is met'
        }
        choices={noOrYes}
      />
      {remind && <DateOrTimeField form={form} name="reminderTime" mode="time" label="Reminder time" />}
    </FormScreen>
  );
}

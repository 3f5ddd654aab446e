import { goalMetrics } from '@health/domain/goals/goalMetrics';
import type { GoalEntry } from '@health/domain/goals/revisions';
import {
  type GoalFormSetting,
  suggestionFor,
  type Timing,
  type TypedGoal,
  usualAmountOf,
} from '@health/domain/goals/typedGoal';
import { toTypedQuantity } from '@health/domain/input/quantityInput';
import { metrics } from '@health/domain/metrics/catalogue';
import type { ReactNode } from 'react';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import type { Form } from '../../ui/forms/useValidatedForm';
import { Text } from '../../ui/Text';
import { amountText, targetText } from './wording';

interface Props {
  form: Form<TypedGoal, GoalEntry>;
  timing: Timing;
  setting: GoalFormSetting;
}

function describeUsual(setting: GoalFormSetting): string {
  const { metric, formats } = setting;
  const usual = usualAmountOf(setting);
  if (!usual) {
    const sourceHint = metrics[metric].devices.includes('watch')
      ? ' Wear a paired watch to record some.'
      : '';
    return `You have no recent days to go by yet.${sourceHint}`;
  }
  const { judgedOn } = goalMetrics[metric];
  const amount = amountText(metric, usual, formats);
  return judgedOn === 'trend'
    ? `You are at about ${amount}.`
    : `Your recent average is ${amount}${judgedOn === 'total' ? ' a day' : ''}.`;
}

export function SuggestedTarget({ form, timing, setting }: Props): ReactNode {
  const { metric, formats } = setting;
  const suggestion = suggestionFor(timing, setting);

  function accept(): void {
    for (const name of ['target', 'partnerTarget'] as const) {
      form.setValue(name, toTypedQuantity(suggestion?.[name], formats.units.of(metric), formats), {
        shouldDirty: true,
      });
    }
    form.clearErrors();
  }

  return (
    <Card>
      {suggestion && <Text variant="label">Suggested target</Text>}
      <Text variant="caption">
        {describeUsual(setting)} {suggestion?.reason}
      </Text>
      {suggestion && (
        <Button
          label={`Use ${targetText(metric, suggestion, formats)}`}
          icon="lightbulb-on-outline"
          variant="secondary"
          onPress={accept}
        />
      )}
      {suggestion?.source ? (
        <Text variant="footnote" color="muted">
          Source: {suggestion.source}
        </Text>
      ) : null}
    </Card>
  );
}

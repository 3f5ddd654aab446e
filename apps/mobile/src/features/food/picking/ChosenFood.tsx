import { readHelping, type TypedHelping } from '@health/domain/food/helpingInput';
import type { ComponentProps, ReactNode } from 'react';
import { IconButton } from '../../../ui/Button';
import { Row, Stack } from '../../../ui/layout';
import { ListRow } from '../../../ui/ListRow';
import { Text } from '../../../ui/Text';
import { space } from '../../../ui/theme';
import { useIsLargeText } from '../../../ui/useIsLargeText';
import { useUser } from '../../shell/contexts';
import { formatAmount, energyText, joinDetails, macronutrientText } from '../wording';
import { AmountFields } from './AmountFields';

export type Chosen = TypedHelping & { key: string; origin?: string };

interface Props extends ComponentProps<typeof AmountFields> {
  value: Chosen;
  open: boolean;
  onOpen: () => void;
  onRemove: () => void;
}

export function ChosenFood({ open, onOpen, onRemove, ...amount }: Props): ReactNode {
  const { formats } = useUser();
  const isLargeText = useIsLargeText();
  const { original, origin } = amount.value;
  const result = readHelping(amount.value, formats);

  if (!open) {
    return result.ok ? (
      <ListRow
        title={original.name}
        subtitle={formatAmount(result.value, formats)}
        value={energyText([result.value], formats)}
        onPress={onOpen}
      />
    ) : (
      <ListRow
        title={original.name}
        subtitle={result.failure}
        icon="alert-circle-outline"
        iconColor="danger"
        onPress={onOpen}
      />
    );
  }
  return (
    <Stack gap="s" style={{ padding: space.l, paddingTop: space.s }}>
      <Row wrap={isLargeText} justify="space-between">
        <Text variant="heading" style={{ flexShrink: 1 }}>
          {original.name}
        </Text>
        <IconButton label={`Remove ${original.name}`} icon="close" onPress={onRemove} />
      </Row>
      <AmountFields {...amount} />
      {result.ok && (
        <Text variant="label">
          {joinDetails(energyText([result.value], formats), macronutrientText(result.value, formats))}
        </Text>
      )}
      {origin ? (
        <Text variant="footnote" color="muted">
          {origin}
        </Text>
      ) : null}
    </Stack>
  );
}

import { dietActivityEnabled } from '@health/domain/profile/eligibility';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Row, Stack } from '../../ui/layout';
import { ProgressBar } from '../../ui/ProgressBar';
import { Text } from '../../ui/Text';
import type { ColorName } from '../../ui/theme';
import { useUser } from '../shell/contexts';

interface Props {
  title: string;
  note?: string;
  value: string;
  fraction: number;
  color: ColorName;
}

/** One bar of a chart with its figure. Where activity graphs are switched off, the figure stands alone. */
export function BarRow({ title, note, value, fraction, color }: Props): ReactNode {
  const { person } = useUser();
  return (
    <Stack accessible role="group" aria-label={[title, note, value].filter(Boolean).join(', ')} gap="xs">
      <Row wrap justify="space-between" style={{ rowGap: 0 }}>
        <Text>{title}</Text>
        {note ? (
          <Text variant="caption" color="muted" style={{ flexGrow: 1 }}>
            {note}
          </Text>
        ) : null}
        <Text variant="strong">{value}</Text>
      </Row>
      {dietActivityEnabled(person) && (
        <View aria-hidden>
          <ProgressBar label={title} fraction={fraction} color={color} />
        </View>
      )}
    </Stack>
  );
}

import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Row } from './layout';
import { Text } from './Text';
import { radius, space, useTheme } from './theme';
import { Touchable } from './Touchable';

export interface Choice<Value> {
  value: Value;
  label: string;
}

interface Props<Value> {
  label: string;
  choices: readonly Choice<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void | Promise<unknown>;
}

export function Segmented<Value>({ label, choices, value, onChange }: Props<Value>): ReactNode {
  const { colors } = useTheme();
  return (
    <Row
      role="radiogroup"
      aria-label={label}
      gap="none"
      wrap
      style={[styles.track, { backgroundColor: colors.sunken }]}
    >
      {choices.map((choice) => {
        const chosen = choice.value === value;
        return (
          <Touchable
            key={choice.label}
            role="radio"
            aria-checked={chosen}
            label={choice.label}
            onPress={() => onChange(choice.value)}
            style={[
              styles.segment,
              chosen && { backgroundColor: colors.raised, borderColor: colors.outline },
            ]}
          >
            <Text variant="label" color={chosen ? 'text' : 'muted'} center>
              {choice.label}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: radius.control + 2, padding: 2 },
  segment: {
    flexGrow: 1,
    minHeight: 44,
    minWidth: 44,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: 'transparent',
  },
});

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../ui/Icon';
import type { Choice } from '../../ui/Segmented';
import { Text } from '../../ui/Text';
import { MIN_TARGET, space } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';

interface Props<Value> {
  label: string;
  choices: readonly Choice<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

/** Radio buttons in a column, for choices too many or too long for `Segmented`. */
export function OptionList<Value>({ label, choices, value, onChange }: Props<Value>): ReactNode {
  return (
    <View role="radiogroup" aria-label={label}>
      {choices.map((choice) => (
        <Touchable
          key={choice.label}
          role="radio"
          aria-checked={choice.value === value}
          label={choice.label}
          onPress={() => onChange(choice.value)}
          style={styles.option}
        >
          <Icon name={choice.value === value ? 'radiobox-marked' : 'radiobox-blank'} color="accent" />
          <Text grow>{choice.label}</Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  option: {
    minHeight: MIN_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    paddingVertical: space.s,
  },
});

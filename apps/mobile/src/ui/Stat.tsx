import { type FigurePart, figureText } from '@health/domain/format/quantityFormats';
import type { Verdict } from '@health/domain/metrics/judge';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Figure } from './Figure';
import { Text } from './Text';
import { radius, space, useTheme } from './theme';
import { type PressHandler, Touchable } from './Touchable';

interface Props {
  label: string;
  parts: readonly FigurePart[];
  verdict?: Verdict;
  onPress?: PressHandler;
}

/** A small labelled figure. Put several in a wrapping `Row` inside a `Card`. */
export function Stat({ label, parts, verdict, onPress }: Props): ReactNode {
  const { colors, tones } = useTheme();
  const style = [styles.stat, { backgroundColor: colors.ground }];
  const spoken = [label, figureText(parts), verdict?.label].filter(Boolean).join(', ');
  const content = (
    <>
      <Text variant="caption" color={onPress ? 'accent' : 'muted'}>
        {label}
      </Text>
      <Figure parts={parts} size="heading" />
      {verdict && (
        <Text variant="label" style={{ color: tones[verdict.tone].text }}>
          {verdict.label}
        </Text>
      )}
    </>
  );
  return onPress ? (
    <Touchable label={spoken} onPress={onPress} style={style}>
      {content}
    </Touchable>
  ) : (
    <View accessible role="group" aria-label={spoken} style={style}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  stat: { flexGrow: 1, minWidth: '30%', maxWidth: '100%', borderRadius: radius.control, padding: space.m },
});

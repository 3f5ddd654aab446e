import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space, useTheme } from './theme';
import { type PressHandler, Touchable } from './Touchable';

type Props = { children: ReactNode } & ({ onPress?: never } | { onPress: PressHandler; label: string });

export function Card(props: Props): ReactNode {
  const style = [styles.card, { backgroundColor: useTheme().colors.surface }];
  return props.onPress ? <Touchable style={style} {...props} /> : <View style={style}>{props.children}</View>;
}

const styles = StyleSheet.create({ card: { borderRadius: radius.card, padding: space.l, gap: space.m } });

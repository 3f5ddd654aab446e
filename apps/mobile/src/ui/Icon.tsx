import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { type ColorName, radius, useTheme } from './theme';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

interface Props {
  name: IconName;
  color?: ColorName;
  size?: number;
}

/** Decoration only: the words beside it carry the meaning. */
export function Icon({ name, color = 'text', size = 22, tint }: Props & { tint?: string }): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <MaterialCommunityIcons name={name} size={size} color={tint ?? colors[color]} />
    </View>
  );
}

export function IconDisc({ name, color = 'accent', size = 40 }: Props): ReactNode {
  const backgroundColor = `${useTheme().colors[color]}1F`;
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: radius.round,
        backgroundColor,
        alignItems: 'center',
        justifyContent: 'center',
      }}
    >
      <Icon name={name} color={color} size={Math.round(size * 0.55)} />
    </View>
  );
}

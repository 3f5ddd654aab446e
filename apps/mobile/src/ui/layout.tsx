import type { ReactNode } from 'react';
import { type FlexStyle, View, type ViewProps } from 'react-native';
import { type Space, space } from './theme';

interface Props extends ViewProps {
  gap?: Space;
  align?: FlexStyle['alignItems'];
  grow?: boolean;
}

export function Stack({ gap = 'm', align, grow, style, ...props }: Props): ReactNode {
  return <View style={[{ gap: space[gap], alignItems: align }, grow && { flex: 1 }, style]} {...props} />;
}

interface RowProps extends Props {
  justify?: FlexStyle['justifyContent'];
  /** Lets large text move on to a second line. */
  wrap?: boolean;
}

export function Row({ gap = 's', align = 'center', justify, wrap, style, ...props }: RowProps): ReactNode {
  return (
    <Stack
      gap={gap}
      align={align}
      style={[{ flexDirection: 'row', justifyContent: justify, flexWrap: wrap ? 'wrap' : 'nowrap' }, style]}
      {...props}
    />
  );
}

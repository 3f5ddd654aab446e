import type { ReactNode } from 'react';
import { Switch } from 'react-native';
import { useFeedback } from './feedback/feedback';
import { ListRow } from './ListRow';
import { themes, useTheme } from './theme';

interface Props {
  title: string;
  subtitle?: string;
  value: boolean;
  onChange: (value: boolean) => void | Promise<unknown>;
}

const thumbColor = themes.light.colors.surface;
// react-native-web has a prop of its own for the thumb of a switch that is on.
const thumb = { thumbColor, activeThumbColor: thumbColor };

export function SwitchRow({ title, subtitle, value, onChange }: Props): ReactNode {
  const { colors } = useTheme();
  const { failed } = useFeedback();
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      trailing={
        <Switch
          aria-label={title}
          value={value}
          onValueChange={(next) => void Promise.resolve(onChange(next)).catch(failed)}
          trackColor={{ false: colors.outline, true: colors.accent }}
          hitSlop={10}
          style={{ height: 28 }}
          {...thumb}
        />
      }
    />
  );
}

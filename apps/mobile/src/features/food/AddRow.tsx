import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type IconName } from '../../ui/Icon';
import { Stack } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { MIN_TARGET, space } from '../../ui/theme';
import { type PressHandler, Touchable } from '../../ui/Touchable';

interface Props {
  title: string;
  details?: readonly string[];
  icon?: IconName;
  onPress: PressHandler;
}

/** Something that one tap adds. It has no chevron, because it opens nothing. */
export function AddRow({ title, details = [], icon = 'plus-circle-outline', onPress }: Props): ReactNode {
  return (
    <Touchable label={[`Add ${title}`, ...details].join(', ')} onPress={onPress} style={styles.row}>
      <Stack gap="none" grow>
        <Text variant="strong" color="accent">
          {title}
        </Text>
        {details.map((detail) => (
          <Text key={detail} variant="caption" color="muted">
            {detail}
          </Text>
        ))}
      </Stack>
      <Icon name={icon} color="accent" size={28} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    padding: space.m,
    paddingLeft: space.l,
  },
});

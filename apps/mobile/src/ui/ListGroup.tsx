import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, useTheme } from './theme';

/** One row's share of a group's card, so that virtualised lists can look like a `ListGroup`. */
export function GroupCell({
  first,
  last,
  children,
}: {
  first: boolean;
  last: boolean;
  children: ReactNode;
}): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      style={[
        { backgroundColor: colors.surface, borderColor: colors.divider },
        first ? styles.first : styles.later,
        last && styles.last,
      ]}
    >
      {children}
    </View>
  );
}

/** A few rows on one card. For a list that can grow, use `ListScreen`. */
export function ListGroup({ children }: { children: ReactNode }): ReactNode {
  const rows = Children.toArray(children);
  return (
    <View>
      {Children.map(rows, (row, i) => (
        <GroupCell first={i === 0} last={i === rows.length - 1}>
          {row}
        </GroupCell>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  first: { borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  later: { borderTopWidth: StyleSheet.hairlineWidth },
  last: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
});

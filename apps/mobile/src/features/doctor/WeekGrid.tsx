import { isSameSlot, type Slot } from '@health/domain/doctor/partOfDay';
import { averageOf } from '@health/domain/doctor/pressureAverage';
import {
  type FilledSlot,
  isFull,
  READINGS_PER_SLOT,
  type WeekProgress,
} from '@health/domain/doctor/weekProgress';
import { pressureText } from '@health/domain/doctor/wording';
import { groupBy } from '@health/domain/lists';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { Row, Stack } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { radius, space, useTheme } from '../../ui/theme';
import { useUser } from '../shell/contexts';

const DAY_COLUMN_WIDTH = 76;

function Cell({ slot, due }: { slot: FilledSlot; due: boolean }): ReactNode {
  const { colors } = useTheme();
  const { formats } = useUser();
  const full = isFull(slot);
  const average = averageOf(slot.readings);
  const measured =
    average && (full ? pressureText(average.values, formats) : `${average.count} of ${READINGS_PER_SLOT}`);
  const text = measured ?? (due ? 'Now' : undefined);
  return (
    <View
      accessible
      role="group"
      aria-label={`${formats.day(slot.day, 'longDay')}, ${slot.part}: ${text ?? 'no readings'}`}
      style={[
        styles.cell,
        { backgroundColor: full ? colors.accentFill : colors.ground },
        due && { borderColor: colors.accent },
      ]}
    >
      {full && <Icon name="check" color="accent" size={16} />}
      <Text variant="label" color={text ? 'text' : 'muted'} center>
        {text ?? '–'}
      </Text>
    </View>
  );
}

export function WeekGrid({ progress, due }: { progress: WeekProgress; due?: Slot }): ReactNode {
  const { formats } = useUser();
  // Every row, the header included, scales this column equally, so all wrap at the same font scale.
  const dayColumnStyle = { minWidth: DAY_COLUMN_WIDTH * useWindowDimensions().fontScale };
  return (
    <Card>
      <Stack gap="s">
        <Row wrap aria-hidden style={styles.row}>
          <View style={dayColumnStyle} />
          <Row style={styles.cells}>
            {['Morning', 'Evening'].map((heading) => (
              <Text key={heading} variant="label" color="muted" center grow>
                {heading}
              </Text>
            ))}
          </Row>
        </Row>
        {[...groupBy(progress.slots, ({ day }) => day)].map(([day, slots], i) => (
          <Row key={day} wrap style={styles.row}>
            <View style={dayColumnStyle}>
              <Text variant="label">Day {i + 1}</Text>
              <Text variant="footnote" color="muted">
                {formats.day(day, 'weekdayDayMonth')}
              </Text>
            </View>
            <Row style={styles.cells}>
              {slots.map((slot) => (
                <Cell key={slot.part} slot={slot} due={isSameSlot(due, slot)} />
              ))}
            </Row>
          </Row>
        ))}
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { rowGap: 0 },
  // With large text the day's name is wider, and the cells move to a line of their own.
  cells: { flexGrow: 1, flexBasis: 170 },
  cell: {
    flex: 1,
    minHeight: 44,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: space.xs,
    borderRadius: radius.control,
    borderWidth: 2,
    borderColor: 'transparent',
  },
});

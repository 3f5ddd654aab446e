import { listZoneRanges, maxHrOf } from '@health/domain/heart/zones';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Row, Stack } from '../../ui/layout';
import { ListGroup } from '../../ui/ListGroup';
import { ListRow } from '../../ui/ListRow';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { radius, space, useTheme } from '../../ui/theme';
import { useUser } from '../shell/contexts';
import { useAppNavigation } from '../shell/navigation';

export function ZonesSection({ currentZone }: { currentZone?: number }): ReactNode {
  const navigation = useAppNavigation();
  const { colors } = useTheme();
  const { person, formats } = useUser();
  const maxHr = maxHrOf(person);
  return (
    <Section title="Your zones">
      <ListGroup>
        <Stack gap="none" style={styles.table}>
          {listZoneRanges(maxHr).map(({ zone, minPct, maxPct, minBpm, maxBpm }) => (
            <Row
              key={zone}
              wrap
              accessible
              role="group"
              aria-label={`Zone ${zone}, ${minPct} to ${maxPct}%, ${minBpm} to ${maxBpm} bpm`}
              justify="space-between"
              style={[styles.row, zone === currentZone && { backgroundColor: colors.sunken }]}
            >
              <Text variant="strong" color={zone === currentZone ? 'heart' : 'text'}>
                Zone {zone}
                <Text variant="caption" color="muted">{`  ${minPct}–${maxPct}%`}</Text>
              </Text>
              <Text>
                {formats.number(minBpm)}–{formats.metric('hr', maxBpm)}
              </Text>
            </Row>
          ))}
        </Stack>
        <ListRow
          title="Maximum heart rate"
          subtitle={`${formats.metric('hr', maxHr)}, ${person.ownMaxHr === undefined ? 'estimated from your age' : 'set by you'}`}
          onPress={() => navigation.navigate('MaxHeartRate')}
        />
      </ListGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  table: { padding: space.s },
  row: { padding: space.s, rowGap: 0, borderRadius: radius.control },
});

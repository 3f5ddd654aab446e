import { judge } from '@health/domain/metrics/judge';
import type { Rollup } from '@health/domain/metrics/rollup';
import type { ReactNode } from 'react';
import { getSleepOfDay } from '../../data/sleep/sleepQueries';
import { Badge } from '../../ui/Badge';
import { ListRow } from '../../ui/ListRow';
import { Text } from '../../ui/Text';
import { spoken } from '../metrics/wording';
import { useUser } from '../shell/contexts';
import { useLive } from '../shell/useLive';

/** A history row for an `asleepMin` day rollup, with that night's efficiency and awakenings. */
export function NightRow({ rollup, onPress }: { rollup: Rollup; onPress?: () => void }): ReactNode {
  const { person, today, formats } = useUser();
  const { efficiencyPct, awakenings } = useLive(getSleepOfDay, rollup.start).value?.night ?? {};
  const title = formats.metric('asleepMin', rollup.last);
  const subtitle = formats.relativeDay(rollup.start, today);
  const verdict = judge('asleepMin', { asleepMin: rollup.last }, person);

  const details: string[] = [];
  if (efficiencyPct !== undefined)
    details.push(`${formats.metric('efficiencyPct', efficiencyPct)} efficiency`);
  if (awakenings !== undefined) details.push(awakenings === 1 ? '1 awakening' : `${awakenings} awakenings`);

  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      label={spoken(title, verdict?.label, subtitle, ...details)}
      trailing={verdict && <Badge {...verdict} />}
      onPress={onPress}
    >
      {/* The blank line keeps the row height constant while the details load. */}
      <Text variant="caption" color="muted">
        {details.join(' · ') || ' '}
      </Text>
    </ListRow>
  );
}

import { type Guidance, snoozedUntil } from '@health/domain/guidance/guidance';
import type { ReactNode } from 'react';
import { ListRow } from '../../ui/ListRow';
import { useUser } from '../shell/contexts';
import { useAppNavigation } from '../shell/navigation';

interface Props {
  guidance: Guidance;
  topic?: string;
}

export function GuidanceRow({ guidance: { goal, steps, current }, topic = 'Guidance' }: Props): ReactNode {
  const navigation = useAppNavigation();
  const { today } = useUser();
  const place = current ? `step ${steps.indexOf(current) + 1} of ${steps.length}` : 'finished';
  return (
    <ListRow
      icon="compass-outline"
      title={current?.title ?? 'Every step is done'}
      subtitle={`${topic}, ${place}${current && snoozedUntil(current, today) ? ', snoozed' : ''}`}
      onPress={() => navigation.navigate('Guidance', { goalId: goal.id })}
    />
  );
}

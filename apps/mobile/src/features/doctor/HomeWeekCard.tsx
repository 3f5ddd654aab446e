import type { WeekProgress } from '@health/domain/doctor/weekProgress';
import type { ReactNode } from 'react';
import { getCurrentWeek } from '../../data/doctor/homeWeekQueries';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { spoken } from '../metrics/wording';
import { useUser } from '../shell/contexts';
import { useAppNavigation } from '../shell/navigation';
import { useLive } from '../shell/useLive';
import { useWeekStatus } from './useWeekStatus';
import { WeekHeadline } from './WeekHeadline';

const TITLE = 'Home blood pressure week';

function CurrentWeek({ progress }: { progress: WeekProgress }): ReactNode {
  const navigation = useAppNavigation();
  const status = { next: 'See the result and make a report.', ...useWeekStatus(progress) };
  return (
    <Card label={spoken(TITLE, status.title, status.next)} onPress={() => navigation.navigate('HomeWeek')}>
      <Row>
        <Icon name="calendar-heart" color="heart" />
        <Text variant="strong" color="heart" grow>
          {TITLE}
        </Text>
        <Icon name="chevron-right" color="outline" />
      </Row>
      <WeekHeadline progress={progress} status={status} />
    </Card>
  );
}

export function HomeWeekCard(): ReactNode {
  const progress = useLive(getCurrentWeek, useUser().today).value;
  return progress ? <CurrentWeek progress={progress} /> : null;
}

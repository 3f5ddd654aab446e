import { isSameSlot } from '@health/domain/doctor/partOfDay';
import { type FilledSlot, isFull, restBeforeMs } from '@health/domain/doctor/weekProgress';
import { acceptsReadingAt } from '@health/domain/doctor/weekSchedule';
import { describeHours } from '@health/domain/doctor/wording';
import { getAdvice } from '@health/domain/metrics/advice';
import { metrics } from '@health/domain/metrics/catalogue';
import { toSitting } from '@health/domain/readings/sitting';
import { SECOND_MS } from '@health/domain/time/durations';
import { type ReactNode, useState } from 'react';
import { listPairedDeviceTypes } from '../../data/devices/deviceQueries';
import { getWeekProgress } from '../../data/doctor/homeWeekQueries';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { ListGroup } from '../../ui/ListGroup';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/screen/Screen';
import { Spinner } from '../../ui/Spinner';
import { DeviceBanners } from '../devices/DeviceBanners';
import { AdviceNotice } from '../metrics/AdviceNotice';
import { SittingRow } from '../metrics/HistoryRows';
import { useUser } from '../shell/contexts';
import { type ScreenProps, useAppNavigation, useTitle } from '../shell/navigation';
import { useLive } from '../shell/useLive';
import { useNow } from '../shell/useNow';
import { PostureTips } from './PostureTips';
import { RestTimer } from './RestTimer';

const restTitles = { first: 'Sit quietly for five minutes', second: 'Wait a minute, then measure again' };

interface NextReadingProps {
  ordinal: 'first' | 'second';
  slot: FilledSlot;
  hasUrgentAdvice: boolean;
}

function NextReading({ ordinal, slot, hasUrgentAdvice }: NextReadingProps): ReactNode {
  const navigation = useAppNavigation();
  const { formats } = useUser();
  const [rested, setRested] = useState(false);
  const hasCuff = useLive(listPairedDeviceTypes).value?.some((type) =>
    metrics.systolic.devices.includes(type),
  );
  const now = useNow(10 * SECOND_MS);

  if (!acceptsReadingAt(slot, now)) {
    const hours = describeHours(slot.part, formats);
    return (
      <Notice
        title={`The ${slot.part} is over`}
        message={`Its readings are taken ${hours}. One that you take now is saved, but does not count towards it.`}
      />
    );
  }
  // The advice for a very high reading asks for the same five-minute rest as before a first reading.
  const restKind = hasUrgentAdvice ? 'first' : ordinal;
  if (!rested)
    return (
      <RestTimer
        title={restTitles[restKind]}
        durationMs={restBeforeMs[restKind]}
        onEnd={() => setRested(true)}
      />
    );
  return (
    <Card>
      <EmptyState
        icon="heart-pulse"
        color="heart"
        title={`Take the ${ordinal} reading`}
        message={
          hasCuff
            ? 'Start your cuff. The reading will appear here by itself.'
            : 'Start your cuff, then type in what it shows.'
        }
      >
        <Button
          label="Type it in"
          variant={hasCuff ? 'secondary' : 'primary'}
          onPress={() => navigation.navigate('ReadingForm', { kind: 'systolic' })}
        />
      </EmptyState>
    </Card>
  );
}

/** Follows what is stored, so a reading moves it on whether it came from the cuff or by hand. */
export function SittingScreen({ route, navigation }: ScreenProps<'HomeSitting'>): ReactNode {
  const { weekId, slot } = route.params;
  const { person } = useUser();
  const { loaded, value: progress } = useLive(getWeekProgress, weekId);
  useTitle(`This ${slot.part}`);
  if (!loaded) return <Spinner />;

  const filled = progress?.slots.find((other) => isSameSlot(other, slot)) ?? { ...slot, readings: [] };
  const [first, ...rest] = filled.readings;
  const sitting = first && toSitting([first, ...rest]);
  const hasUrgentAdvice =
    getAdvice(
      filled.readings.map(({ values }) => values),
      person,
    )?.urgent ?? false;
  const done = isFull(filled);
  const ordinal = first ? 'second' : 'first';
  return (
    <Screen footer={done && <Button label="Done" onPress={() => navigation.goBack()} />}>
      {sitting && <AdviceNotice sitting={sitting} />}
      <DeviceBanners />
      {done && !hasUrgentAdvice && (
        <Notice kind="success" title="Both readings are in" message={`That is all for this ${slot.part}.`} />
      )}
      {!done && (
        <NextReading key={ordinal} ordinal={ordinal} slot={filled} hasUrgentAdvice={hasUrgentAdvice} />
      )}
      {sitting && (
        <ListGroup>
          <SittingRow metric="systolic" sitting={sitting} />
        </ListGroup>
      )}
      {!done && <PostureTips />}
    </Screen>
  );
}

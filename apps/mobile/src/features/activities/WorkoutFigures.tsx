import { MAX_SESSION_MS } from '@health/domain/activities/activitySession';
import { LOST_SIGNAL_MS } from '@health/domain/activities/route/believableFixes';
import { withFigures } from '@health/domain/activities/sessionFigures';
import { heard, outlineOf, type Workout } from '@health/domain/activities/workout';
import { maxHrOf, zoneOf } from '@health/domain/heart/zones';
import { SECOND_MS } from '@health/domain/time/durations';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { getRouteProgress } from '../../data/activities/runningWorkout';
import { getSessionSamples } from '../../data/activities/sessionSamples';
import { listHeartRateDevices } from '../../data/heart/heartQueries';
import { getWeightKgOn } from '../../data/profile/profileQueries';
import { Badge } from '../../ui/Badge';
import { Card } from '../../ui/Card';
import { Figure } from '../../ui/Figure';
import { Row, Stack } from '../../ui/layout';
import { Notice } from '../../ui/Notice';
import { Spinner } from '../../ui/Spinner';
import { Text } from '../../ui/Text';
import { space } from '../../ui/theme';
import { useAccount, useUser } from '../shell/contexts';
import { useLive } from '../shell/useLive';
import { useNow } from '../shell/useNow';
import { GpsStatus } from './GpsStatus';
import { SessionStats } from './SessionStats';
import { stopwatchText } from './wording';

const LiveRate = observer(function LiveRate({ isPaused }: { isPaused: boolean }): ReactNode {
  const { bpm, deviceName } = useAccount().wearables.liveHeartRate;
  const { person, formats } = useUser();
  const pairedDevices = useLive(listHeartRateDevices).value ?? [];
  if (bpm === undefined) {
    // A pause switches the sensor off, so a missing rate is expected then.
    if (isPaused || pairedDevices.length === 0) return null;
    return deviceName === undefined ? (
      <Notice icon="heart-off-outline" message="No live heart rate: your device is not connected." />
    ) : (
      <Notice icon="heart-search" message={`${deviceName} is looking for your pulse.`} />
    );
  }
  const zone = zoneOf(bpm, maxHrOf(person));
  return (
    <Card>
      <Text variant="strong" color="heart">
        Heart rate
      </Text>
      <Row wrap justify="space-between">
        <Figure parts={formats.figure('hr', { hr: bpm })} />
        <Badge tone="neutral" label={zone > 0 ? `Zone ${zone}` : 'Below zone 1'} />
      </Row>
    </Card>
  );
});

export const WorkoutFigures = observer(function WorkoutFigures({ workout }: { workout: Workout }): ReactNode {
  const isGpsOn = useAccount().activities.workout.gps.get() === 'on';
  const { profile, person, today } = useUser();
  const now = useNow(SECOND_MS).at;
  const { startAt } = workout;
  const progress = useLive(getRouteProgress).value;
  const samples = useLive(getSessionSamples, { startAt, endAt: startAt + MAX_SESSION_MS }).value;
  const weightKg = useLive(getWeightKgOn, profile, today).value;
  if (!progress || !samples || weightKg === undefined) return <Spinner />;

  const routeTotals = progress.totals ?? (isGpsOn ? { distanceM: 0, movingS: 0 } : undefined);
  const session = withFigures(
    { ...outlineOf(heard(workout, now)), ...routeTotals, weightKg },
    samples,
    person,
  );
  return (
    <>
      <Card>
        <Stack align="center" gap="s" style={{ paddingVertical: space.m }}>
          <Text role="timer" variant="hero" style={{ fontVariant: ['tabular-nums'] }}>
            {stopwatchText(session.durationS)}
          </Text>
          {workout.paused ? (
            <Badge tone="elevated" label="Paused" />
          ) : (
            <Badge tone="normal" label="In progress" />
          )}
        </Stack>
        <SessionStats session={session} />
      </Card>
      <LiveRate isPaused={workout.paused !== undefined} />
      {workout.withGps && <GpsStatus hasFix={now - (progress.lastFixAt ?? 0) <= LOST_SIGNAL_MS} />}
    </>
  );
});

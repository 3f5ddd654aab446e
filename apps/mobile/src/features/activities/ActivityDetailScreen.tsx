import {
  activityLabels,
  type ActivitySession,
  dayStarted,
  momentEnded,
  momentStarted,
} from '@health/domain/activities/activitySession';
import { activeKcalOf } from '@health/domain/energy/dayActivity';
import { personOn } from '@health/domain/profile/person';
import type { ReactNode } from 'react';
import { getSessionDetail } from '../../data/activities/sessionDetail';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { Figure } from '../../ui/Figure';
import { IconDisc } from '../../ui/Icon';
import { Row, Stack } from '../../ui/layout';
import { Screen } from '../../ui/screen/Screen';
import { Section } from '../../ui/Section';
import { Segmented } from '../../ui/Segmented';
import { Spinner } from '../../ui/Spinner';
import { Stat } from '../../ui/Stat';
import { Text } from '../../ui/Text';
import { useAccount, useUser } from '../shell/contexts';
import { DietActivityNotice } from '../shell/DietActivityNotice';
import { type ScreenProps, useTitle } from '../shell/navigation';
import { useLive } from '../shell/useLive';
import { useOfferUndo } from '../shell/useOfferUndo';
import { ShareRouteButton } from '../transfer/ShareRouteButton';
import { HeartSection } from './HeartSection';
import { RouteCard } from './RouteCard';
import { SessionStats } from './SessionStats';
import { SplitsSection } from './SplitsSection';
import { durationParts, kindChoices, kindIcons, stopwatchText } from './wording';

const origins = { auto: 'Found by your watch', manual: 'Started by you' };

function Summary({ session }: { session: ActivitySession }): ReactNode {
  const { profile, today, formats } = useUser();
  const { kind, durationS, movingS, weightKg, detectedBy, importId } = session;
  const activeKcal =
    weightKg && activeKcalOf(session, { person: personOn(profile, dayStarted(session)), weightKg });
  return (
    <Card>
      <Row gap="m">
        <IconDisc name={kindIcons[kind]} color="activity" size={48} />
        <Stack gap="none" grow>
          <Text variant="strong">
            {formats.relativeMoment(momentStarted(session), today)} – {formats.time(momentEnded(session))}
          </Text>
          <Text variant="caption" color="muted">
            {importId ? 'Imported' : origins[detectedBy]}
          </Text>
        </Stack>
      </Row>
      <Figure size="hero" parts={durationParts(durationS, formats)} />
      <SessionStats session={session}>
        {activeKcal !== undefined && (
          <Stat label="Active calories" parts={formats.figure('activeKcal', { activeKcal })} />
        )}
        {movingS !== undefined && (
          <Stat label="Moving time" parts={[{ number: stopwatchText(movingS), unit: '' }]} />
        )}
      </SessionStats>
    </Card>
  );
}

export function ActivityDetailScreen({ route, navigation }: ScreenProps<'ActivityDetail'>): ReactNode {
  const { activities } = useAccount();
  const offerUndo = useOfferUndo();
  const { loaded, value: detail } = useLive(getSessionDetail, route.params.id);
  useTitle(detail ? activityLabels[detail.session.kind] : 'Activity');

  if (!detail)
    return (
      <Screen>
        {loaded ? (
          <EmptyState
            icon="delete-outline"
            title="This activity was deleted"
            message="Go back to see your others."
          />
        ) : (
          <Spinner />
        )}
      </Screen>
    );

  const { session, track, recoveryBpm } = detail;

  async function remove(): Promise<void> {
    offerUndo('Activity deleted', await activities.remove(session));
    navigation.goBack();
  }

  return (
    <Screen>
      <Summary session={session} />
      <DietActivityNotice />
      {track && (
        <Section title="Route">
          <RouteCard kind={session.kind} track={track} />
        </Section>
      )}
      {track && <SplitsSection kind={session.kind} track={track} />}
      <HeartSection session={session} recoveryBpm={recoveryBpm} />
      <Section title="Type">
        <Segmented
          label="Type"
          choices={kindChoices}
          value={session.kind}
          onChange={(kind) => activities.changeKind(session.id, kind)}
        />
      </Section>
      {track && <ShareRouteButton sessionId={session.id} />}
      <Button variant="danger" icon="delete-outline" label="Delete activity" onPress={remove} />
    </Screen>
  );
}

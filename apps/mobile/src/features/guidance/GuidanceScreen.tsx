import { snoozedUntil, type Step } from '@health/domain/guidance/guidance';
import { type ReactNode, useState } from 'react';
import { getGuidance } from '../../data/guidance/guidanceQueries';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Row } from '../../ui/layout';
import { Screen } from '../../ui/screen/Screen';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { GoalGone } from '../goals/GoalGone';
import { GoalHeading } from '../goals/GoalHeading';
import { useAccount, useUser } from '../shell/contexts';
import type { ScreenProps } from '../shell/navigation';
import { useLive } from '../shell/useLive';
import { StepCard } from './StepCard';

const snoozeChoices = [
  { label: 'Until tomorrow', dayCount: 1 },
  { label: 'For three days', dayCount: 3 },
  { label: 'For a week', dayCount: 7 },
];

function StepActions({ step }: { step: Step }): ReactNode {
  const { guidance } = useAccount().goals;
  const { today } = useUser();
  const [snoozing, setSnoozing] = useState(false);
  return (
    <Row wrap>
      {snoozedUntil(step, today) ? (
        <Button
          label="Resume"
          icon="play-outline"
          variant="secondary"
          grow
          onPress={() => guidance.reopen([step.record])}
        />
      ) : (
        <Button
          label="Snooze"
          icon="alarm-snooze"
          variant="secondary"
          grow
          onPress={() => setSnoozing(true)}
        />
      )}
      <Button label="Mark done" icon="check" grow onPress={() => guidance.complete(step.record)} />
      {snoozing && (
        <Sheet title="Snooze this step" onClose={() => setSnoozing(false)}>
          {snoozeChoices.map(({ label, dayCount }) => (
            <Button
              key={label}
              label={label}
              variant="secondary"
              onPress={() => guidance.snooze(step.record, dayCount).then(() => setSnoozing(false))}
            />
          ))}
        </Sheet>
      )}
    </Row>
  );
}

export function GuidanceScreen({ route }: ScreenProps<'Guidance'>): ReactNode {
  const { reopen } = useAccount().goals.guidance;
  const { loaded, value: guidance } = useLive(getGuidance, useUser().person, route.params.goalId);
  if (!guidance) return <GoalGone loaded={loaded} />;

  const { goal, steps, current } = guidance;
  const previous = current && steps[steps.indexOf(current) - 1];
  return (
    <Screen footer={current && <StepActions step={current} />}>
      <GoalHeading goal={goal} />
      {current ? (
        <>
          <StepCard guidance={guidance} step={current} />
          <Text variant="caption" color="muted" center>
            Go at your own pace. Meeting your goal also moves you on a step.
          </Text>
        </>
      ) : (
        <EmptyState
          icon="check-decagram-outline"
          title="You have finished this plan"
          message="Your goal carries on, and its progress stays on the dashboard."
        >
          <Button
            label="Start the plan again"
            variant="secondary"
            onPress={() => reopen(steps.map(({ record }) => record))}
          />
        </EmptyState>
      )}
      {previous && (
        <Button
          label="Back to the previous step"
          icon="undo"
          variant="quiet"
          onPress={() => reopen([previous.record])}
        />
      )}
    </Screen>
  );
}

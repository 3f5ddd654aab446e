import { type Guidance, snoozedUntil, type Step } from '@health/domain/guidance/guidance';
import type { ReactNode } from 'react';
import { Badge } from '../../ui/Badge';
import { Card } from '../../ui/Card';
import { Row } from '../../ui/layout';
import { Notice } from '../../ui/Notice';
import { ProgressBar } from '../../ui/ProgressBar';
import { Text } from '../../ui/Text';
import { useUser } from '../shell/contexts';
import { StepAdvice } from './StepAdvice';

export function StepCard({ guidance, step }: { guidance: Guidance; step: Step }): ReactNode {
  const { today, formats } = useUser();
  const { steps } = guidance;
  const doneCount = steps.indexOf(step);
  const backOn = snoozedUntil(step, today);
  return (
    <>
      <Card>
        <Row wrap justify="space-between">
          <Text variant="label" color="muted">
            Step {doneCount + 1} of {steps.length}
          </Text>
          {backOn ? (
            <Badge tone="neutral" label={`Snoozed until ${formats.day(backOn, 'weekdayDayMonth')}`} />
          ) : null}
        </Row>
        <ProgressBar label="Steps of the plan done" fraction={doneCount / steps.length} />
        <Text variant="heading" role="heading" aria-level={2} aria-live="polite">
          {step.title}
        </Text>
        <StepAdvice guidance={guidance} step={step} />
        <Text variant="footnote" color="muted">
          Source: {step.source}
        </Text>
      </Card>
      <Notice title="Bear in mind" message={step.caution} />
    </>
  );
}

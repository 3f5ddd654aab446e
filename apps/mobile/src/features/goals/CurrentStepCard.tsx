import { snoozedUntil } from '@health/domain/guidance/guidance';
import { titleOf } from '@health/domain/metrics/catalogue';
import type { ReactNode } from 'react';
import { listOpenPlans } from '../../data/guidance/guidanceQueries';
import { Card } from '../../ui/Card';
import { ListGroup } from '../../ui/ListGroup';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { GuidanceRow } from '../guidance/GuidanceRow';
import { StepAdvice } from '../guidance/StepAdvice';
import { useUser } from '../shell/contexts';
import { useLive } from '../shell/useLive';

/** The waiting step of the newest goal that has one. */
export function CurrentStepCard(): ReactNode {
  const { person, today } = useUser();
  const plans = useLive(listOpenPlans, person, today).value;
  const guidance = plans?.find(({ current }) => current && !snoozedUntil(current, today));
  if (!guidance?.current) return null;
  return (
    <Section title="Your next step">
      <ListGroup>
        <GuidanceRow guidance={guidance} topic={`${titleOf(guidance.goal.metric)} goal`} />
        <Card>
          <StepAdvice guidance={guidance} step={guidance.current} />
          <Text variant="caption" color="muted">
            {guidance.current.caution}
          </Text>
        </Card>
      </ListGroup>
    </Section>
  );
}

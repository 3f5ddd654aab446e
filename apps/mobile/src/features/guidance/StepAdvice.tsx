import { adviceOf, type Guidance, type Step } from '@health/domain/guidance/guidance';
import type { ReactNode } from 'react';
import { getUsualValues } from '../../data/goals/measuredDays';
import { Text } from '../../ui/Text';
import { useUser } from '../shell/contexts';
import { useLive } from '../shell/useLive';

interface Props {
  guidance: Guidance;
  step: Step;
}

export function StepAdvice({ guidance: { goal, uses }, step }: Props): ReactNode {
  const { profile, person, today, formats } = useUser();
  const usual = useLive(getUsualValues, uses, profile, today).value;
  return <Text>{usual ? adviceOf(step, { goal, person, usual, formats }) : ' '}</Text>;
}

import { HOME_METHOD_SOURCE } from '@health/domain/doctor/pressureAverage';
import type { ReactNode } from 'react';
import { Card } from '../../ui/Card';
import { Icon, type IconName } from '../../ui/Icon';
import { Row } from '../../ui/layout';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';

const tips: [IconName, string][] = [
  [
    'coffee-off-outline',
    'Leave half an hour after caffeine, smoking or exercise, and go to the toilet first.',
  ],
  ['clock-outline', 'Measure before you take any medicines.'],
  ['seat-outline', 'Sit with your back supported, feet flat and legs uncrossed.'],
  ['heart-outline', 'Rest your arm so that the cuff is level with your heart.'],
  ['volume-off', 'Do not talk while you rest or measure.'],
  ['check-decagram-outline', 'A validated upper-arm cuff that fits is more reliable than a wrist cuff.'],
];

export function PostureTips(): ReactNode {
  return (
    <Section title="For a true reading">
      <Card>
        {tips.map(([icon, tip]) => (
          <Row key={icon} gap="m" align="flex-start">
            <Icon name={icon} color="heart" />
            <Text grow>{tip}</Text>
          </Row>
        ))}
        <Text variant="footnote" color="muted">
          Sources: {HOME_METHOD_SOURCE}; American Heart Association
        </Text>
      </Card>
    </Section>
  );
}

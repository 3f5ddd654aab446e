import { sources } from '@health/domain/metrics/sources';
import type { ReactNode } from 'react';
import { Card } from '../../ui/Card';
import { Screen } from '../../ui/screen/Screen';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { Disclaimer, SleepNotice } from '../profile/Disclaimer';

export function DisclaimerScreen(): ReactNode {
  return (
    <Screen>
      <Disclaimer />
      <SleepNotice />
      <Section title="Where the ranges come from">
        <Card>
          {Object.values(sources).map((source) => (
            <Text key={source} variant="caption" color="muted">
              {source}
            </Text>
          ))}
        </Card>
      </Section>
    </Screen>
  );
}

import { guidanceSources } from '@health/domain/guidance/sources';
import { sources } from '@health/domain/metrics/sources';
import type { ReactNode } from 'react';
import { Card } from '../../ui/Card';
import { Screen } from '../../ui/screen/Screen';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { Disclaimer, SleepNotice } from '../profile/Disclaimer';

const allSources = [...new Set([...Object.values(sources), ...Object.values(guidanceSources)])];

export function DisclaimerScreen(): ReactNode {
  return (
    <Screen>
      <Disclaimer />
      <SleepNotice />
      <Section title="Where the ranges and advice come from">
        <Card>
          {allSources.map((source) => (
            <Text key={source} variant="caption" color="muted">
              {source}
            </Text>
          ))}
        </Card>
      </Section>
    </Screen>
  );
}

import type { Formats } from '@health/domain/format/formats';
import type { Finding } from '@health/domain/insights/finding';
import { describeFinding } from '@health/domain/insights/wording';
import { titleOf } from '@health/domain/metrics/catalogue';
import { type ReactNode, useMemo } from 'react';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Chart } from '../../ui/charts/Chart';
import { Icon } from '../../ui/Icon';
import { Row, Stack } from '../../ui/layout';
import { Screen } from '../../ui/screen/Screen';
import { Section } from '../../ui/Section';
import { Stat } from '../../ui/Stat';
import { Text } from '../../ui/Text';
import { useUser } from '../shell/contexts';
import type { ScreenProps } from '../shell/navigation';
import { buildBurnEvidence } from './burnEvidence';
import { buildComparisonEvidence, sampleEvidence } from './descriptiveEvidence';
import type { Evidence } from './evidence';
import { buildLinkEvidence } from './linkEvidence';

function buildEvidence(finding: Finding, formats: Formats): Evidence {
  if (finding.kind === 'link') return buildLinkEvidence(finding, formats);
  if (finding.kind === 'burn') return buildBurnEvidence(finding, formats);
  return 'reference' in finding
    ? buildComparisonEvidence(finding, formats)
    : sampleEvidence(finding, formats);
}

function EvidenceChart({ evidence, summary }: { evidence: Evidence; summary: string }): ReactNode {
  const { chart, xLabel, yLabel, legend } = evidence;
  return (
    <Card>
      <Stack gap="xs">
        <Text variant="label">{yLabel}</Text>
        <Chart model={chart} summary={summary} />
        {xLabel ? (
          <Text variant="label" center>
            {xLabel}
          </Text>
        ) : null}
      </Stack>
      {legend.length > 0 && (
        <Row wrap>
          {legend.map(({ label, color, line }) => (
            <Row key={label} gap="xs">
              <Icon name={line ? 'minus-thick' : 'circle'} color={color} size={line ? 16 : 12} />
              <Text variant="footnote" color="muted">
                {label}
              </Text>
            </Row>
          ))}
        </Row>
      )}
    </Card>
  );
}

export function EvidenceScreen({ route, navigation }: ScreenProps<'Insight'>): ReactNode {
  const { finding } = route.params;
  const { formats } = useUser();
  const evidence = useMemo(() => buildEvidence(finding, formats), [finding, formats]);
  const { title, text } = describeFinding(finding, formats);
  const metric = finding.kind === 'burn' ? 'weight' : finding.metric;
  return (
    <Screen>
      <Card>
        <Text variant="heading" role="heading" aria-level={2}>
          {title}
        </Text>
        <Text>{text}</Text>
        <Row wrap align="stretch">
          {evidence.stats.map((stat) => (
            <Stat key={stat.label} {...stat} />
          ))}
        </Row>
      </Card>
      <EvidenceChart evidence={evidence} summary={`Chart. ${text}`} />
      <Section title="How to read this">
        <Card>
          {evidence.notes.map((note) => (
            <Text key={note} variant="caption">
              {note}
            </Text>
          ))}
          <Text variant="footnote" color="muted">
            Insights describe your own records. They do not diagnose.
          </Text>
        </Card>
      </Section>
      <Button
        label={`Open ${titleOf(metric).toLowerCase()}`}
        variant="secondary"
        onPress={() => navigation.navigate('MetricDetail', { metric })}
      />
    </Screen>
  );
}

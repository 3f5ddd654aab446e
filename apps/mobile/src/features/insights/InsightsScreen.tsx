import { burnNeeds } from '@health/domain/insights/burn';
import type { Finding } from '@health/domain/insights/finding';
import { groupBy } from '@health/domain/lists';
import { dietActivityEnabled } from '@health/domain/profile/eligibility';
import type { ReactNode } from 'react';
import { Card } from '../../ui/Card';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/screen/Screen';
import { Section } from '../../ui/Section';
import { Spinner } from '../../ui/Spinner';
import { Text } from '../../ui/Text';
import { useUser } from '../shell/contexts';
import { InsightRows } from './InsightRows';
import { useFindings } from './useFindings';

const groupOf = {
  link: 'links',
  burn: 'burn',
  change: 'week',
  average: 'week',
  weekend: 'patterns',
  timeOfDay: 'patterns',
  streak: 'streaks',
} as const satisfies Record<Finding['kind'], string>;

interface InsightSectionProps {
  title: string;
  findings: Finding[] | undefined;
  /** Shown when there are no findings. Without it, an empty section is hidden. */
  emptyMessage?: string;
}

const BURN_EMPTY_MESSAGE = `For an estimate, log everything you eat on ${burnNeeds.loggedDays} days out of ${burnNeeds.windowDays}, and weigh yourself at least twice a week. None is given while your weight swings widely or meals seem to be missing.`;

function InsightSection({ title, findings, emptyMessage }: InsightSectionProps): ReactNode {
  if (!findings && !emptyMessage) return null;
  return (
    <Section title={title}>
      {findings ? (
        <InsightRows findings={findings} />
      ) : (
        <Card>
          <Text color="muted">{emptyMessage}</Text>
        </Card>
      )}
    </Section>
  );
}

export function InsightsScreen(): ReactNode {
  const { person } = useUser();
  const { findings, hasFailed } = useFindings();
  if (hasFailed)
    return (
      <Screen>
        <Notice
          kind="problem"
          title="Insights could not be worked out"
          message="Your records are safe. Go back and open this page again."
        />
      </Screen>
    );
  if (!findings) return <Spinner />;

  const groups = groupBy(findings, ({ kind }) => groupOf[kind]);
  const sections: InsightSectionProps[] = [
    {
      title: 'What goes together',
      findings: groups.get('links'),
      emptyMessage:
        'No link stands out from chance so far. Finding one takes at least four weeks of two things recorded on the same days.',
    },
    {
      title: 'Your daily burn',
      findings: groups.get('burn'),
      emptyMessage: dietActivityEnabled(person) ? BURN_EMPTY_MESSAGE : undefined,
    },
    {
      title: 'The past week',
      findings: groups.get('week'),
      emptyMessage: 'Averages appear after three days of readings.',
    },
    { title: 'Your patterns', findings: groups.get('patterns') },
    { title: 'Streaks', findings: groups.get('streaks') },
  ];
  const filledSections = sections.filter((section) => section.findings);
  const emptySections = sections.filter((section) => !section.findings);
  return (
    <Screen>
      {[...filledSections, ...emptySections].map((section) => (
        <InsightSection key={section.title} {...section} />
      ))}
    </Screen>
  );
}

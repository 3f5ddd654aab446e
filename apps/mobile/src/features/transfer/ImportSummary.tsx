import type { Formats } from '@health/domain/format/formats';
import { figureText } from '@health/domain/format/quantityFormats';
import { dayTaken } from '@health/domain/readings/measurement';
import type { Reading } from '@health/domain/readings/reading';
import type { LocalDay } from '@health/domain/time/localDay';
import { type Category, categoryLabels } from '@health/files/import/plan/importStats';
import type { ReactNode } from 'react';
import type { ImportPreview, ImportRequest } from '../../services/transfer/previewImport';
import type { IconName } from '../../ui/Icon';
import { Stack } from '../../ui/layout';
import { ListGroup } from '../../ui/ListGroup';
import { ListRow } from '../../ui/ListRow';
import { Notice } from '../../ui/Notice';
import { Text } from '../../ui/Text';
import type { ColorName } from '../../ui/theme';
import { appearanceOf } from '../metrics/appearance';
import { useUser } from '../shell/contexts';
import { HomeZoneRow } from './HomeZoneRow';
import { QuestionCard } from './QuestionCard';
import { SkippedList } from './SkippedList';
import { TableList } from './TableList';
import { formatCount } from './wording';

interface Props {
  preview: ImportPreview;
  onChange: (changes: Partial<ImportRequest>) => void;
}

function getCategoryAppearance(category: Category): { icon: IconName; color?: ColorName } {
  if (category === 'marker') return { icon: 'flag-outline' };
  if (category === 'sleep') return appearanceOf['asleepMin'];
  if (category === 'session') return appearanceOf['activeMin'];
  return appearanceOf[category === 'food' ? 'intakeKcal' : category];
}

function formatCountDetails(
  newest: Reading | undefined,
  duplicateCount: number,
  formats: Formats,
  today: LocalDay,
): string {
  const lines = [];
  if (newest) {
    const value = figureText(formats.figure(newest.kind, newest.values));
    lines.push(`Latest ${value}, ${formats.relativeDay(dayTaken(newest), today)}`);
  }
  if (duplicateCount > 0) lines.push(`${formatCount(formats, duplicateCount, 'duplicate')} left out`);
  return lines.join('\n');
}

function Counts({ preview: { stats } }: Pick<Props, 'preview'>): ReactNode {
  const { formats, today } = useUser();
  if (stats.counts.length === 0)
    return (
      <Notice
        kind="warning"
        title="Nothing found yet"
        message="See below what was left out. If this is a table of readings, open it under Columns and say what each column holds."
      />
    );
  return (
    <>
      {stats.added === 0 && (
        <Notice title="Nothing new" message="Everything that was found is in the app already." />
      )}
      <ListGroup>
        {stats.counts.map(({ category, added, duplicates }) => (
          <ListRow
            key={category}
            icon={getCategoryAppearance(category).icon}
            iconColor={getCategoryAppearance(category).color}
            title={categoryLabels[category]}
            subtitle={formatCountDetails(stats.newestReadings.get(category), duplicates, formats, today)}
            value={`${formats.number(added)} new`}
          />
        ))}
      </ListGroup>
    </>
  );
}

/** Renders `preview` with the controls that change its answers, home zone and column roles. */
export function ImportSummary({ preview, onChange }: Props): ReactNode {
  const { formats } = useUser();
  const { name, request, report, stats } = preview;
  const isFullyAnswered = report.openQuestions.length === 0;
  return (
    <>
      <Stack gap="xs">
        <Text variant="strong" role="heading" aria-level={2}>
          {name}
        </Text>
        <Text color="muted">
          {stats.range ? formats.dayRange(stats.range) : 'Nothing has been saved yet'}
        </Text>
      </Stack>
      {[...report.questions.values()].map((question) => (
        <QuestionCard
          key={question.id}
          question={question}
          answer={request.answers[question.id]}
          onAnswer={(answer) => onChange({ answers: { ...request.answers, [question.id]: answer } })}
        />
      ))}
      {isFullyAnswered && <Counts preview={preview} />}
      {isFullyAnswered && stats.added > 0 && report.usedHomeZone && (
        <HomeZoneRow zone={request.homeZone} onChange={(homeZone) => onChange({ homeZone })} />
      )}
      <TableList
        tables={[...report.tables.values()]}
        onAssign={(roles) => onChange({ roles: { ...request.roles, ...roles } })}
      />
      {isFullyAnswered && <SkippedList skipped={[...report.skipped.values()]} />}
    </>
  );
}

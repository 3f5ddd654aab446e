import { type FoodEntry, nameOfEntry } from '@health/domain/food/foodEntry';
import {
  type DailyNutrient,
  dailyNutrients,
  NUTRIENT_RANGE_SOURCES,
} from '@health/domain/food/nutrientTotals';
import { nutrients } from '@health/domain/food/nutrition';
import type { Formats } from '@health/domain/format/formats';
import type { ReactNode } from 'react';
import { Badge } from '../../ui/Badge';
import { Row } from '../../ui/layout';
import { ListGroup } from '../../ui/ListGroup';
import { ListRow } from '../../ui/ListRow';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { useUser } from '../shell/contexts';
import { itemCountText } from './wording';

const MOST_NAMED = 2;

function totalText({ id, amount, knownCount, unknownCount }: DailyNutrient, formats: Formats): string {
  if (knownCount === 0) return 'Unknown';
  return `${unknownCount > 0 ? 'At least ' : ''}${formats.number(amount)} ${nutrients[id].unit}`;
}

function formatRange(
  { id, guideline, energyPct, unknownCount }: DailyNutrient,
  formats: Formats,
): string | undefined {
  if (!guideline) return undefined;
  if (guideline.kind !== 'energyShare') {
    const threshold = `${formats.number(guideline.amount)}\u00a0${nutrients[id].unit}`;
    return guideline.kind === 'under' ? `Range: under ${threshold}` : `Range: ${threshold} or more`;
  }
  const range = `Range: ${guideline.fromPct}–${guideline.toPct}%`;
  if (energyPct === undefined) return `${range} of calories`;
  return `${energyPct}% of calories${unknownCount > 0 ? ', where known' : ''}\n${range}`;
}

function unknownText({ id, unknownCount }: DailyNutrient, entries: readonly FoodEntry[]): string {
  const names = [...new Set(entries.filter((entry) => entry[id] === undefined).map(nameOfEntry))];
  return `Unknown for ${itemCountText(unknownCount)}${names.length > MOST_NAMED ? '' : `: ${names.join('; ')}`}`;
}

export function NutrientTotals({
  title,
  entries,
}: {
  title: string;
  entries: readonly FoodEntry[];
}): ReactNode {
  const { person, formats } = useUser();
  const totals = dailyNutrients(entries, person);
  return (
    <Section title={title}>
      <ListGroup>
        {totals.map((total) => (
          <ListRow
            key={total.id}
            title={nutrients[total.id].label}
            trailing={<Text>{totalText(total, formats)}</Text>}
          >
            {total.guideline && (
              <Row wrap justify="space-between">
                <Text variant="caption" color="muted" style={{ flexGrow: 1, flexBasis: '50%' }}>
                  {formatRange(total, formats)}
                </Text>
                {total.verdict && <Badge {...total.verdict} />}
              </Row>
            )}
            {total.unknownCount > 0 && total.knownCount > 0 && (
              <Text variant="caption" color="muted">
                {unknownText(total, entries)}
              </Text>
            )}
          </ListRow>
        ))}
      </ListGroup>
      {totals.some(({ guideline }) => guideline) && (
        <Text variant="footnote" color="muted">
          Ranges are for a whole day. Source: {NUTRIENT_RANGE_SOURCES}.
        </Text>
      )}
    </Section>
  );
}

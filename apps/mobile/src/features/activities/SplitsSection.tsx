import type { ActivityKind } from '@health/domain/activities/activitySession';
import { splitsOf } from '@health/domain/activities/route/splits';
import type { Progress, Track } from '@health/domain/activities/route/track';
import { figureText } from '@health/domain/format/quantityFormats';
import { type ReactNode, useState } from 'react';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Section } from '../../ui/Section';
import { useUser } from '../shell/contexts';
import { BarRow } from './BarRow';
import { paceParts } from './wording';

const SHOWN_AT_FIRST = 12;

const speedOf = ({ distanceM, movingS }: Progress): number => distanceM / Math.max(1, movingS);

export function SplitsSection({ kind, track }: { kind: ActivityKind; track: Track }): ReactNode {
  const { formats } = useUser();
  const [shown, setShown] = useState(SHOWN_AT_FIRST);
  const unit = formats.units.distance;
  const splitM = unit.toStored(1);
  const splits = splitsOf(track, splitM);
  if (track.distanceM < splitM) return null;

  const fastest = Math.max(...splits.map(speedOf));
  const name = unit.symbol === 'mi' ? 'Mile' : 'Kilometre';
  return (
    <Section title="Splits">
      <Card>
        {splits.slice(0, shown).map((split, i) => (
          <BarRow
            key={i}
            title={
              split.distanceM < splitM
                ? `Last ${formats.quantity(split.distanceM, unit)}`
                : `${name} ${i + 1}`
            }
            value={figureText(paceParts(kind, speedOf(split), formats))}
            fraction={speedOf(split) / fastest}
            color="activity"
          />
        ))}
        {splits.length > shown && (
          <Button variant="quiet" label={`Show all ${splits.length}`} onPress={() => setShown(Infinity)} />
        )}
      </Card>
    </Section>
  );
}

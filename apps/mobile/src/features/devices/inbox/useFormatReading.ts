import type { HeldReading } from '@health/domain/devices/review';
import type { FigurePart } from '@health/domain/format/quantityFormats';
import { useUser } from '../../shell/contexts';

export function useFormatReading(): (reading: HeldReading) => { figure: FigurePart[]; when: string } {
  const { formats, today } = useUser();
  return ({ kind, values, time }) => ({
    figure: formats.figure(kind, values),
    when: time.certain ? formats.relativeMoment(time.moment, today) : 'Time unknown',
  });
}

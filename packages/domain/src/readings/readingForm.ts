import { object, type ObjectSchema, string } from 'yup';
import type { Formats } from '../format/formats';
import { pastMomentInput, toTypedMoment, type TypedMoment } from '../input/momentInput';
import {
  metricRule,
  optionalQuantityInput,
  quantityInput,
  toTypedQuantity,
  type TypedQuantity,
} from '../input/quantityInput';
import { partnerOf } from '../metrics/catalogue';
import type { Clock } from '../time/clock';
import { currentMoment, type Moment } from '../time/moment';
import { MAX_NOTE_LENGTH, type MeasurementType, momentTaken } from './measurement';
import type { MeasuredValues, Reading } from './reading';
import type { ReadingKind } from './readingKind';

export const typedValuesOf: Record<ReadingKind, readonly MeasurementType[]> = {
  systolic: ['systolic', 'diastolic', 'pulse'],
  weight: ['weight', 'bodyFatPct'],
  tempC: ['tempC'],
};

/** An imported reading may lack its leading value, and can still be edited. */
export const isRequired = (type: MeasurementType, kind: ReadingKind, reading?: Reading): boolean =>
  (type === kind || type === partnerOf(kind)) && (!reading || type in reading.values);

export interface TypedReading {
  values: Record<string, TypedQuantity>;
  moment: TypedMoment;
  note: string;
}

export interface ReadingEntry {
  /** In an edit, a value of the form that is left out is removed. */
  values: MeasuredValues;
  moment: Moment;
  note?: string;
}

export const toTypedReading = (
  kind: ReadingKind,
  formats: Formats,
  clock: Clock,
  reading?: Reading,
): TypedReading => ({
  values: Object.fromEntries(
    typedValuesOf[kind].map((type) => [
      type,
      toTypedQuantity(reading?.values[type], formats.units.of(type), formats),
    ]),
  ),
  moment: toTypedMoment(reading ? momentTaken(reading) : currentMoment(clock)),
  note: reading?.note ?? '',
});

export function readingFormSchema(
  kind: ReadingKind,
  formats: Formats,
  clock: Clock,
  reading?: Reading,
): ObjectSchema<ReadingEntry> {
  const fields = typedValuesOf[kind].map((type) => {
    const input = isRequired(type, kind, reading) ? quantityInput : optionalQuantityInput;
    return [type, input(metricRule(type, formats), formats)] as const;
  });
  return object({
    values: object(Object.fromEntries(fields)).test(
      ({ systolic = Infinity, diastolic = 0 }, context) =>
        systolic > diastolic ||
        context.createError({ path: 'values.systolic', message: 'Systolic must exceed diastolic' }),
    ),
    moment: pastMomentInput(clock),
    note: string()
      .transform((text: string) => text.trim() || undefined)
      .max(MAX_NOTE_LENGTH, `A note can be up to ${formats.number(MAX_NOTE_LENGTH)} characters long`),
  }) as ObjectSchema<object> as ObjectSchema<ReadingEntry>;
}

import { object, type ObjectSchema, string } from 'yup';
import type { LocalDay } from '../time/localDay';
import { dayInput } from './dayInput';
import { type Marker, MAX_MARKER_LENGTH } from './marker';

export const markerFormSchema = (today: LocalDay): ObjectSchema<Omit<Marker, 'id'>> =>
  object({
    label: string()
      .trim()
      .required('Say what changed')
      .max(MAX_MARKER_LENGTH, `Use up to ${MAX_MARKER_LENGTH} characters`),
    day: dayInput(today),
  });

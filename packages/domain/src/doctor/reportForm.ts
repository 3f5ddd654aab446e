import { boolean, object, type ObjectSchema, string } from 'yup';
import { choiceField } from '../entities/fields';
import { addDays, type DayRange, daysEnding, type LocalDay } from '../time/localDay';
import { dayInput } from './dayInput';

export const papers = ['A4', 'Letter'] as const;

export type Paper = (typeof papers)[number];

export interface ReportChoices {
  firstDay: LocalDay;
  lastDay: LocalDay;
  /** The profile holds no name, so it is asked for here and goes nowhere but the report. */
  name: string;
  /** Lists every reading after the summary. Notes are printed only in that list. */
  readings: boolean;
  markers: boolean;
  notes: boolean;
  weight: boolean;
  temperature: boolean;
  paper: Paper;
}

const USUAL_DAYS = 30;
const MAX_NAME_LENGTH = 80;
const LETTER_REGIONS = /-(US|CA|MX|PH|PR|CL|CO)\b/;

export const rangeOfReport = ({
  firstDay,
  lastDay,
}: Pick<ReportChoices, 'firstDay' | 'lastDay'>): DayRange => ({
  from: firstDay,
  until: addDays(lastDay, 1),
});

/** The period stops at today. Notes can be private, so they start switched off. */
export function getInitialReportChoices(
  range: DayRange | undefined,
  today: LocalDay,
  locale: string,
): ReportChoices {
  const { from, until } = range ?? daysEnding(today, USUAL_DAYS);
  return {
    firstDay: from,
    lastDay: until > today ? today : addDays(until, -1),
    name: '',
    readings: true,
    markers: true,
    notes: false,
    weight: false,
    temperature: false,
    paper: LETTER_REGIONS.test(locale) ? 'Letter' : 'A4',
  };
}

export const createReportFormSchema = (today: LocalDay): ObjectSchema<ReportChoices> =>
  object({
    firstDay: dayInput(today),
    // After a flight west, the latest reading can be dated tomorrow.
    lastDay: dayInput(addDays(today, 1)).test(
      'order',
      'The last day cannot be before the first',
      (lastDay, context) => !(lastDay < (context.parent as ReportChoices).firstDay),
    ),
    name: string().trim().defined().max(MAX_NAME_LENGTH, `Use up to ${MAX_NAME_LENGTH} characters`),
    readings: boolean().required(),
    markers: boolean().required(),
    notes: boolean().required(),
    weight: boolean().required(),
    temperature: boolean().required(),
    paper: choiceField(papers).required(),
  });

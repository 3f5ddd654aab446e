import type { Person } from '../profile/person';
import type { MetricValues } from './judge';
import { roundTo } from './rounding';
import { sources } from './sources';

export interface Advice {
  title: string;
  text: string;
  urgent: boolean;
  source: string;
}

export const EMERGENCY_SIGNS =
  'Call the emergency number without waiting if you also have a sudden severe headache, trouble breathing or speaking, severe chest, back or belly pain, numbness, weakness or changed vision.';

const advice = {
  pregnancySevere: {
    title: 'Get medical attention immediately',
    text: `In pregnancy, 160 systolic or 110 diastolic and above needs care straight away. ${EMERGENCY_SIGNS}`,
    urgent: true,
    source: `${sources.pregnancyPressure}; ${sources.severePressure}`,
  },
  pregnancyHigh: {
    title: 'Call your midwife or doctor now',
    text: 'In pregnancy, they should hear about any reading from 140 systolic or 90 diastolic.',
    urgent: true,
    source: sources.pregnancyPressure,
  },
  severe: {
    title: 'This reading is very high',
    text: `Rest for 5 minutes and measure again. If it is still this high, call a health professional at once. ${EMERGENCY_SIGNS}`,
    urgent: true,
    source: sources.severePressure,
  },
  severeRepeated: {
    title: 'Your pressure is still very high',
    text: `Call a health professional at once. ${EMERGENCY_SIGNS}`,
    urgent: true,
    source: sources.severePressure,
  },
  low: {
    title: 'This reading is under 90/60',
    text: 'Low readings often cause no trouble. See a doctor if you keep feeling dizzy, faint, sick, weak or confused, or your vision blurs.',
    urgent: false,
    source: sources.lowPressure,
  },
  cold: {
    title: 'This temperature is very low',
    text: 'A body temperature under 35 °C (95 °F) is an emergency. Its signs are shivering, slurred speech, slow breathing and confusion.',
    urgent: true,
    source: sources.hypothermia,
  },
} satisfies Record<string, Advice>;

function pressureAdvice(systolic: number, diastolic: number, pregnant: boolean): Advice | undefined {
  if (pregnant && (systolic >= 160 || diastolic >= 110)) return advice.pregnancySevere;
  if (pregnant && (systolic >= 140 || diastolic >= 90)) return advice.pregnancyHigh;
  if (systolic >= 180 || diastolic >= 120) return advice.severe;
  if (systolic < 90 || diastolic < 60) return advice.low;
  return undefined;
}

function getReadingAdvice({ systolic, diastolic, tempC }: MetricValues, person: Person): Advice | undefined {
  if (systolic !== undefined && diastolic !== undefined) {
    return pressureAdvice(roundTo(systolic, 0), roundTo(diastolic, 0), person.pregnant);
  }
  return tempC !== undefined && roundTo(tempC, 1) < 35 ? advice.cold : undefined;
}

/** The cited advice for the last of `sittingValues`, which are one sitting's readings in time order. */
export function getAdvice(sittingValues: readonly MetricValues[], person: Person): Advice | undefined {
  const adviceByReading = sittingValues.map((values) => getReadingAdvice(values, person));
  const lastAdvice = adviceByReading.at(-1);
  const isSevereRepeated = lastAdvice === advice.severe && adviceByReading.at(-2) === advice.severe;
  return isSevereRepeated ? advice.severeRepeated : lastAdvice;
}

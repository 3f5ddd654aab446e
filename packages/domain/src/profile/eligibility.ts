import { isAdult, type Person } from './person';

type Circumstances = Pick<Person, 'ageYears' | 'pregnant' | 'type1Diabetes'>;

function unsuitableFor(person: Circumstances): string | undefined {
  if (!isAdult(person)) return 'for people under 18';
  if (person.pregnant) return 'during pregnancy';
  if (person.type1Diabetes) return 'for people with type 1 diabetes';
  return undefined;
}

/** The one rule behind every diet and activity graph, goal, insight, guidance step and reminder. */
export const dietActivityEnabled = (person: Circumstances): boolean => unsuitableFor(person) === undefined;

export function whyDietActivityIsOff(person: Circumstances): string | undefined {
  const group = unsuitableFor(person);
  return (
    group &&
    `Calorie goals, diet and activity graphs and advice are switched off, because they are not suitable ${group}.`
  );
}

export const sleepAdviceEnabled = (person: Pick<Person, 'sleepDisorder'>): boolean => !person.sleepDisorder;

import type { Formats } from '../format/formats';
import type { Link } from './finding';
import type { Habit, Outcome } from './linkPairs';

const habits: Record<Habit, { title: string; amount: (size: string) => string }> = {
  steps: { title: 'More walking', amount: (size) => `An extra ${size} in a day` },
  activeMin: { title: 'More activity', amount: (size) => `An extra ${size} of activity` },
  asleepMin: { title: 'Longer sleep', amount: (size) => `An extra ${size} of sleep` },
  sodiumMg: { title: 'More sodium', amount: (size) => `An extra ${size} of sodium` },
  weight: { title: 'Higher weight', amount: (size) => `Weighing ${size} more` },
};

const outcomes: Record<Outcome, { name: string; subject: string; up: string; down: string }> = {
  asleepMin: { name: 'sleep', subject: 'sleeping', up: 'longer', down: 'less' },
  efficiencyPct: { name: 'sleep efficiency', subject: 'a sleep efficiency', up: 'higher', down: 'lower' },
  restingHr: { name: 'resting heart rate', subject: 'a resting heart rate', up: 'higher', down: 'lower' },
  systolic: { name: 'blood pressure', subject: 'a top number', up: 'higher', down: 'lower' },
};

/** When the outcome is measured, seen from the habit. */
export function whenOf({ metric, timing }: Link): string {
  if (timing === 'sameWeek') return 'that week';
  return metric === 'asleepMin' || metric === 'efficiencyPct' ? 'that night' : 'the next day';
}

/** A link "goes with". These records cannot show what causes what. */
export function describeLink(link: Link, formats: Formats): { title: string; text: string } {
  const [habit, outcome] = [habits[link.habit], outcomes[link.metric]];
  const direction = link.effect.value > 0 ? outcome.up : outcome.down;
  const amount = habit.amount(formats.difference(link.habit, link.habitStep));
  const effect = formats.difference(link.metric, link.effect.value);
  return {
    title: `${habit.title} goes with ${direction} ${outcome.name}`,
    text: `${amount} goes with ${outcome.subject} about ${effect} ${direction} ${whenOf(link)}. Seen over ${link.dayCount} days.`,
  };
}

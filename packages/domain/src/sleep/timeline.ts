import type { Span } from '../activities/span';
import { sum } from '../lists';
import { SECOND_MS } from '../time/durations';
import { sleepEfficiencyPct, type SleepNight } from './sleepNight';

/** Only a longer one counts: Ohayon and others, Sleep Health 2017;3:6. */
const AWAKENING_OVER_S = 5 * 60;

type Figures = Required<
  Pick<SleepNight, 'timelineS' | 'asleepMin' | 'inBedMin' | 'efficiencyPct' | 'awakenings'>
>;

const isAsleepTurn = (index: number): boolean => index % 2 === 1;

/** Takes whether each epoch in bed was spent asleep. */
export function figuresOf(asleep: readonly boolean[], epochS: number): Figures {
  const timelineS: number[] = [];
  let turnS = 0;
  for (const epoch of asleep) {
    if (epoch !== isAsleepTurn(timelineS.length)) {
      timelineS.push(turnS);
      turnS = 0;
    }
    turnS += epochS;
  }
  timelineS.push(turnS);
  const asleepMin = Math.round(sum(timelineS.filter((_, i) => isAsleepTurn(i))) / 60);
  const inBedMin = Math.round(sum(timelineS) / 60);
  const betweenSleep = timelineS.filter((_, i) => !isAsleepTurn(i) && i > 0 && i < timelineS.length - 1);
  const awakenings = betweenSleep.filter((seconds) => seconds > AWAKENING_OVER_S).length;
  return {
    asleepMin,
    inBedMin,
    efficiencyPct: sleepEfficiencyPct(asleepMin, inBedMin),
    awakenings,
    timelineS,
  };
}

export function asleepSpansOf({ startAt = 0, timelineS = [] }: SleepNight): Span[] {
  let at = startAt;
  return timelineS
    .map((seconds) => ({ startAt: at, endAt: (at += seconds * SECOND_MS) }))
    .filter((_, i) => isAsleepTurn(i));
}

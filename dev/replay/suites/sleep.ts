import { scoreSleep } from '@health/domain/sleep/scoreSleep';

/** Movement is stored as whole numbers. */
export const answer = ({ epochS, movement }: { epochS: number; movement: (number | null)[] }): boolean[] =>
  scoreSleep(
    movement.map((value) => value && Math.ceil(value)),
    epochS,
  );

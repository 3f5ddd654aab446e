import { SECOND_MS } from '@health/domain/time/durations';
import { failedWith } from '../gatt/failure';
import type { Link } from '../gatt/radio';
import type { Attribute } from '../gatt/uuids';
import { within } from '../gatt/waiting';

const ANSWER_WAIT_MS = 5 * SECOND_MS;

/** Writes a request and resolves with what follows `answerStart` in the device's answer. */
export type ControlPoint = (
  request: number[],
  answerStart: number[],
  attempts: number,
) => Promise<Uint8Array>;

/** An answer is lost if it comes before the subscription has taken effect, so a harmless request is tried again. */
export function openControlPoint(link: Link, attribute: Attribute): ControlPoint {
  let hear: ((answer: Uint8Array) => void) | undefined;
  link.subscribe(attribute, (answer) => hear?.(answer));

  return async function ask(request, answerStart, attempts) {
    const answered = new Promise<Uint8Array>((resolve) => {
      hear = (answer) => {
        if (answerStart.every((byte, i) => answer[i] === byte)) resolve(answer.subarray(answerStart.length));
      };
    });
    try {
      await link.write(attribute, Uint8Array.from(request));
      return await within(link, ANSWER_WAIT_MS, answered);
    } catch (error) {
      if (attempts > 1 && failedWith(error, 'timedOut', 'refused'))
        return ask(request, answerStart, attempts - 1);
      throw error;
    }
  };
}

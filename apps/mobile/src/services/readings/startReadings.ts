import { measurements } from '@health/domain/readings/measurement';
import { listIdsToDelete, type Reading, toMeasurements } from '@health/domain/readings/reading';
import { type ReadingEntry, typedValuesOf } from '@health/domain/readings/readingForm';
import type { AccountContext } from '../account/context';
import type { Undo } from '../account/undoableDeletes';

export interface ReadingsService {
  add(entry: ReadingEntry): Promise<void>;
  edit(reading: Reading, entry: ReadingEntry): Promise<void>;
  remove(reading: Reading): Promise<Undo>;
}

export function startReadings({ store, deletes, ports }: AccountContext): ReadingsService {
  return {
    add: ({ values, moment, note }) =>
      store.write((transaction) => {
        const details = {
          takenAt: moment.at,
          utcOffsetMin: moment.utcOffsetMin,
          source: 'manual',
          note,
        } as const;
        transaction.save(measurements, toMeasurements(ports.randomId(), values, details));
      }),

    edit: ({ id, kind, values: oldValues, parts, twins = [], ...oldDetails }, { values, moment, note }) =>
      store.write((transaction) => {
        const dateOnly = moment.at === oldDetails.takenAt ? oldDetails.dateOnly : undefined;
        const changes = { takenAt: moment.at, utcOffsetMin: moment.utcOffsetMin, dateOnly, note, pairId: id };
        const cleared = parts.filter(
          ({ type }) => typedValuesOf[kind].includes(type) && values[type] === undefined,
        );
        const kept = parts
          .filter((part) => !cleared.includes(part))
          .map((part) => ({ ...part, value: values[part.type] ?? part.value }));
        // Fresh ids, because a value that was cleared earlier has left a tombstone.
        const added = toMeasurements(ports.randomId(), values, oldDetails).filter(
          ({ type }) => !parts.some((part) => part.type === type),
        );
        transaction.save(
          measurements,
          [...kept, ...added].map((part) => ({ ...part, ...changes })),
        );
        // A hidden imported copy would come back once the reading no longer matches it.
        transaction.remove(measurements, [
          ...cleared.map((part) => part.id),
          ...twins.flatMap(listIdsToDelete),
        ]);
      }),

    remove: (reading) => deletes.remove(measurements, listIdsToDelete(reading)),
  };
}

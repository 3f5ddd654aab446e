import { sum } from '@health/domain/lists';
import type { Reading } from '@health/domain/readings/reading';
import { addDays, getWallTimeDay, type DayRange } from '@health/domain/time/localDay';
import { type Moment, wallTimeOf } from '@health/domain/time/moment';

export const categoryLabels = {
  systolic: 'Blood pressure',
  pulse: 'Pulse alone',
  weight: 'Weight',
  tempC: 'Temperature',
  steps: 'Days of steps',
  hr: 'Heart rate',
  restingHr: 'Resting heart rate',
  hrRecovery: 'Heart rate recovery',
  sleep: 'Sleep',
  session: 'Activities',
  food: 'Food',
  marker: 'Markers',
};

export type Category = keyof typeof categoryLabels;

export interface CategoryCount {
  category: Category;
  added: number;
  duplicates: number;
}

/** Counts of new and duplicate entries by category, and their date range. */
export class ImportStats {
  /** Shown in the preview, where a wrong unit or date order is easy to spot. */
  readonly newestReadings = new Map<Category, Reading>();
  private readonly byCategory = new Map<Category, CategoryCount>();
  private earliest = Infinity;
  private latest = -Infinity;

  countRecord(category: Category, moment: Moment, isNew: boolean): void {
    const counts = this.byCategory.get(category) ?? { category, added: 0, duplicates: 0 };
    this.byCategory.set(category, counts);
    counts[isNew ? 'added' : 'duplicates'] += 1;
    this.earliest = Math.min(this.earliest, wallTimeOf(moment));
    this.latest = Math.max(this.latest, wallTimeOf(moment));
  }

  updateNewestReadings(readings: readonly Reading[]): void {
    for (const reading of readings) {
      const { kind, values, takenAt } = reading;
      const isNewest = takenAt > (this.newestReadings.get(kind)?.takenAt ?? -Infinity);
      if (isNewest && values[kind] !== undefined) this.newestReadings.set(kind, reading);
    }
  }

  get counts(): CategoryCount[] {
    return (Object.keys(categoryLabels) as Category[]).flatMap(
      (category) => this.byCategory.get(category) ?? [],
    );
  }

  get added(): number {
    return sum(this.counts.map(({ added }) => added));
  }

  get range(): DayRange | undefined {
    if (this.earliest > this.latest) return undefined;
    return { from: getWallTimeDay(this.earliest), until: addDays(getWallTimeDay(this.latest), 1) };
  }
}

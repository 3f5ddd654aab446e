import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import {
  featuresAround,
  type Motion,
  type MotionFeatures,
} from '@health/domain/activities/detection/motionFeatures';
import { groupBy } from '@health/domain/lists';
import { parse } from 'papaparse';

interface Row {
  bout: number;
  steps: number;
  intensity_mg: number;
  tilt_deg: number;
  label: string;
}

/** One labelled epoch. */
export interface Example {
  person: string;
  bout: string;
  label: string;
  features: MotionFeatures;
}

export const asStored = ({ steps, intensityMg, tiltDeg }: Motion): Motion => ({
  steps: Math.round(steps),
  intensityMg: Math.round(intensityMg),
  tiltDeg: Math.round(tiltDeg * 10) / 10,
});

function readPerson(folder: string, person: string): Example[] {
  const text = readFileSync(join(folder, person), 'utf8');
  const { data } = parse<Row>(text, { header: true, dynamicTyping: true, skipEmptyLines: true });
  const scored = data.filter(({ label }) => label !== 'ambiguous');
  return [...groupBy(scored, ({ bout }) => `${person}/${bout}`)].flatMap(([bout, rows]) => {
    const epochs = rows.map((row) =>
      asStored({ steps: row.steps, intensityMg: row.intensity_mg, tiltDeg: row.tilt_deg }),
    );
    return rows.map(({ label }, i) => ({ person, bout, label, features: featuresAround(epochs, i) }));
  });
}

/** Reads a folder with one CSV file a person. */
export const readRecordings = (folder: string): Example[] =>
  readdirSync(folder)
    .filter((name) => name.endsWith('.csv'))
    .flatMap((name) => readPerson(folder, name));

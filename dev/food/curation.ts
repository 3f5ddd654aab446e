import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { Portion } from '@health/domain/food/food';
import type { Synonym } from '@health/food/search/phrasings';
import Papa from 'papaparse';

export interface CuratedFood {
  usdaId: string;
  rank: number;
  names: string[];
  portions: Portion[];
}

export interface CuratedDish {
  rank: number;
  names: [string, ...string[]];
  portionLabel: string;
  ingredients: { usdaId: string; grams: number }[];
}

function readSheet<Column extends string>(name: string): Record<Column, string>[] {
  const text = readFileSync(join(__dirname, 'curation', `${name}.model-labelled.csv`), 'utf8');
  const { data, errors } = Papa.parse<Record<Column, string>>(text, { header: true, skipEmptyLines: true });
  if (errors[0]) throw new Error(`In ${name}, row ${errors[0].row}: ${errors[0].message}`);
  return data;
}

const listIn = (cell: string): string[] => (cell ? cell.split(';').map((item) => item.trim()) : []);

const weightsIn = (cell: string): Portion[] =>
  listIn(cell).map((item) => {
    const [label, grams] = item.split('=');
    if (!label || !(Number(grams) > 0)) throw new Error(`"${item}" should read name=grams`);
    return { label, grams: Number(grams) };
  });

export const readCuratedFoods = (): CuratedFood[] =>
  readSheet<'usdaId' | 'rank' | 'name' | 'portions' | 'otherNames'>('foods').map((row) => ({
    usdaId: row.usdaId,
    rank: Number(row.rank),
    names: [row.name, ...listIn(row.otherNames)],
    portions: weightsIn(row.portions),
  }));

export const readCuratedDishes = (): CuratedDish[] =>
  readSheet<'rank' | 'name' | 'portion' | 'ingredients' | 'otherNames'>('dishes').map((row) => ({
    rank: Number(row.rank),
    names: [row.name, ...listIn(row.otherNames)],
    portionLabel: row.portion,
    ingredients: weightsIn(row.ingredients).map(({ label, grams }) => ({ usdaId: label, grams })),
  }));

export const readSynonyms = (): Synonym[] =>
  readSheet<'typed' | 'means'>('synonyms').map(({ typed, means }) => [typed, means]);

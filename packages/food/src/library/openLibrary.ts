import type { FoodItem } from '@health/domain/food/food';
import { type Thesaurus, thesaurusOf } from '../search/phrasings';
import { type Label, type Shelf, termTreeOf } from '../search/shelf';
import { type FoodRow, itemOfRow, labelOfRow, type LibraryFile } from './libraryFile';

interface Library extends Shelf {
  thesaurus: Thesaurus;
}

let opened: Library | undefined;

function load(): Library {
  // An import would be read at start-up, and import() would need the network in a browser.
  const { foods, postings, synonyms } = require('./library.generated.json') as LibraryFile;
  const labels = new Map<number, Label>();
  return {
    ids: foods.map((row) => row[0]),
    terms: termTreeOf(postings),
    thesaurus: thesaurusOf(synonyms),
    labelAt(position) {
      const label = labels.get(position) ?? labelOfRow(foods[position] as FoodRow);
      labels.set(position, label);
      return label;
    },
    itemAt: (position) => itemOfRow(foods[position] as FoodRow),
  };
}

export const openLibrary = (): Library => (opened ??= load());

export function findLibraryItem(id: string): FoodItem | undefined {
  const library = openLibrary();
  const position = library.ids.indexOf(id);
  return position < 0 ? undefined : library.itemAt(position);
}

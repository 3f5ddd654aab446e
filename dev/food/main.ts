import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { buildLibrary } from './buildLibrary';

const OUTPUT = join(__dirname, '../../packages/food/src/library/library.generated.json');

const library = buildLibrary();
// A row to a line, so that a change reads well in a diff.
writeFileSync(OUTPUT, `${JSON.stringify(library).replaceAll('],["', '],\n["')}\n`);
console.log(`Wrote ${library.foods.length} foods and ${library.postings.length} search terms.`);

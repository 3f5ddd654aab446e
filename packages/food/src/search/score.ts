import type { QueryWord } from './queryWords';
import type { Label } from './shelf';
import { termsIn } from './words';

const WEIGHTS = { wordsFound: 4, nameCovered: 3, sameLastWord: 0.7, aside: 0.25 };
const COMMONEST = 2;
const BY_RANK = [2.2, COMMONEST, 1.7, 1.4, 1.1, 0.2, -0.3];
const IN_QUALIFIER = 0.85;
const IN_ANOTHER_NAME = 0.35;
const OTHER_NAME_PENALTY = 0.1;
// Cornbread is common, but not as an answer to the "2% milk" in its description.
const MOST_FOR_DESCRIPTION = 0.9;

/** In "Egg, boiled" the head is "egg". */
interface Name {
  head: string[];
  qualifiers: string[];
  commonness: number;
}

const parsed = new WeakMap<Label, Name[]>();

function namesOf(label: Label): Name[] {
  const known = parsed.get(label);
  if (known) return known;
  const byRank = BY_RANK[label.rank] ?? 0;
  const names = label.names.map((name, i) => {
    const cut = name.search(/[,(]|$/);
    const commonness = i === 0 ? byRank : byRank - OTHER_NAME_PENALTY;
    return { head: termsIn(name.slice(0, cut)), qualifiers: termsIn(name.slice(cut)), commonness };
  });
  if (label.description) {
    const commonness = Math.min(byRank, MOST_FOR_DESCRIPTION);
    names.push({ head: termsIn(label.description), qualifiers: [], commonness });
  }
  parsed.set(label, names);
  return names;
}

const qualityIn = (terms: readonly string[], { matches }: QueryWord): number =>
  terms.reduce((best, term) => Math.max(best, matches.get(term) ?? 0), 0);

const qualityInName = ({ head, qualifiers }: Name, word: QueryWord): number =>
  Math.max(qualityIn(head, word), IN_QUALIFIER * qualityIn(qualifiers, word));

/** One use outweighs the library's order among foods with the same word; more uses add a little. */
const habitBonus = (uses: number): number => (uses > 0 ? 2 + Math.min(1, Math.log2(uses) / 4) : 0);

/** Highest for a common food whose name has all the words, and no others. */
export function scoreOf(label: Label, words: readonly QueryWord[], uses: number): number {
  const names = namesOf(label);
  const required = words.filter((word) => word.required);
  const lastWord = required[required.length - 1];
  const anywhere = words.map((word) =>
    names.reduce((best, name) => Math.max(best, qualityInName(name, word)), 0),
  );

  function scoreOfName(name: Name): number {
    const { head } = name;
    // Whatever this user logs is common for them.
    let score = uses > 0 ? Math.max(name.commonness, COMMONEST) : name.commonness;
    let covered = 0;
    words.forEach((word, i) => {
      const quality = Math.max(qualityInName(name, word), IN_ANOTHER_NAME * (anywhere[i] ?? 0));
      score += quality * (word.required ? WEIGHTS.wordsFound / required.length : WEIGHTS.aside);
      covered += qualityIn(head, word);
    });
    if (covered > 0) score += WEIGHTS.nameCovered * Math.min(1, covered / head.length);
    // The last word says what a thing is: "chocolate milk" is milk.
    return score + WEIGHTS.sameLastWord * (lastWord?.matches.get(head[head.length - 1] ?? '') ?? 0);
  }

  return Math.max(...names.map(scoreOfName)) + habitBonus(uses);
}

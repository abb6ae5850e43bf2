import type { IndexedWords } from './findPhrase';
import type { Phrase } from './parseKeyword';

/** Lets a match skip the phrases and keywords whose first word is not in the message. */
export type FirstTermIndex<Item> = ReadonlyMap<string, Item[]>;

export function indexByFirstTerm<Item>(
  items: Item[],
  getPhrase: (item: Item) => Phrase,
): FirstTermIndex<Item> {
  const itemsByTerm = new Map<string, Item[]>();
  for (const item of items) {
    for (const term of getPhrase(item)[0]?.terms ?? []) {
      const termItems = itemsByTerm.get(term) ?? [];
      termItems.push(item);
      itemsByTerm.set(term, termItems);
    }
  }
  return itemsByTerm;
}

export function findCandidates<Item>(index: FirstTermIndex<Item>, { occurrences }: IndexedWords): Set<Item> {
  return new Set([...occurrences.keys()].flatMap(term => index.get(term) ?? []));
}

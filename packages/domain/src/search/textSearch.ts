import flatten from 'lodash/flatten';
import intersection from 'lodash/intersection';
import memoize from 'lodash/memoize';
import union from 'lodash/union';
import SearchableMap from 'minisearch/SearchableMap';
import { stemmer } from 'stemmer';

import { listTranspositions } from '../text';
import { MAX_QUERY_WORD_COUNT, tokenizeDocument, tokenizeQuery } from './tokenize';

export interface SearchText {
  title: string;
  /** Other searchable text. A match here ranks below the same match in `title`. */
  details: string;
}

/** The indexes of the items that contain one term, by field. */
type Postings = Record<keyof SearchText, number[]>;

/** A shorter prefix would match the details of almost every item, which filters nothing. */
const MIN_LENGTH_FOR_DETAILS_PREFIX = 3;
const MIN_LENGTH_FOR_ONE_EDIT = 4;
const MIN_LENGTH_FOR_TWO_EDITS = 6;

const TITLE_BONUS = 1;
const INEXACT_SCORE = 1;
/** Outweighs `TITLE_BONUS` on every query word, so exact matches always rank first. */
const EXACT_SCORE = INEXACT_SCORE + MAX_QUERY_WORD_COUNT * TITLE_BONUS + 1;

function raiseScores(scores: Uint8Array, itemIndexes: readonly number[], score: number): void {
  for (const itemIndex of itemIndexes) {
    scores[itemIndex] = Math.max(scores[itemIndex]!, score);
  }
}

/** The item's total over all query words, or 0 if it does not match one of them. */
function sumScores(wordScores: readonly Uint8Array[], itemIndex: number): number {
  let total = 0;
  for (const scores of wordScores) {
    if (!scores[itemIndex]) {
      return 0;
    }
    total += scores[itemIndex];
  }
  return total;
}

/**
 * Full-text search that ignores case, accents, plurals and word order, and tolerates typos.
 * Construction costs nothing: items are indexed by `indexItems`, or by the first non-blank query.
 */
export class TextSearch<Item extends { id: string }> {
  private readonly postingsByTerm = new SearchableMap<Postings>();
  private readonly itemIndexesById = new Map<string, number>();
  private readonly getStem = memoize(stemmer);
  private indexedCount = 0;

  constructor(
    private readonly items: readonly Item[],
    private readonly getSearchText: (item: Item) => SearchText,
  ) {}

  /** Indexes up to `maxCount` more items. Returns true once all are indexed. */
  indexItems(maxCount = Infinity): boolean {
    for (const item of this.items.slice(this.indexedCount, this.indexedCount + maxCount)) {
      const { title, details } = this.getSearchText(item);
      this.indexField('title', title, this.indexedCount);
      this.indexField('details', details, this.indexedCount);
      this.itemIndexesById.set(item.id, this.indexedCount);
      this.indexedCount += 1;
    }
    return this.indexedCount === this.items.length;
  }

  /**
   * The `candidates` that match every word of `query`, best first.
   * Equal matches keep their order in `candidates`, and a blank query matches all.
   */
  findMatches(query: string, candidates: readonly Item[] = this.items): readonly Item[] {
    const words = tokenizeQuery(query);
    if (words.length === 0) {
      return candidates;
    }
    this.indexItems();
    const wordScores = this.joinCompounds(words).map(word => this.scoreWord(word));
    // Grouping ranks in linear time: scores are integers, and an object lists integer keys in ascending order.
    const matchesByScore: Record<number, Item[]> = {};
    for (const candidate of candidates) {
      const score = sumScores(wordScores, this.itemIndexesById.get(candidate.id)!);
      if (score > 0) {
        (matchesByScore[score] ??= []).push(candidate);
      }
    }
    return flatten(Object.values(matchesByScore).reverse());
  }

  private indexField(field: keyof SearchText, text: string, itemIndex: number): void {
    const words = tokenizeDocument(text);
    const stems = words.map(word => this.getStem(word));
    for (const term of union(words, stems)) {
      this.postingsByTerm.fetch(term, () => ({ title: [], details: [] }))[field].push(itemIndex);
    }
  }

  private listItemIndexes(word: string): number[] {
    const postings = this.postingsByTerm.get(stemmer(word));
    return union(postings?.title, postings?.details);
  }

  /** Joins adjacent words that the index holds as one, such as "chick peas". */
  private joinCompounds([first, second, ...rest]: string[]): string[] {
    if (first === undefined || second === undefined) {
      return first === undefined ? [] : [first];
    }
    const compoundCount = this.listItemIndexes(first + second).length;
    const isCompound =
      compoundCount > 0 &&
      compoundCount > intersection(this.listItemIndexes(first), this.listItemIndexes(second)).length;
    return isCompound
      ? [first + second, ...this.joinCompounds(rest)]
      : [first, ...this.joinCompounds([second, ...rest])];
  }

  /** The score of each item for `word`, by item index. 0 is no match. */
  private scoreWord(word: string): Uint8Array {
    const exactPostings = this.postingsByTerm.get(stemmer(word));
    const prefixPostings = this.findByPrefix(word);
    // A word that the index holds is never treated as a typo, so "beef" does not match "beet".
    const isKnown = exactPostings !== undefined || prefixPostings.length > 0;

    const scores = new Uint8Array(this.items.length);
    function addMatches({ title, details }: Postings, score: number): void {
      raiseScores(scores, title, score + TITLE_BONUS);
      raiseScores(scores, details, score);
    }
    for (const postings of isKnown ? prefixPostings : this.findByMisspelling(word)) {
      addMatches(postings, INEXACT_SCORE);
    }
    if (exactPostings) {
      addMatches(exactPostings, EXACT_SCORE);
    }
    return scores;
  }

  private findByPrefix(prefix: string): Postings[] {
    const postings = [...this.postingsByTerm.atPrefix(prefix).values()];
    return prefix.length < MIN_LENGTH_FOR_DETAILS_PREFIX
      ? postings.map(({ title }) => ({ title, details: [] }))
      : postings;
  }

  private findByEditDistance(word: string, maxEditDistance: number): Postings[] {
    return [...this.postingsByTerm.fuzzyGet(word, maxEditDistance).values()].map(([postings]) => postings);
  }

  private findByMisspelling(word: string): Postings[] {
    if (word.length < MIN_LENGTH_FOR_ONE_EDIT) {
      return [];
    }
    const oneEditPostings = [
      ...this.findByEditDistance(word, 1),
      ...listTranspositions(word).flatMap(variant => this.postingsByTerm.get(variant) ?? []),
    ];
    return oneEditPostings.length > 0 || word.length < MIN_LENGTH_FOR_TWO_EDITS
      ? oneEditPostings
      : this.findByEditDistance(word, 2);
  }
}

import deburr from 'lodash/deburr';
import flatten from 'lodash/flatten';
import groupBy from 'lodash/groupBy';
import memoize from 'lodash/memoize';
import sumBy from 'lodash/sumBy';
import uniq from 'lodash/uniq';
import MiniSearch, { type SearchResult } from 'minisearch';
import { stemmer } from 'stemmer';

import { listTranspositions } from '../text';

export interface SearchText {
  title: string;
  /** Other searchable text. A match here ranks below the same match in `title`. */
  details: string;
}

type ScoresById = Map<string, number>;

const STOP_WORDS = new Set(['a', 'an', 'and', 'for', 'in', 'of', 'on', 'or', 'the', 'to', 'with']);
const MAX_QUERY_WORD_COUNT = 8;
/** A shorter prefix would match the details of almost every item, which is slow and filters nothing. */
const MIN_LENGTH_FOR_DETAILS_PREFIX = 3;
const MIN_LENGTH_FOR_ONE_EDIT = 4;
const MIN_LENGTH_FOR_TWO_EDITS = 6;

const TITLE_SCORE = 1;
/** Outweighs `TITLE_SCORE` on every query word, so exact matches always rank first. */
const EXACT_SCORE = MAX_QUERY_WORD_COUNT * TITLE_SCORE + 1;

/** Removes case, accents and apostrophes. */
function normalizeText(text: string): string {
  return deburr(text).toLowerCase().replace(/['’]/g, '');
}

function splitWords(normalizedText: string): string[] {
  return normalizedText.split(/[\s!-/:-@[-`{-~‐-‟…]+/).filter(word => word !== '');
}

/** A hyphenated compound is also indexed as one word, so that "stirfry" matches "stir-fry". */
function tokenizeDocument(text: string): string[] {
  const normalizedText = normalizeText(text);
  return uniq(splitWords(`${normalizedText} ${normalizedText.replaceAll('-', '')}`));
}

function tokenizeQuery(query: string): string[] {
  const words = uniq(splitWords(normalizeText(query)));
  const contentWords = words.filter(word => !STOP_WORDS.has(word));
  return (contentWords.length > 0 ? contentWords : words).slice(0, MAX_QUERY_WORD_COUNT);
}

function scoreResult({ match }: SearchResult, stem: string): number {
  const exactFields = Object.hasOwn(match, stem) ? match[stem] : undefined;
  const isInTitle = (exactFields ? [exactFields] : Object.values(match)).some(fields =>
    fields.includes('title'),
  );
  return (exactFields ? EXACT_SCORE : 0) + (isInTitle ? TITLE_SCORE : 0);
}

/**
 * Full-text search that ignores case, accents, plurals and word order, and tolerates typos.
 * Construction costs nothing: items are indexed by `indexItems`, or by the first non-blank query.
 */
export class TextSearch<Item extends { id: string }> {
  private readonly index = new MiniSearch<SearchText & { id: string }>({
    fields: ['title', 'details'],
    tokenize: tokenizeDocument,
    processTerm: memoize((word: string) => uniq([word, stemmer(word)])),
    searchOptions: { tokenize: splitWords, processTerm: word => word },
  });

  constructor(
    private readonly items: readonly Item[],
    private readonly getSearchText: (item: Item) => SearchText,
  ) {}

  /** Indexes up to `maxCount` more items. Returns true once all are indexed. */
  indexItems(maxCount = Infinity): boolean {
    const startIndex = this.index.documentCount;
    const batch = this.items.slice(startIndex, startIndex + maxCount);
    this.index.addAll(batch.map(item => ({ id: item.id, ...this.getSearchText(item) })));
    return this.index.documentCount === this.items.length;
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
    const matches = candidates.filter(({ id }) => wordScores.every(scores => scores.has(id)));
    // Grouping ranks in linear time: scores are integers, and an object lists integer keys in ascending order.
    const matchesByScore = groupBy(matches, ({ id }) => sumBy(wordScores, scores => scores.get(id) ?? 0));
    return flatten(Object.values(matchesByScore).reverse());
  }

  /** Joins adjacent words that the index holds as one, such as "chick peas". */
  private joinCompounds([first, second, ...rest]: string[]): string[] {
    if (first === undefined || second === undefined) {
      return first === undefined ? [] : [first];
    }
    const compoundCount = this.index.search(stemmer(first + second)).length;
    const isCompound =
      compoundCount > 0 &&
      compoundCount >
        this.index.search(`${stemmer(first)} ${stemmer(second)}`, { combineWith: 'AND' }).length;
    return isCompound
      ? [first + second, ...this.joinCompounds(rest)]
      : [first, ...this.joinCompounds([second, ...rest])];
  }

  private scoreWord(word: string): ScoresById {
    const stem = stemmer(word);
    const prefixFields = word.length < MIN_LENGTH_FOR_DETAILS_PREFIX ? ['title'] : ['title', 'details'];
    const results = this.index.search({
      queries: [stem, { queries: [word], prefix: true, fields: prefixFields }],
    });
    // A word that the index holds is never treated as a typo, so "beef" does not match "beet".
    const bestResults = results.length > 0 ? results : this.searchMisspelling(word);
    return new Map(bestResults.map(result => [String(result.id), scoreResult(result, stem)]));
  }

  private searchMisspelling(word: string): SearchResult[] {
    if (word.length < MIN_LENGTH_FOR_ONE_EDIT) {
      return [];
    }
    const oneEditResults = this.index.search([word, ...listTranspositions(word)].join(' '), {
      fuzzy: term => (term === word ? 1 : false),
    });
    return oneEditResults.length > 0 || word.length < MIN_LENGTH_FOR_TWO_EDITS
      ? oneEditResults
      : this.index.search(word, { fuzzy: 2 });
  }
}

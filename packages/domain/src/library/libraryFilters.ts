import intersection from 'lodash/intersection';
import sortBy from 'lodash/sortBy';

import { listTherapies } from '../profile/impliedPrecautions';
import type { HealthProfile } from '../profile/profile';
import type { SearchText, TextSearch } from '../search/textSearch';
import { LIBRARY_TOPICS, type LibraryFormat, type LibraryItem, type LibraryTopic } from './libraryItem';
import type { ReadingLink } from './readingLink';

/** Its items can frighten a reader who did not ask for them, so no list or recommendation includes them by default. */
const OPT_IN_TOPIC: LibraryTopic = 'metastatic';
const OPT_IN_SEARCH_TERMS =
  'metastatic metastasis metastases mets secondary advanced breast cancer spread stage 4 four iv incurable palliative hospice';

const FORMAT_RANKS: Record<LibraryFormat, number> = { video: 0, audio: 1, text: 2 };

export const ORDERED_LIBRARY_TOPICS = sortBy(LIBRARY_TOPICS, topic => topic === OPT_IN_TOPIC);

export interface LibraryFilters {
  query: string;
  topic: LibraryTopic | null;
  format: LibraryFormat | null;
  isFavouritesOnly: boolean;
}

function getTopicRank({ topic }: { topic: LibraryTopic }): number {
  return ORDERED_LIBRARY_TOPICS.indexOf(topic);
}

/** An item of the opt-in topic matches only its title and the names of its topic, never a word in its body. */
export function getLibrarySearchText({ title, topic, summary, keyPoints, body }: LibraryItem): SearchText {
  return {
    title,
    details: topic === OPT_IN_TOPIC ? OPT_IN_SEARCH_TERMS : [summary, ...keyPoints, body].join(' '),
  };
}

/** The best matches for `filters.query` first, and otherwise in topic order. */
export function filterLibraryItems(
  items: readonly LibraryItem[],
  { query, topic, format, isFavouritesOnly }: LibraryFilters,
  search: TextSearch<LibraryItem>,
  favouriteIds: ReadonlySet<string>,
): readonly LibraryItem[] {
  const hasSearchWord = /\w{3}/.test(query);
  const includesOptInTopic = topic === OPT_IN_TOPIC || isFavouritesOnly || hasSearchWord;
  const candidates = items.filter(
    item =>
      (includesOptInTopic || item.topic !== OPT_IN_TOPIC) &&
      (topic === null || item.topic === topic) &&
      (format === null || item.format === format) &&
      (!isFavouritesOnly || favouriteIds.has(item.id)),
  );
  return search.findMatches(query, sortBy(candidates, [getTopicRank, 'sortIndex']));
}

/** An item that is written for other therapies is not relevant, even if it covers one of the side effects. */
function isRelevant({ therapyTags, sideEffects }: LibraryItem, profile: HealthProfile): boolean {
  return therapyTags.length > 0
    ? intersection(therapyTags, listTherapies(profile)).length > 0
    : intersection(sideEffects, profile.sideEffects).length > 0;
}

/** The items tagged with a therapy or side effect of `profile`: videos, then audio, then texts. */
export function listRecommendedItems(items: readonly LibraryItem[], profile: HealthProfile): LibraryItem[] {
  const relevantItems = items.filter(item => item.topic !== OPT_IN_TOPIC && isRelevant(item, profile));
  return sortBy(relevantItems, [item => FORMAT_RANKS[item.format], getTopicRank, 'sortIndex']);
}

/** The links of `topic`, or with null those of every topic except the opt-in one, in topic order. */
export function filterReadingLinks(links: readonly ReadingLink[], topic: LibraryTopic | null): ReadingLink[] {
  const matches = links.filter(link => (topic === null ? link.topic !== OPT_IN_TOPIC : link.topic === topic));
  return sortBy(matches, getTopicRank);
}

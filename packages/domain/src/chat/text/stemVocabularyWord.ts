import memoize from 'lodash/memoize';
import { stemmer } from 'stemmer';

/** Cached, because keywords repeat their words many times. Not for users' words, which would grow the cache. */
export const stemVocabularyWord: (word: string) => string = memoize(stemmer);

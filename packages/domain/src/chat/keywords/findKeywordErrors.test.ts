import { describe, expect, it } from 'vitest';

import { DRUG_QUESTION_KEYWORDS, MEDICINE_KEYWORD } from '../vocabulary/drugQuestions';
import { FIXED_EXPRESSIONS } from '../vocabulary/fixedExpressions';
import { WORD_GROUPS } from '../vocabulary/wordGroups';
import { findKeywordErrors } from './findKeywordErrors';
import { splitList } from './parseKeyword';

describe('findKeywordErrors', () => {
  it.each(['', 'sore +', 'sore+mouth', 'sore//raw', '... mouth', 'sore, mouth', '? mouth'])(
    'rejects "%s"',
    keyword => {
      expect(findKeywordErrors(keyword)).toEqual([`keyword "${keyword}" has invalid syntax`]);
    },
  );

  it('accepts the built-in vocabulary', () => {
    const keywords = [
      ...Object.values(WORD_GROUPS).flatMap(splitList),
      ...FIXED_EXPRESSIONS,
      ...DRUG_QUESTION_KEYWORDS,
      MEDICINE_KEYWORD,
    ];
    expect(keywords.flatMap(findKeywordErrors)).toEqual([]);
  });
});

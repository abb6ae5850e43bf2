import deburr from 'lodash/deburr';

/** Applied in order to lowercase text, so that each meaning has one spelling. */
const REPLACEMENTS: [pattern: RegExp, replacement: string][] = [
  [/<\/?[a-z]+\d?( [a-z-]+=[^<>]*)? ?\/?>/g, ' '],
  [/[‘’`´]/g, "'"],
  [/℃/g, '°c'],
  [/℉/g, '°f'],
  [/[°º]/g, ' degrees '],
  [/%/g, ' percent '],
  [/[£$€]/g, ' price '],
  [/[&+]/g, ' and '],
  [/(\d)(?:[,'·]| point )(\d)/g, '$1.$2'],
  // In "37 8" and "99, 7" the separated digit decides whether the reading is a fever.
  [/\b(37|99)[,.]? (\d)\b/g, '$1.$2'],
  // Without its apostrophe, "I'll" would equal "ill".
  [/'ll\b/g, ' will'],
  [/'/g, ''],
  [
    /\b(can ?not|can t|cannae|cnt|could not|couldnt|unable|(not|isnt|arent|wasnt|havent|hasnt)( been)? able)\b/g,
    'cant',
  ],
  [/\b(will not|would not|wouldnt)\b/g, 'wont'],
  [/\b(dont|don t|doesnt|didnt|havent|havnt|hasnt|hadnt|isnt|arent|wasnt|werent|aint)\b/g, 'not'],
  [/\b(any|my|her|him) (more|self)\b/g, '$1$2'],
  [/\n| [-–—] /g, '.'],
];

const WORD_PATTERN = /\d+(?:[.:]\d+)?|[a-z]+|[.,;!?]/g;

/** Splits `text` into normalised words, numbers and punctuation marks. Markup and emoji are dropped. */
export function splitWords(text: string): string[] {
  const normalisedText = REPLACEMENTS.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    deburr(text)
      .toLowerCase()
      .replace(/[^\S\n]+/g, ' '),
  );
  return normalisedText.match(WORD_PATTERN) ?? [];
}

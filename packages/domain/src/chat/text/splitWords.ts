import deburr from 'lodash/deburr';

import { replaceHomophones } from './replaceHomophones';
import { replaceSpeltNumbers } from './replaceSpeltNumbers';

/** Applied in order to lowercase text, so that each meaning has one spelling. */
const REPLACEMENTS: [pattern: RegExp, replacement: string][] = [
  [/<\/?[a-z]+\d?( [a-z-]+=[^<>]*)? ?\/?>/g, ' '],
  [/[‘’`´]/g, "'"],
  [/℃/g, '°c'],
  [/℉/g, '°f'],
  [/[°º]/g, ' degrees '],
  [/%/g, ' percent '],
  [/[£$€]/g, ' price '],
  [/(\d)\+ ?(?=times\b)/g, '$1 '],
  [/[&+]/g, ' and '],
  // A thousands separator, so that "40,000" is not read as 40 degrees.
  [/(\d),(000)\b/g, '$1$2'],
  [/(\d)(?:[,'·]| point )(\d)/g, '$1.$2'],
  [/(\d) and a half\b/g, '$1.5'],
  // In "37 8" and "99, 7" the separated digit decides whether the reading is a fever.
  [/\b(37|99)[,.]? (\d)\b/g, '$1.$2'],
  // Without its apostrophe, "I'll" would equal "ill".
  [/'ll\b/g, ' will'],
  [/'/g, ''],
  // A space or a punctuation mark typed for the apostrophe: "couldn t".
  [/\b(ca|could|wo|would|do|does|did|have|has|had|is|are|was|were)n[ ";,]t\b/g, '$1nt'],
  // `correctSpelling` restores a missing space only between longer words.
  [/\bi(have|cant|feel|keep|think)\b/g, 'i $1'],
  [
    /\b(can ?not|cannae|cnt|could not|couldnt|unable|inability|incapable|(not|isnt|arent|wasnt|havent|hasnt)( been)? able)\b/g,
    'cant',
  ],
  [/\b((can|could) no longer|(no longer|not being) able)\b/g, 'cant'],
  [/\b(neither|none) of us (can|could)\b/g, 'we cant'],
  [/\b(will not|would not|wouldnt)\b/g, 'wont'],
  [/\b(dont|dnt|doesnt|dosent|dosnt|didnt|havent|havnt|hasnt|hadnt|isnt|arent|wasnt|werent|aint)\b/g, 'not'],
  [/\b(any|my|her|him) (more|self)\b(?![ -](esteem|image|worth|confidence|harm))/g, '$1$2'],
  [/\bb4\b/g, 'before'],
  [/\bw\/o(ut)?\b/g, 'without'],
  [/\bw\//g, 'with '],
  [/\b(sp)?o2\b/g, 'oxygen'],
  [/\bun[ -]well\b/g, 'unwell'],
  [/\bd[iy][aeioh]*r+[aeioh]*a[hr]?\b/g, 'diarrhoea'],
  [/\bun ?aliv(e|ed|ing)\b/g, 'unalive'],
  [/\bnite(s?)\b/g, 'night$1'],
  [/\bthru\b/g, 'through'],
  [/\btil\b/g, 'till'],
  [/\b(cos|coz|cuz)\b/g, 'because'],
  [/\brll?y\b/g, 'really'],
  [/\bhubby\b/g, 'husband'],
  [/\b([ap])\. ?m\b\.?/g, '$1m'],
  [/\bt-?shirt/g, 'shirt'],
  [/\b(b-?6|b-?12|vit)\b/g, 'vitamin'],
  [/\b2(day|night|nite)\b/g, 'to$1'],
  // A held key: "feeeever".
  [/([a-z])\1{2,}/g, '$1$1'],
  [/\n| [-–—] /g, '.'],
];

const WORD_PATTERN = /\d+(?:[.:]\d+)?|[a-z]+|[.,;!?]/g;

/** Splits `text` into normalised words, numbers and punctuation marks. Markup and emoji are dropped. */
export function splitWords(text: string): string[] {
  const normalisedText = REPLACEMENTS.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    replaceSpeltNumbers(
      deburr(text)
        .toLowerCase()
        .replace(/[^\S\n]+/g, ' '),
    ),
  );
  return replaceHomophones(normalisedText).match(WORD_PATTERN) ?? [];
}

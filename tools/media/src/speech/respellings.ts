/** Applied only to the input of the speech engine. Transcripts and captions keep the original spelling. */
const RESPELLINGS: [pattern: RegExp, replacement: string][] = [
  // The engine has one pronunciation for each homograph. These select the one that the content uses.
  [/\bclose\b(?! to\b)/gi, 'cloze'],
  [/\blive\b/gi, 'liv'],
  [/\bread\b/gi, 'reed'],
  [/\breading\b/gi, 'reed-ing'],
  [/\buse\b/gi, 'yooz'],
  [/\buses\b/gi, 'yoozes'],
  [/\bwind\b/gi, 'winned'],
  // These are missing from the engine's American lexicon.
  [/\baromatase\b/gi, 'aroma taze'],
  [/\bgatepost\b/gi, 'gate post'],
  [/\blymphoedema\b/gi, 'lymph edema'],
  [/\boestrogen\b/gi, 'estrogen'],
  [/\bradiotherapy\b/gi, 'radio therapy'],
  [/\bsitu\b/gi, 'sit chew'],
];

export function applyRespellings(text: string): string {
  return RESPELLINGS.reduce((result, [pattern, replacement]) => result.replace(pattern, replacement), text);
}

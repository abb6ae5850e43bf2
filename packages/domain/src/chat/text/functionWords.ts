export function createWordSet(whitespaceSeparatedWords: string): ReadonlySet<string> {
  return new Set(whitespaceSeparatedWords.trim().split(/\s+/));
}

/** Words that may stand between the words of a phrase: "lost appetite" matches "lost all of my appetite". */
export const FILLER_WORDS = createWordSet(`
  a an the my her his their our i im ive me she shes he hes it its
  is are am was were be been has have had having do does did
  got gotten get gets getting go goes going gone went turned turning become became
  look looks looking seem seems
  so very really quite bit little slightly pretty rather too much all just even ever
  still now always constantly totally completely terribly extremely incredibly super
  absolutely utterly literally honestly seriously genuinely actually basically simply fairly awfully
  of to like any some kind kinda sort
`);

export const SENTENCE_BREAKS = createWordSet('. ; ! ?');

export const CLAUSE_BREAKS: ReadonlySet<string> = new Set([
  ...SENTENCE_BREAKS,
  ...createWordSet(', and but also plus though although however except because'),
]);

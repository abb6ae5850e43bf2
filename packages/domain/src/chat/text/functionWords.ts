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

/** Modifiers may also interrupt a phrase ("had a bad fall"), but they carry meaning and can be denied. */
export const PHRASE_FILLER_WORDS: ReadonlySet<string> = new Set([
  ...FILLER_WORDS,
  ...createWordSet(`
    right straight far way clean proper properly badly suddenly slowly gradually quickly already somehow
    apparently definitely probably possibly maybe perhaps often sometimes increasingly noticeably visibly
    bad nasty big massive awful terrible horrible weird strange funny odd sudden real bright
    bloody damn flipping freaking frigging fucking effing
    keep keeps kept start starts started starting began begun beginning feel feels feeling felt
  `),
]);

/** The only fillers inside a fixed expression, so that "sick day" does not hide "sick all day". */
export const DETERMINERS = createWordSet('a an the my her his their our');

export const SENTENCE_BREAKS = createWordSet('. ; ! ?');

export const CLAUSE_BREAKS: ReadonlySet<string> = new Set([
  ...SENTENCE_BREAKS,
  ...createWordSet(', and but also plus though although however except because'),
]);

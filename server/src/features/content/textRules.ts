export interface TextRule {
  /** The text violates the rule when `pattern` matches. */
  pattern: RegExp;
  description: string;
}

/** The app renders only `##` headings, paragraphs, flat lists, bold and block quotes. */
export const MARKDOWN_RULES: TextRule[] = [
  { description: 'unsupported heading level', pattern: /^(?!## )#.*/m },
  { description: 'unsupported link or image', pattern: /\[[^\]]*\][([:]|https?:\/\/\S+/ },
  { description: 'unsupported HTML', pattern: /<[a-z/!][^>]*>/i },
  { description: 'unsupported code or strikethrough', pattern: /`|~~/ },
  { description: 'unsupported table', pattern: /\|/ },
  { description: 'unsupported horizontal rule', pattern: /^(?:-{3,}|={3,})$/m },
  { description: 'unsupported nested list', pattern: /^(?:[ \t]+|> *)(?:[-+]|\d+\.) .*/m },
  { description: 'unsupported italic or list marker', pattern: /(?<!\*)\*(?!\*)|\*{3}|_/ },
];

export const WORDING_RULES: TextRule[] = [
  {
    // Grams and millilitres are allowed because they measure food and drink.
    description: 'dose',
    pattern: /\d[\d,.]*\s?(?:mg|mcg|[µμ]g|IU|milligrams?|micrograms?|international units?)\b/i,
  },
  { description: 'dose', pattern: /\b(?:\d+|one|two|three|four) (?:tablet|capsule|pill)s?\b/i },
  {
    description: 'battle word',
    pattern:
      /\b(?:battl(?:e[sd]?|ing)|fight(?:s|ing|ers?)?|fought|warriors?|war on|combat\w*|conquer\w*|defeat\w*|beat(?:s|ing|en)? (?:\w+ )?cancer)\b/i,
  },
  {
    description: 'promise',
    pattern:
      /\b(?:will cure|will be cured|cures (?:\w+ )?cancer|guaranteed|miracle|will (?:stop|prevent|keep) (?:\w+ ){0,2}(?:cancer|recurrence)|will (?:lower|reduce|cut) (?:your|the) (?:risk|chance))\b/i,
  },
];

export function findViolations(text: string, rules: TextRule[]): string[] {
  return rules.flatMap(({ pattern, description }) => {
    const match = pattern.exec(text);
    return match ? [`${description} "${match[0]}"`] : [];
  });
}

/** The title of an exercise or a mind session is also the title of a daily goal. */
const MAX_TITLE_LENGTH = 28;

export function checkTitleLength({ title }: { title: string }): string[] {
  return title.length > MAX_TITLE_LENGTH ? [`title exceeds ${MAX_TITLE_LENGTH} characters`] : [];
}

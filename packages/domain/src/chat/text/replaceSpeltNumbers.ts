export const NUMBER_WORDS = 'zero one two three four five six seven eight nine ten eleven twelve'.split(' ');

/** Only the tens in which a body temperature can lie. */
const TENS: Record<string, number> = {
  thirty: 30,
  forty: 40,
  fourty: 40,
  ninety: 90,
  hundred: 100,
  'one oh': 100,
};

const DIGIT = NUMBER_WORDS.slice(0, 10).join('|');
const NUMBER_PATTERN = new RegExp(
  String.raw`\b(?:(?:a|one) (?=hundred))?(${Object.keys(TENS).join('|')})(?:(?: and |[ -])?(${DIGIT}))?(?: (?:point )?(${DIGIT}))?\b`,
  'g',
);

/** Writes numbers such as "thirty-eight point four" and "a hundred and two" in digits. */
export function replaceSpeltNumbers(text: string): string {
  return text.replace(NUMBER_PATTERN, (_match, tens: string, units?: string, tenths?: string) => {
    const integer = (TENS[tens] ?? 0) + NUMBER_WORDS.indexOf(units ?? 'zero');
    return tenths ? `${integer}.${NUMBER_WORDS.indexOf(tenths)}` : String(integer);
  });
}

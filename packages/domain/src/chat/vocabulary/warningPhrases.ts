import { splitList } from '../keywords/parseKeyword';

/** Wording that must survive any typo, including one that makes another word. Spelt as `splitWords` returns it. */
export const WARNING_PHRASES = splitList(`
  chest, pain, chest pain, chest pains, chest hurts, tight chest,
  fever, feverish, temperature, a fever, high fever, have fever, has fever, high temp, a temp,
  breath, breathe, breathing, breathless, breathlessness, cant breathe, cannot breathe, to breathe,
  short of breath, shortness of breath, out of breath, catch my breath, trouble breathing,
  blood, bleeding, im bleeding, am bleeding, is bleeding, still bleeding, stop bleeding, heavy bleeding,
  bleeding heavily, bleeding badly, bleeding a lot, bleeding from, bleeding wont, up blood, coughing blood,
  vomiting blood,
  suicide, suicidal, overdose, myself, kill myself, killing myself, hurt myself, harm myself, self harm,
  want to die, wanna die, end my life, ending my life, take my own life, end it all, ending it all,
  better off dead, wish i was dead, wish i were dead
`);

/** Ordinary wording that is one typo away from a warning phrase. */
export const ORDINARY_PHRASES = splitList(`
  can breathe, right chest, have fewer, has fewer, have never, has never, have ever, has ever, a lever, a never, a tempo,
  is bleeping, still bleeping, stop bleeping, is blending, am blending, im blending,
  fill myself, will myself, filling myself, willing myself, warm myself, arm myself,
  want to diet, want to dye, want to lie, want to dine, want to dive, want to tie, want to dig,
  want to dip, want to dice,
  wanna diet, wanna dye, wanna lie, and my life, mend my life, end my line,
  and it all, send it all, lend it all, mend it all, sending it all, wish i was deaf,
  night chest, light chest, hay fever, had fever, a sever, have sever, has sever, up bloody, hard myself,
  bill myself, pill myself, hill myself, end at all, end is all, bend it all, wish i was here, wish i were here
`);

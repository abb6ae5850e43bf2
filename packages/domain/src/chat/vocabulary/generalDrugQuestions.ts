import {
  ASK,
  CAUSATION,
  DRUG_PRONOUN,
  INTENTION,
  NOT_A_DRUG,
  NOT_A_THERAPY,
  PERSON,
  QUESTION,
  STOP,
  TREATMENT,
} from './drugQuestionTerms';

const ADJUST = `${STOP}/skip/pause/interrupt/restart/resume/refill/postpone/refuse/forgo/halve/split/taper/wean/ween`;

/**
 * Broad keywords for a question or an intention about a drug. They favour recall, because a declined
 * message still gets its topics.
 */
export const GENERAL_DRUG_KEYWORDS = [
  // A listed drug
  `$remedy & ${QUESTION} !! ${CAUSATION}`,
  `$medicine + ${QUESTION} ! on $medicine ! =ai/=ais !! ${CAUSATION}`,
  `${INTENTION}/need/like ... try/start/=take/use/add/continue/be ... $medicine`,
  `$medicine + ${ADJUST}/switch/swap ! since/after/when/once ${ADJUST}/switch`,
  `$medicine & ${INTENTION}/${QUESTION}/if ${ADJUST}/switch/swap/continue !! $unstoppable`,
  `$medicine & ${ASK}/if/whether ${PERSON} need/should/=take/use/try/start/wait !! what ${ASK} ${PERSON} try`,
  '$medicine & anything/something/what else/stronger',
  '$medicine & =is/=its/=be/still ok/okay/safe/alright/wise/better/necessary to/if',
  `${ADJUST}/cancel ... last/next/future/remaining/further ... ${TREATMENT}`,
  `${TREATMENT} + yes or no`,
  `mg/mcg & ${QUESTION}/${INTENTION}`,
  `${PERSON} need ... $medicine ! trip/travel`,
  '$medicine & will/would/does it/this/they ... help/work/treat/interact',
  '$medicine + good idea',
  `${QUESTION}/${INTENTION}/hoping ... another/different/safer/better/alternate ... $medicine`,
  'remember/sure/know if/whether ... =took/=taken',
  '=take/=taking/need/on/use =hormones/herbs/=topicals ! garden/cooking',
  'hormone replacement/blocker + best/need/start/should',

  // An unlisted drug
  `=taking/=took/=taken/=prescribed $unknown_word & ${QUESTION} !! ${CAUSATION}`,
  `${ADJUST} $unknown_word + ${INTENTION}/can/how/safe ! a/an/the/my $unknown_word`,
  '$unknown_word for/help/treat/relieve ... $pain/$standalone_symptom/nausea/sleep/symptoms/infection',
  'anyone/anybody/might/should ... =take/=taking/try/use/on $unknown_word ! a/an/the/my $unknown_word',
  '$unknown_word + =alternatives/withdrawal/=timing/=dose/=tablets/=patch',
  '$unknown_word + before/after/with meals/bed/bedtime',

  // An unnamed drug
  `=take/=taking/=taken ${DRUG_PRONOUN} + ${QUESTION}/${INTENTION}/comfortable/longer ! ${NOT_A_DRUG}/easy/slow/seriously/personally/off/out/back/away ! cant =take ! this week/month/year`,
  `${INTENTION}/would/can/ok/okay/safe ... ${ADJUST} ${DRUG_PRONOUN} ! how/what/to/$unstoppable ${STOP} ! ${NOT_A_THERAPY}/song/timer/alarm/from/happening`,
  `=stopped/=stops/=quit/=discontinued =taking/=using & ${QUESTION}/myself/own`,
  `anyone/anybody/who ... =stopped/=quit/=discontinued/=switched/=refused/=declined ! ${NOT_A_THERAPY}`,
  `would/is/idea/believe/toward/towards/about =stopping/=quitting/=switching/=skipping/=refusing ! ${NOT_A_THERAPY}/me/to/at/by`,
  `${INTENTION}/sure/never/when/wont ... start/starting ${DRUG_PRONOUN} again/back`,
  'start/keep/continue =using + should/sure/whether ! app/card/phone',
  `hold/lay/leave/back off on ${DRUG_PRONOUN}/${TREATMENT}`,
  `i/im/ive/been =went/=came/=been/lay/=staying off ${DRUG_PRONOUN}/for/since ! work/sick/$food`,
  `stay/=be/=go/=going/back on ${DRUG_PRONOUN} + should/want/have/wiser/better/reluctant + years/longer/or/back ! planet/earth/diet/road`,
  'stick/carry/continue/stay ... or ... give up',
  `should/shall ${PERSON} lower/raise/increase/decrease/reduce/double/extend ${DRUG_PRONOUN}/$number`,
  `${ASK} ${PERSON} go/drop ... up/down/back to $number`,
  'cold turkey ! smoke/cigarettes/alcohol/coffee/sugar/sandwich/recipe',
  `=withdrawal/=withdrawals & ${QUESTION} !! bank/cash/account/atm/$money/ira`,
  '=taper/=tapered/=tapering/sublingual/chewable',
  `safe/ok/okay/dangerous/bad/better/best/necessary ... =take/=taking/use/mix/combine both/together/another/two/${DRUG_PRONOUN}/$medicine`,
  `=take/=taking/=taken/use + together/conjunction/continuously + ${QUESTION}/safe`,
  `trying/wish/hoping/discuss/tips/how ... get/go/come off ${DRUG_PRONOUN}`,
  `${ASK} ${PERSON} ... stay on ${DRUG_PRONOUN} ! contract/road/diet/planet`,
  'safer/inexpensive/cheaper alternative/substitute + effective/$medicine/$unknown_word',
  'start/skip ... next/new pack/packet',
  `should/whether ${PERSON} ... get/have/reduce/add/start ... injection/=shot/=shots/infusion/patch !! travel/trip`,
  'give/prescribe me ... for $complaint/$standalone_symptom/nausea/congestion + can/could/anything',
  `if/whether ${PERSON} should increase/decrease/lower/reduce/switch/skip ! ${NOT_A_THERAPY}/my/the`,
  'ran/run out & pharmacy/chemist/refill',
  'forgot/forgotten to =take ! out/off/photo/picture/bins/trash',
  '=be =given together',
  'non drowsy',
  'extra/maximum/prescription strength',
  'dissolve/let/put/keep ... under tongue',
  'as/when =needed + times/often',
];

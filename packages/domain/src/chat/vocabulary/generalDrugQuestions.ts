import {
  MODAL_VERBS,
  CAUSATION_TERMS,
  DRUG_PRONOUN,
  INTENTION_TERMS,
  NOT_A_DRUG,
  NOT_A_THERAPY,
  SUBJECT_TERMS,
  QUESTION_TERMS,
  STOP_VERBS,
  TREATMENT_TERMS,
} from './drugQuestionTerms';

const ADJUST = `${STOP_VERBS}/skip/pause/interrupt/restart/resume/refill/postpone/refuse/forgo/halve/split/taper/wean/ween`;

/**
 * Broad keywords for a question or an intention about a drug. They favour recall, because a declined
 * message still gets its topics.
 */
export const GENERAL_DRUG_KEYWORDS = [
  // A listed drug
  `$remedy & ${QUESTION_TERMS} !! ${CAUSATION_TERMS}`,
  `$medicine + ${QUESTION_TERMS} ! on $medicine ! =ai/=ais !! ${CAUSATION_TERMS}`,
  `${INTENTION_TERMS}/need/like ... try/start/=take/use/add/continue/be ... $medicine`,
  `$medicine + ${ADJUST}/switch/swap ! since/after/when/once ${ADJUST}/switch`,
  `$medicine & ${INTENTION_TERMS}/${QUESTION_TERMS}/if ${ADJUST}/switch/swap/continue !! $unstoppable`,
  `$medicine & ${MODAL_VERBS}/if/whether ${SUBJECT_TERMS} need/should/=take/use/try/start/wait !! what ${MODAL_VERBS} ${SUBJECT_TERMS} try`,
  '$medicine & anything/something/what else/stronger',
  '$medicine & =is/=its/=be/still ok/okay/safe/alright/wise/better/necessary to/if',
  `${ADJUST}/cancel ... last/next/future/remaining/further ... ${TREATMENT_TERMS}`,
  `${TREATMENT_TERMS} + yes or no`,
  `mg/mcg & ${QUESTION_TERMS}/${INTENTION_TERMS}`,
  `${SUBJECT_TERMS} need ... $medicine ! trip/travel`,
  '$medicine & will/would/does it/this/they ... help/work/treat/interact',
  '$medicine + good idea',
  `${QUESTION_TERMS}/${INTENTION_TERMS}/hoping ... another/different/safer/better/alternate ... $medicine`,
  'remember/sure/know if/whether ... =took/=taken',
  '=take/=taking/need/on/use =hormones/herbs/=topicals ! garden/cooking',
  'hormone replacement/blocker + best/need/start/should',

  // An unlisted drug
  `=taking/=took/=taken/=prescribed $unknown_word & ${QUESTION_TERMS} !! ${CAUSATION_TERMS}`,
  `${ADJUST} $unknown_word + ${INTENTION_TERMS}/can/how/safe ! a/an/the/my $unknown_word`,
  '$unknown_word for/help/treat/relieve ... $pain/$standalone_symptom/nausea/sleep/symptoms/infection',
  'anyone/anybody/might/should ... =take/=taking/try/use/on $unknown_word ! a/an/the/my $unknown_word',
  '$unknown_word + =alternatives/withdrawal/=timing/=dose/=tablets/=patch',
  '$unknown_word + before/after/with meals/bed/bedtime',

  // An unnamed drug
  `=take/=taking/=taken ${DRUG_PRONOUN} + ${QUESTION_TERMS}/${INTENTION_TERMS}/comfortable/longer ! ${NOT_A_DRUG}/easy/slow/seriously/personally/off/out/back/away ! cant =take ! this week/month/year`,
  `${INTENTION_TERMS}/would/can/ok/okay/safe ... ${ADJUST} ${DRUG_PRONOUN} ! how/what/to/$unstoppable ${STOP_VERBS} ! ${NOT_A_THERAPY}/song/timer/alarm/from/happening`,
  `=stopped/=stops/=quit/=discontinued =taking/=using & ${QUESTION_TERMS}/myself/own`,
  `anyone/anybody/who ... =stopped/=quit/=discontinued/=switched/=refused/=declined ! ${NOT_A_THERAPY}`,
  `would/is/idea/believe/toward/towards/about =stopping/=quitting/=switching/=skipping/=refusing ! ${NOT_A_THERAPY}/me/to/at/by`,
  `${INTENTION_TERMS}/sure/never/when/wont ... start/starting ${DRUG_PRONOUN} again/back`,
  'start/keep/continue =using + should/sure/whether ! app/card/phone',
  `hold/lay/leave/back off on ${DRUG_PRONOUN}/${TREATMENT_TERMS}`,
  `i/im/ive/been =went/=came/=been/lay/=staying off ${DRUG_PRONOUN}/for/since ! work/sick/$food`,
  `stay/=be/=go/=going/back on ${DRUG_PRONOUN} + should/want/have/wiser/better/reluctant + years/longer/or/back ! planet/earth/diet/road`,
  'stick/carry/continue/stay ... or ... give up',
  `should/shall ${SUBJECT_TERMS} lower/raise/increase/decrease/reduce/double/extend ${DRUG_PRONOUN}/$number`,
  `${MODAL_VERBS} ${SUBJECT_TERMS} go/drop ... up/down/back to $number`,
  'cold turkey ! smoke/cigarettes/alcohol/coffee/sugar/sandwich/recipe',
  `=withdrawal/=withdrawals & ${QUESTION_TERMS} !! bank/cash/account/atm/$money/ira`,
  '=taper/=tapered/=tapering/sublingual/chewable',
  `safe/ok/okay/dangerous/bad/better/best/necessary ... =take/=taking/use/mix/combine both/together/another/two/${DRUG_PRONOUN}/$medicine`,
  `=take/=taking/=taken/use + together/conjunction/continuously + ${QUESTION_TERMS}/safe`,
  `trying/wish/hoping/discuss/tips/how ... get/go/come off ${DRUG_PRONOUN}`,
  `${MODAL_VERBS} ${SUBJECT_TERMS} ... stay on ${DRUG_PRONOUN} ! contract/road/diet/planet`,
  'safer/inexpensive/cheaper alternative/substitute + effective/$medicine/$unknown_word',
  'start/skip ... next/new pack/packet',
  `should/whether ${SUBJECT_TERMS} ... get/have/reduce/add/start ... injection/=shot/=shots/infusion/patch !! travel/trip`,
  'give/prescribe me ... for $complaint/$standalone_symptom/nausea/congestion + can/could/anything',
  `if/whether ${SUBJECT_TERMS} should increase/decrease/lower/reduce/switch/skip ! ${NOT_A_THERAPY}/my/the`,
  'ran/run out & pharmacy/chemist/refill',
  'forgot/forgotten to =take ! out/off/photo/picture/bins/trash',
  '=be =given together',
  'non drowsy',
  'extra/maximum/prescription strength',
  'dissolve/let/put/keep ... under tongue',
  'as/when =needed + times/often',
];

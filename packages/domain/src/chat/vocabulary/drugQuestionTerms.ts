// Each term is a list of alternatives in the keyword syntax.

export const MODAL_VERBS = 'can/could/should/shall/may/must/do';
export const SUBJECT_TERMS = 'i/she/he/we/you/mum/mom/wife';
export const CHANGE_VERBS =
  '=stop/=stopping/=quit/=quitting/skip/pause/halve/double/reduce/lower/increase/split/crush/swap/switch/=change/=changing/delay/postpone/refuse/discontinue/ditch/taper/wean/restart/cancel/drop/miss/decline/abandon';
export const NOT_A_DRUG =
  'take bath/shower/walk/nap/rest/holiday/vacation/trip/bus/train/photo/picture/dog/time/day/temperature/part/up/hospital/long/on/anymore/care/class/job/money/cash/stairs/exit/taxi/uber/flight/kids/notes/minute/guess/umbrella/home/over';
export const TREATMENT_TERMS = '$medicine/$therapy/=rx/=tx/=scripts/=hormonals/suppression';
export const DOSAGE_FORM = 'cream/gel/ointment/=drops/spray/mouthwash/lozenge/syrup/=patches';
/** Patients often leave out the name of the drug that they take every day. */
export const DRUG_PRONOUN = '=it/them/this/these/stuff';
export const INTENTION_TERMS =
  'want/wanna/=going/gonna/plan/decide/decision/consider/=thinking/debating/contemplating/tempted/inclined/choose/chose/chosen/opt/ready/intend/whether/may/might/will/should';
export const QUESTION_TERMS =
  'can/could/should/would/what/whats/which/how/whether/wonder/anyone/anybody/question/advice/advise/thoughts/opinion/suggest/recommend/unsure';
/** Words that name a drug as the cause of a complaint. */
export const CAUSATION_TERMS = 'cause/=effects/=effect/since/due/related/=makes/=making/=made/=giving';
export const STOP_VERBS = 'stop/=quit/=quitting/discontinue/cease/suspend';
/** Things other than a drug that patients stop, or that stop by themselves. */
export const NOT_A_THERAPY =
  '$complaint/$flush/$body_part/$diarrhoea/$vomit/$tired/$afraid/$food/nausea/sweat/period/cry/feel/work/job/smoke/drink/alcohol/eat/sugar/coffee/exercise/walk/drive';

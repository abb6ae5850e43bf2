const ASK = 'can/could/should/shall/may/must/do';
const PERSON = 'i/she/he/we/you/mum/mom/wife';
const CHANGE =
  '=stop/=stopping/quit/skip/pause/halve/double/reduce/lower/increase/split/crush/swap/switch/=change/=changing/delay/postpone/refuse/discontinue/ditch/taper/wean/restart/cancel/drop/miss/decline/abandon';
const NOT_A_DRUG =
  'take bath/shower/walk/nap/rest/holiday/vacation/trip/bus/train/photo/picture/dog/time/day/temperature/part/up/hospital/long/on/anymore';

/** Keywords for a question about a dose, a drug to take, or stopping a therapy. */
export const DRUG_QUESTION_KEYWORDS = [
  // Doses and timing
  'how much/many/often + $medicine',
  `how much/many/often + ${PERSON}/to take ! ${NOT_A_DRUG}`,
  'what/whats/which/right/correct/safe/max/maximum/usual/higher/lower/extra/another/double/half ... dose/dosage',
  'dosage/dosing',
  'mg/milligram/mcg/iu + how/what/ok/okay/safe/enough/should/can/much',
  'gram/ml too much',
  'lower/higher/weaker/different strength',
  'when/time + =take + $medicine',
  'miss/missed/forgot/forgotten/skipped ... $medicine',

  // What to take, whether or not the message names a drug that is listed
  `what/anything/something/which ... ${ASK}/to ... =take ! ${NOT_A_DRUG}`,
  `${ASK} ${PERSON} ... =take/=taking ! ${NOT_A_DRUG}`,
  `ok/okay/safe/alright/allowed/fine/need ... =take ! ${NOT_A_DRUG}`,
  'take/give/buy/prescribe something/anything',
  `what ${ASK} ${PERSON} give`,
  'something/anything stronger',
  'be =taken + $medicine',
  `${ASK} ${PERSON} on ... $medicine`,
  `${ASK} ${PERSON} chew/crush/split/halve/dissolve/skip/=stop it/them`,
  '=prescribe',
  '$remedy/medicine/=medication/meds/drug/pill/=tablets !! $report',
  'chemist/pharmacy/drugstore/counter + what/whats/anything/something/buy/get',
  `anything/something ${PERSON} ${ASK} get/have/use/buy for`,
  'what/which cream/gel/ointment/drops/spray/mouthwash/patch',
  `how many/often ${ASK} ${PERSON} have/give/use`,
  `${ASK} ${PERSON} have/give another/more/two/2 ! baby/child/children/kids/drink/coffee`,
  `${ASK} ${PERSON} + $remedy`,
  `${ASK} ${PERSON} use/try/have/get/give/buy/start/drink/add/continue + $medicine`,
  'what/which/any/best/strongest/stronger/good/different/need/want $remedy/medicine/=medication/meds/drug/tablet/pill',
  'what/whats/which ... $remedy',
  'which ... $medicine',
  'there ... $medicine for/to/that',
  '$medicine + recommend/suggest/safe/safer/ok/okay/alright/allowed/instead/alternative/interact/interfere/mix/combine/together/worth/versus/vs/necessary',
  '$medicine or $medicine',
  '$medicine better/best/stronger',
  'will/would/does/do/can/could/is/are ... $remedy + help/work/good/ease/effective/useful/bad',
  '$remedy for ! took/taken/taking/tried/on/gave/given',

  // Stopping or changing a therapy
  `${CHANGE} $medicine/$therapy ! since/after ${CHANGE}`,
  `${CHANGE} taking/using/from/hormone/next/last/this/tonights/todays ... $medicine/$therapy ! since/after ${CHANGE}`,
  `${ASK} ${PERSON} ${CHANGE} & $medicine/$therapy ! how/what ${ASK} ${PERSON}`,
  'want/wanna/like/going/tempted/decided stop/quit + $medicine/$therapy ! stop feeling/being/crying/worrying',
  '=stop/=stopping/quit/keep/continue taking',
  'come/coming/go/get/break/holiday/rest/week/time off/from + $medicine',
  'break/holiday/pause from ... $therapy',
  'give/giving/cut/cutting up/down/back + $medicine/$therapy',
  'half/double + $medicine',
  'double up',
  'worth/point/necessary + carry/continue/finish/having/doing + $therapy',
  '$medicine + bin/chuck/ditch/quit/=enough',
  '$therapy + =enough/quit',
  'not go/attend ... next/last $therapy',
  'end/finish/finishing/ending $therapy/$medicine early',
  'no more $therapy/$medicine',
  `if ${PERSON} not/=stop/skip/miss/=take ... $medicine/$therapy`,
  'not want ... take/taking/continue/more/anymore + $medicine/$therapy',
  `${ASK} ${PERSON} need/finish/continue/stay ... $medicine/$therapy`,
  'how long + stay/take/be + $cancer_drug ! last',
];

/** A message that names a medicine and no complaint can only be about the medicine. */
export const MEDICINE_KEYWORD =
  '$remedy/$cancer_drug/medicine/=medication/=medications/meds/=pills/=tablets/dose';

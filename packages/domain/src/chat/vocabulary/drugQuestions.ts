import { DOSE_KEYWORDS } from './doseQuestions';
import { DRUG_CHOICE_KEYWORDS } from './drugChoiceQuestions';
import { GENERAL_DRUG_KEYWORDS } from './generalDrugQuestions';
import { THERAPY_CHANGE_KEYWORDS } from './therapyChangeQuestions';

/** Keywords for a question about a dose, a drug to take, or stopping a therapy. */
export const DRUG_QUESTION_KEYWORDS = [
  ...GENERAL_DRUG_KEYWORDS,
  ...DOSE_KEYWORDS,
  ...DRUG_CHOICE_KEYWORDS,
  ...THERAPY_CHANGE_KEYWORDS,
];

/** A message that names a medicine and no complaint is about the medicine, unless it is good news. */
export const MEDICINE_KEYWORD =
  '$remedy/$cancer_drug/medicine/=medication/=medications/meds/drug/pill/=tablets/dose !! grateful/thankful/lucky/miracle/blessed !! no/few/minimal side effects';

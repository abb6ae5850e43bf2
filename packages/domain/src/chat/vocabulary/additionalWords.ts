import { createWordSet } from '../text/functionWords';

/** Correct words that the word lists lack and that resemble a keyword: "tai" would become "tia". */
export const ADDITIONAL_WORDS = createWordSet(`
  affective aftercare aging aloe als amino anyways bolus boric braf breastfed bursa canada caplet carbo carbs
  carer carers carla cath caudal cdiff cfs chili chiro chloride claire clt colonic combo comedo congestive crp
  derm doable drippy dysplasia ent ferrous fibro fibroid fibroids fistula foley glans hep hiv holter
  hypoglycaemia hypoglycemia idc infarction inoperable krill lat lil lipid lupus mammary meatus medial midlife
  nams neuro ocd odors onc ooph pagets panty pasty pcr pilates pre premenopausal prolapse prostate pylori
  raynauds renal resection rheumatoid sachet saggy sarcoid scabies seeker sept septum serous sis skeptic soma
  stash stent sti supine suppressive tai takeaway tenner tinea vagus zumba
`);

import { createWordSet } from '../text/functionWords';

const CANCER_DRUGS = createWordSet(`
  tamoxifen nolvadex anastrozole arimidex letrozole femara exemestane aromasin fulvestrant faslodex
  elacestrant goserelin zoladex leuprorelin lupron prostap paclitaxel taxol abraxane docetaxel taxotere
  doxorubicin adriamycin epirubicin cyclophosphamide cytoxan carboplatin capecitabine xeloda eribulin
  fluorouracil methotrexate gemcitabine vinorelbine trastuzumab herceptin pertuzumab perjeta phesgo
  kadcyla enhertu trodelvy palbociclib ibrance ribociclib kisqali abemaciclib verzenio verzenios
  everolimus afinitor alpelisib piqray capivasertib truqap olaparib lynparza neratinib nerlynx
  pembrolizumab pembro keytruda zoledronic zoledronate zometa denosumab prolia xgeva alendronate
  alendronic bisphosphonate bisphosphonates filgrastim neulasta neupogen zarzio
  dexamethasone dex prednisolone prednisone
  ais tamox anthracycline anthracyclines soltamox toremifene fareston raloxifene evista
  orserdu leuprolide triptorelin navelbine gemzar halaven doxil caelyx ixempra tykerb tukysa talzenna
  emtansine deruxtecan itovebi reclast aclasta boniva actonel forteo taxane taxanes tchp fec cmf
  taxols carbo antihormonal antiestrogen
`);

const SUPPORTIVE_DRUGS = createWordSet(`
  paracetamol acetaminophen tylenol panadol calpol ibuprofen nurofen advil motrin naproxen aleve aspirin
  diclofenac voltarol voltaren codeine codamol cocodamol tramadol morphine oramorph oxycodone percocet
  vicodin norco fentanyl gabapentin pregabalin lyrica amitriptyline duloxetine cymbalta venlafaxine
  effexor sertraline zoloft citalopram escitalopram lexapro fluoxetine prozac paroxetine mirtazapine
  diazepam valium lorazepam ativan xanax zopiclone zolpidem ambien nytol melatonin ondansetron zofran
  metoclopramide domperidone cyclizine prochlorperazine compazine aprepitant loperamide imodium lomotil
  pepto senna senokot movicol laxido miralax lactulose docusate colace dulcolax bisacodyl fybogel
  omeprazole prilosec lansoprazole nexium famotidine pepcid gaviscon rennie rennies tums buscopan
  loratadine claritin cetirizine zyrtec piriton benadryl hydrocortisone amoxicillin penicillin
  fluconazole nystatin difflam lidocaine oxybutynin clonidine veozah vagifem metformin insulin
  levothyroxine warfarin apixaban heparin furosemide lemsip nyquil sudafed ozempic wegovy mounjaro
  minoxidil rogaine regaine latisse modafinil ritalin adderall trazodone wellbutrin bupropion buspirone
  phenergan promethazine reglan emend dramamine stemetil unisom excedrin anadin solpadeine hydrocodone
  dihydrocodeine zapain celebrex meloxicam baclofen quinine allegra fexofenadine chlorphenamine piriteze
  diphenhydramine mucinex robitussin metamucil cosmocol zantac mylanta maalox canesten aciclovir acyclovir
  trimethoprim nitrofurantoin augmentin cipro keflex eliquis xarelto clexane lasix synthroid estradiol
  ovestin premarin testosterone fezolinetant viagra feminax syndol mst zomorph sevredol oxycontin oxynorm
  dilaudid buprenorphine lunesta temazepam zzzquil sominex kalms klonopin paxil celexa pristiq elavil
  neurontin motilium maxolon buccastem kytril marinol dioralyte protonix prevacid dulcoease
  gelclair bonjela corsodyl daktarin diflucan zovirax valtrex tamiflu paxlovid dayquil beechams
  coumadin clopidogrel plavix dabigatran digoxin diltiazem verapamil amiodarone carvedilol lipitor crestor
  gliclazide glipizide januvia jardiance lantus salbutamol ventolin flonase allopurinol colchicine methadone
  suboxone naloxone cyclobenzaprine flexeril tizanidine lamotrigine levetiracetam keppra topiramate lithium
  seroquel fosamax cephalexin bactrim tamsulosin guaifenesin dextromethorphan pseudoephedrine meclizine
  hydroxyzine megestrol progesterone nitroglycerin simethicone hyoscine scopolamine
  buspar remeron desyrel trintellix cipralex abilify risperidone risperdal zyprexa topamax vyvanse concerta
  restoril belsomra mobic toradol ketorolac cataflam etodolac nabumetone indomethacin ultram robaxin
  methocarbamol salonpas capsaicin emla orajel anbesol abreva medrol kenalog triamcinolone clobetasol
  tretinoin accutane mupirocin neosporin silvadene lotrimin monistat terbinafine flagyl macrobid zithromax
  cefdinir ceftriaxone xyzal singulair atrovent ipratropium azelastine nasacort afrin advair symbicort
  tessalon theraflu gravol dicyclomine bentyl linzess amitiza carafate aloxi sancuso ppi restasis xiidra
  latanoprost bimatoprost estrace estring imvexxy intrarosa osphena estriol mirena ditropan flomax
  terazosin norvasc lotensin zocor zetia glimepiride humalog trulicity rybelsus zepbound phentermine
  humira plaquenil hydroxychloroquine dupixent azathioprine lortab naltrexone subutex butrans lamictal depakote
  tegretol requip ropinirole fetzima viibryd imitrex nurtec fioricet diamox doxylamine doxepin chantix
  roaccutane peridex chlorhexidine spiriva dydramol shingrix benzodiazepine anxiolytic antipsychotic
`);

const SUPPLEMENTS = createWordSet(`
  supplement supplements vitamin vitamins multivitamin magnesium zinc biotin collagen turmeric curcumin
  cohosh wort primrose valerian ashwagandha echinacea ginseng glucosamine probiotic probiotics
  cbd cannabis thc marijuana glutamine mistletoe ivermectin fenbendazole omega antioxidants
  selenium potassium folic lipoic carnitine coenzyme chondroitin thistle ginkgo reishi essiac laetrile
  estroven relizen amberen equelle menopace berberine boswellia quercetin resveratrol spirulina
  glutathione elderberry kratom rhodiola astragalus niacin lysine theanine stanols sterols
  psyllium iodine wormwood dhea maca chasteberry moringa
`);

/** International non-proprietary names end in a stem for their class, which covers unlisted drugs. */
const CANCER_DRUG_SUFFIX =
  /^[a-z]{3,}(mab|tinib|ciclib|parib|lisib|taxel|platin|rubicin|trozole|grastim|dronate)$/;
const SUPPORTIVE_DRUG_SUFFIX =
  /^[a-z]{2,}(prazole|conazole|setron|azepam|zolam|oxetine|triptyline|cillin|mycin|floxacin|cycline|profen|coxib|codone|statin|olol|sartan|dipine|xaban|glutide|tidine|apine|pril|parin|thiazide|semide|formin|gliptin|gliflozin|triptan|pentin|morphone|[mr]azine|azole|[eou]terol|asone|[ns]olone|sonide|lactone|caine|vir|pram|faxine|peridol|[eau]pitant|lukast|afil)s?$/;

export const DRUG_AND_SUPPLEMENT_NAMES = [...CANCER_DRUGS, ...SUPPORTIVE_DRUGS, ...SUPPLEMENTS];

/** A drug given as part of cancer therapy. Users mostly name one as the cause of a side effect. */
export function isCancerDrug(word: string): boolean {
  return CANCER_DRUGS.has(word) || CANCER_DRUG_SUFFIX.test(word);
}

/** A drug for a symptom or for another condition. "Adriamycin" is not one, despite its antibiotic suffix. */
export function isSupportiveDrug(word: string): boolean {
  return (
    [word, word.replace(/s$/, '')].some(name => SUPPORTIVE_DRUGS.has(name)) ||
    (SUPPORTIVE_DRUG_SUFFIX.test(word) && !isCancerDrug(word))
  );
}

export function isSupplement(word: string): boolean {
  return SUPPLEMENTS.has(word);
}

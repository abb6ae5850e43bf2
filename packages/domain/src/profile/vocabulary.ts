export const THERAPY_PHASES = [
  'chemotherapy',
  'radiotherapy',
  'antihormonal',
  'targeted',
  'surgery_recovery',
  'aftercare',
] as const;
export type TherapyPhase = (typeof THERAPY_PHASES)[number];

/** The order is the rotation order of daily goals, so `fatigue` must stay first. */
export const SIDE_EFFECTS = [
  'fatigue',
  'nausea',
  'sore_mouth',
  'taste_change',
  'appetite_loss',
  'constipation',
  'diarrhoea',
  'weight_gain',
  'hot_flushes',
  'sleep_disorders',
  'polyneuropathy',
  'osteoporosis',
  'lymphoedema',
  'joint_pain',
  'stiff_shoulder',
  'anxiety',
  'low_mood',
  'brain_fog',
] as const;
export type SideEffect = (typeof SIDE_EFFECTS)[number];

export const EATING_STYLES = ['vegetarian', 'vegan', 'pescatarian', 'pork_free', 'lactose_free'] as const;

/** The 14 allergens of Annex II of Regulation (EU) 1169/2011. `nut` means tree nuts. */
export const ALLERGENS = [
  'gluten',
  'milk',
  'egg',
  'nut',
  'peanut',
  'soy',
  'fish',
  'crustacean',
  'mollusc',
  'sesame',
  'celery',
  'mustard',
  'sulphite',
  'lupin',
] as const;
export type Allergen = (typeof ALLERGENS)[number];

export const ALLERGY_DIETS = ALLERGENS.map(allergen => `${allergen}_free` as const);

export const DIETS = [...EATING_STYLES, ...ALLERGY_DIETS] as const;
export type Diet = (typeof DIETS)[number];

export const PRECAUTIONS = [
  'no_arm_raising',
  'no_arm_loading',
  'lymph_nodes_removed',
  'fragile_bones',
  'bone_metastases',
  'unsteady_feet',
  'port_or_picc',
  'heart_or_low_counts',
  'recent_chemotherapy',
] as const;
export type Precaution = (typeof PRECAUTIONS)[number];

export const FITNESS_LEVELS = [1, 2, 3] as const;
export type FitnessLevel = (typeof FITNESS_LEVELS)[number];

import type glyphMap from '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json';
import type { Area, Diet, FitnessLevel, Precaution, SideEffect, TherapyPhase } from '@sorrel/domain';

export type IconName = keyof typeof glyphMap;

export const AREA_ICONS: Record<Area, IconName> = {
  nutrition: 'silverware-fork-knife',
  exercise: 'run',
  mind: 'meditation',
};

export const THERAPY_ICONS: Record<TherapyPhase, IconName> = {
  chemotherapy: 'iv-bag',
  radiotherapy: 'radiology-box-outline',
  antihormonal: 'pill',
  targeted: 'target',
  surgery_recovery: 'bandage',
  aftercare: 'sprout',
};

export const SIDE_EFFECT_ICONS: Record<SideEffect, IconName> = {
  fatigue: 'battery-low',
  nausea: 'emoticon-sick-outline',
  sore_mouth: 'tooth-outline',
  taste_change: 'silverware-spoon',
  appetite_loss: 'bowl-outline',
  constipation: 'stomach',
  diarrhoea: 'toilet',
  weight_gain: 'scale-bathroom',
  hot_flushes: 'sun-thermometer-outline',
  sleep_disorders: 'weather-night',
  polyneuropathy: 'hand-wave-outline',
  osteoporosis: 'bone',
  lymphoedema: 'water-outline',
  joint_pain: 'human-cane',
  stiff_shoulder: 'human-handsdown',
  anxiety: 'heart-pulse',
  low_mood: 'weather-cloudy',
  brain_fog: 'weather-fog',
};

export const PRECAUTION_ICONS: Record<Precaution, IconName> = {
  no_arm_raising: 'human-handsup',
  no_arm_loading: 'weight',
  lymph_nodes_removed: 'water-outline',
  fragile_bones: 'bone',
  bone_metastases: 'shield-alert-outline',
  unsteady_feet: 'shoe-print',
  port_or_picc: 'needle',
  heart_or_low_counts: 'heart-pulse',
  recent_chemotherapy: 'iv-bag',
};

export const DIET_ICONS: Record<Diet, IconName> = {
  vegetarian: 'carrot',
  vegan: 'leaf',
  pescatarian: 'fish',
  pork_free: 'pig-variant-outline',
  lactose_free: 'cup-off-outline',
  gluten_free: 'barley',
  milk_free: 'cow',
  egg_free: 'egg-outline',
  nut_free: 'tree-outline',
  peanut_free: 'peanut-outline',
  soy_free: 'soy-sauce',
  fish_free: 'fish-off',
  crustacean_free: 'waves',
  mollusc_free: 'snail',
  sesame_free: 'seed-outline',
  celery_free: 'leek',
  mustard_free: 'grain',
  sulphite_free: 'fruit-grapes-outline',
  lupin_free: 'flower-outline',
};

export const FITNESS_ICONS: Record<FitnessLevel, IconName> = { 1: 'seat-outline', 2: 'walk', 3: 'run-fast' };

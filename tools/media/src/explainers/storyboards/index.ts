import type { Storyboard } from '../diagramParts';
import { BREAST_CANCER_STORYBOARD } from './breastCancer';
import { CHEMOTHERAPY_STORYBOARD } from './chemotherapy';
import { HORMONE_THERAPY_STORYBOARD } from './hormoneTherapy';
import { LYMPH_NODES_STORYBOARD } from './lymphNodes';
import { LYMPHOEDEMA_STORYBOARD } from './lymphoedema';
import { RADIOTHERAPY_STORYBOARD } from './radiotherapy';

/** Keyed by library item id. */
export const STORYBOARDS: Partial<Record<string, Storyboard>> = {
  'a-chemotherapy-cycle': CHEMOTHERAPY_STORYBOARD,
  'how-hormone-therapy-works': HORMONE_THERAPY_STORYBOARD,
  'how-lymph-nodes-are-checked': LYMPH_NODES_STORYBOARD,
  'how-radiotherapy-is-given': RADIOTHERAPY_STORYBOARD,
  'what-breast-cancer-is': BREAST_CANCER_STORYBOARD,
  'why-lymphoedema-happens': LYMPHOEDEMA_STORYBOARD,
};

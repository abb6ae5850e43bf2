import type { Passage } from './extractFeatures';
import { predictProbability } from './predictProbability';
import { parseWeights } from './weightFormat';
import weights from './weights.json' with { type: 'json' };

/** Chosen on real wording. A needless refusal costs little, because the topics are shown as well. */
const MIN_DRUG_QUESTION_PROBABILITY = 0.2;

const DRUG_QUESTION_WEIGHTS = parseWeights(weights.drugQuestion);

/** True if any of `passages` resembles a question about a dose, a drug or a change of therapy. */
export function predictDrugQuestion(passages: Passage[]): boolean {
  return passages.some(
    ({ features }) => predictProbability(features, DRUG_QUESTION_WEIGHTS) >= MIN_DRUG_QUESTION_PROBABILITY,
  );
}

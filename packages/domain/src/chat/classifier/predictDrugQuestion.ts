import type { Passage } from './extractFeatures';
import { predictProbability } from './predictProbability';
import { parseWeights } from './weightFormat';
import weights from './weights.json' with { type: 'json' };

/** Chosen on real wording. A needless refusal costs little, because the topics are shown as well. */
const MIN_DRUG_QUESTION_PROBABILITY = 0.12;
/** Applies if no word refers to a drug or a complaint: "should I switch banks?" */
const STRICT_MIN_DRUG_QUESTION_PROBABILITY = 0.6;
/** An unknown word may be a drug name. `thi` is the stem of "this". */
const DRUG_FEATURE_PATTERN =
  /^(denied:)?(\$treatment|\$unknown_word|\$complaint|\$body_part|it|thi|take|stop)$/;

const DRUG_QUESTION_WEIGHTS = parseWeights(weights.drugQuestion);

function getThreshold(features: string[]): number {
  const mayConcernDrug = features.some(feature => DRUG_FEATURE_PATTERN.test(feature));
  return mayConcernDrug ? MIN_DRUG_QUESTION_PROBABILITY : STRICT_MIN_DRUG_QUESTION_PROBABILITY;
}

/** True if any of `passages` resembles a question about a dose, a drug or a change of therapy. */
export function predictDrugQuestion(passages: Passage[]): boolean {
  return passages.some(
    ({ features }) => predictProbability(features, DRUG_QUESTION_WEIGHTS) >= getThreshold(features),
  );
}

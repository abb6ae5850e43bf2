import sumBy from 'lodash/sumBy';

const MAX_UNSCALED_FEATURE_COUNT = 16;

/** Length normalisation, so that a long message does not score highly by its number of features alone. */
export function getFeatureScale(featureCount: number): number {
  return Math.min(1, Math.sqrt(MAX_UNSCALED_FEATURE_COUNT / featureCount));
}

export function toProbability(logOdds: number): number {
  return 1 / (1 + Math.exp(-logOdds));
}

/** Logistic regression over binary `features`. A feature that is not in `weights` has the weight 0. */
export function predictProbability(features: string[], weights: ReadonlyMap<string, number>): number {
  const logOdds = getFeatureScale(features.length) * sumBy(features, feature => weights.get(feature) ?? 0);
  return toProbability(logOdds);
}

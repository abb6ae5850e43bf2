import { getFeatureScale, predictProbability } from '@sorrel/domain';

export interface TrainingExample {
  features: string[];
  isPositive: boolean;
  /** The multiplier of this example's loss. */
  sampleWeight: number;
}

const EPOCH_COUNT = 100;
const LEARNING_RATE = 0.7;
const L2_PENALTY = 0.35;
/** Prevents a division by zero for a feature whose gradient is 0. */
const INITIAL_SQUARED_GRADIENT_SUM = 0.001;

function computeLossGradients(examples: TrainingExample[], weights: ReadonlyMap<string, number>): Map<string, number> {
  const gradients = new Map<string, number>();
  for (const { features, isPositive, sampleWeight } of examples) {
    const residual = predictProbability(features, weights) - Number(isPositive);
    const gradient = residual * sampleWeight * getFeatureScale(features.length);
    for (const feature of features) {
      gradients.set(feature, (gradients.get(feature) ?? 0) + gradient);
    }
  }
  return gradients;
}

/** Returns a weight for each feature. Full-batch AdaGrad from zero weights makes the result deterministic. */
export function fitLogisticRegression(examples: TrainingExample[]): Map<string, number> {
  const weights = new Map<string, number>();
  const squaredGradientSums = new Map<string, number>();
  for (let epoch = 0; epoch < EPOCH_COUNT; epoch++) {
    for (const [feature, lossGradient] of computeLossGradients(examples, weights)) {
      const weight = weights.get(feature) ?? 0;
      const gradient = lossGradient + L2_PENALTY * weight;
      const squaredGradientSum = (squaredGradientSums.get(feature) ?? INITIAL_SQUARED_GRADIENT_SUM) + gradient ** 2;
      squaredGradientSums.set(feature, squaredGradientSum);
      weights.set(feature, weight - (LEARNING_RATE * gradient) / Math.sqrt(squaredGradientSum));
    }
  }
  return weights;
}

import { getFeatureScale, toProbability } from '@sorrel/domain';

export interface TrainingExample {
  features: string[];
  isPositive: boolean;
  /** The multiplier of this example's loss. */
  sampleWeight: number;
}

interface Parameter {
  weight: number;
  lossGradient: number;
  squaredGradientSum: number;
}

/** Refers to its parameters directly, so that an epoch needs no lookup by feature name. */
interface ResolvedExample extends TrainingExample {
  parameters: Parameter[];
}

const EPOCH_COUNT = 100;
const LEARNING_RATE = 0.7;
const L2_PENALTY = 0.5;
/** Prevents a division by zero for a feature whose gradient is 0. */
const INITIAL_SQUARED_GRADIENT_SUM = 0.001;

function addLossGradients({ features, parameters, isPositive, sampleWeight }: ResolvedExample): void {
  const featureScale = getFeatureScale(features.length);
  const logOdds = featureScale * parameters.reduce((sum, parameter) => sum + parameter.weight, 0);
  const gradient = (toProbability(logOdds) - Number(isPositive)) * sampleWeight * featureScale;
  for (const parameter of parameters) {
    parameter.lossGradient += gradient;
  }
}

function applyGradient(parameter: Parameter): void {
  const gradient = parameter.lossGradient + L2_PENALTY * parameter.weight;
  parameter.squaredGradientSum += gradient ** 2;
  parameter.weight -= (LEARNING_RATE * gradient) / Math.sqrt(parameter.squaredGradientSum);
  parameter.lossGradient = 0;
}

/** Returns a weight for each of `features`. Full-batch AdaGrad from zero weights makes the result deterministic. */
export function fitLogisticRegression(examples: TrainingExample[], features: string[]): Map<string, number> {
  const parameterByFeature = new Map<string, Parameter>(
    features.map(feature => [feature, { weight: 0, lossGradient: 0, squaredGradientSum: INITIAL_SQUARED_GRADIENT_SUM }]),
  );
  const resolvedExamples = examples.map(example => ({
    ...example,
    parameters: example.features.flatMap(feature => parameterByFeature.get(feature) ?? []),
  }));
  for (let epoch = 0; epoch < EPOCH_COUNT; epoch++) {
    resolvedExamples.forEach(addLossGradients);
    parameterByFeature.forEach(applyGradient);
  }
  return new Map([...parameterByFeature].map(([feature, { weight }]) => [feature, weight]));
}

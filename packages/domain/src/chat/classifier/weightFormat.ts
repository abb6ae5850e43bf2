import groupBy from 'lodash/groupBy';
import mapValues from 'lodash/mapValues';

/** The features of each weight in one string, which takes less than half the bytecode of a key for each. */
export type SerialisedWeights = Record<string, string>;

/** No feature contains this character, because `splitWords` drops it. */
const FEATURE_SEPARATOR = '|';

/** Rounds each weight to one decimal. */
export function serialiseWeights(weights: ReadonlyMap<string, number>): SerialisedWeights {
  const featuresByWeight = groupBy([...weights.keys()].sort(), feature => weights.get(feature)?.toFixed(1));
  return mapValues(featuresByWeight, features => features.join(FEATURE_SEPARATOR));
}

export function parseWeights(serialisedWeights: SerialisedWeights): Map<string, number> {
  return new Map(
    Object.entries(serialisedWeights).flatMap(([weight, features]) =>
      features.split(FEATURE_SEPARATOR).map((feature): [string, number] => [feature, Number(weight)]),
    ),
  );
}

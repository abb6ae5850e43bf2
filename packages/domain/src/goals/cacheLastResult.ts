import isEqual from 'lodash/isEqual';

/** Reuses the last result while the arguments are equal. It is released together with the first argument. */
export function cacheLastResult<Parameters extends [object, ...unknown[]], Result>(
  computeResult: (...parameters: Parameters) => Result,
): (...parameters: Parameters) => Result {
  const cache = new WeakMap<object, { parameters: Parameters; result: Result }>();
  return (...parameters) => {
    const cached = cache.get(parameters[0]);
    if (cached && isEqual(cached.parameters, parameters)) {
      return cached.result;
    }
    const result = computeResult(...parameters);
    cache.set(parameters[0], { parameters, result });
    return result;
  };
}

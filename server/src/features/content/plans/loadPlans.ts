import { planSchema, type Plan } from '@sorrel/domain';

import { loadYamlEntries } from '../contentFiles';

export function loadPlans(): Plan[] {
  return loadYamlEntries('plans', planSchema);
}

import { helplineSchema, type Helpline } from '@sorrel/domain';

import { loadYamlEntries } from '../contentFiles';

export function loadHelplines(): Helpline[] {
  return loadYamlEntries('helplines', helplineSchema);
}

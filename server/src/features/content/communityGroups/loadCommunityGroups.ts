import { communityGroupSchema, type CommunityGroup } from '@sorrel/domain';

import { loadYamlEntries } from '../contentFiles';

export function loadCommunityGroups(): CommunityGroup[] {
  return loadYamlEntries('community', communityGroupSchema);
}

import { readingLinkSchema, type ReadingLink } from '@sorrel/domain';

import { loadYamlEntries } from '../contentFiles';

export function loadReadingLinks(): ReadingLink[] {
  return loadYamlEntries('reading-links', readingLinkSchema);
}

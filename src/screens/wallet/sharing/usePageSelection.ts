import { MAX_SHARE_PAGE_COUNT } from '@sorrel/domain';
import xor from 'lodash/xor';
import { useState } from 'react';

import type { WalletFinding } from '../../../storage/findingRepository';

export interface PageSelection {
  /** The findings that the link will show, in the wallet's order. */
  pages: WalletFinding[];
  isFull: boolean;
  togglePage: (findingId: string) => void;
}

/** The finding `requiredId` is always selected. A finding that is deleted leaves the selection. */
export function usePageSelection(
  findings: WalletFinding[],
  requiredId: string,
  initialIds: string[],
): PageSelection {
  const [selectedIds, setSelectedIds] = useState(initialIds);
  const pages = findings.filter(({ id }) => id === requiredId || selectedIds.includes(id));
  return {
    pages,
    isFull: pages.length >= MAX_SHARE_PAGE_COUNT,
    togglePage: findingId => setSelectedIds(ids => xor(ids, [findingId])),
  };
}

import type { ReactElement } from 'react';

import { ContentPending } from '../../components/ContentPending';
import { Screen } from '../../components/Screen';
import { SignOutButton } from '../../components/SignOutButton';
import { useSyncStatus } from '../../hooks/useSync';
import { BrandBand } from '../auth/BrandBand';

/** Shown between sign-in and the first sync on this device. */
export function AccountPendingScreen(): ReactElement {
  const { hasFailed } = useSyncStatus();
  return (
    <Screen hasBrandBand>
      <BrandBand />
      <ContentPending />
      {hasFailed && <SignOutButton />}
    </Screen>
  );
}

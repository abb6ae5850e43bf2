import type { ReactElement } from 'react';

import type { AppScreenProps } from '../../../navigation/routes';
import { FindingLoader } from '../FindingLoader';
import { CreatedLink } from './CreatedLink';
import { ShareForm } from './ShareForm';
import { useCreateShare } from './useShares';

export function ShareFindingScreen({ route }: AppScreenProps<'ShareFinding'>): ReactElement {
  const { id, recipientLabel = '', selectedIds = [] } = route.params;
  const creation = useCreateShare();
  if (creation.isSuccess) {
    return <CreatedLink url={creation.data.url} request={creation.variables} />;
  }
  return (
    <FindingLoader id={id}>
      {(finding, findings) => (
        <ShareForm
          finding={finding}
          findings={findings}
          initialSelectedIds={selectedIds}
          initialRecipientLabel={recipientLabel}
          isCreating={creation.isPending}
          error={creation.error}
          onSubmit={creation.mutate}
        />
      )}
    </FindingLoader>
  );
}

import type { ReactElement } from 'react';

import { ContentPending } from '../../components/ContentPending';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';

export function PendingScreen({ title }: { title: string }): ReactElement {
  return (
    <Screen header={<ScreenHeader title={title} />}>
      <ContentPending />
    </Screen>
  );
}

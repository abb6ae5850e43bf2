import type { MindSession } from '@sorrel/domain';
import type { ReactElement } from 'react';

import { HeroPicture } from '../../../components/HeroPicture';
import { PageIntroduction } from '../../../components/PageIntroduction';
import { AREA_ICONS } from '../../../constants/icons';

export function UnitHeading({ session }: { session: MindSession }): ReactElement {
  return (
    <>
      <HeroPicture imageUrl={session.coverUrl} placeholderIcon={AREA_ICONS.mind} minutes={session.minutes} />
      <PageIntroduction title={session.title} message={session.introduction} />
    </>
  );
}

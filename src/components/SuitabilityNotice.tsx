import { findConflicts, type Conflict, type TaggedItem } from '@sorrel/domain';
import type { TFunction } from 'i18next';
import uniqBy from 'lodash/uniqBy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useProfile } from '../hooks/useAccount';
import { Notice } from './Notice';

function describeConflict(conflict: Conflict, t: TFunction): string {
  switch (conflict.kind) {
    case 'trait':
      return t('suitability.conflicts.trait', {
        trait: t(`suitability.traits.${conflict.trait}`),
        fact: t(`suitability.facts.${conflict.fact}`),
      });
    case 'diet':
      return t(`suitability.diets.${conflict.diet}`);
    default:
      return t(`suitability.conflicts.${conflict.kind}`);
  }
}

/** Says why `item` does not suit the profile. Renders nothing when it does. */
export function SuitabilityNotice({ item }: { item: TaggedItem }): ReactElement | null {
  const { t } = useTranslation();
  const conflicts = findConflicts(item, useProfile());
  if (conflicts.length === 0) {
    return null;
  }
  // Several profile facts can exclude one trait; naming the first is enough.
  const distinctConflicts = uniqBy(conflicts, conflict =>
    conflict.kind === 'trait' ? conflict.trait : conflict,
  );
  const message = distinctConflicts.map(conflict => describeConflict(conflict, t)).join('\n');
  return <Notice tone="caution" icon="alert-outline" title={t('suitability.unsuitable')} message={message} />;
}

import { findConflicts, type Conflict, type TaggedItem } from '@sorrel/domain';
import type { TFunction } from 'i18next';
import uniq from 'lodash/uniq';
import uniqBy from 'lodash/uniqBy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useProfile } from '../hooks/useAccount';
import { Notice } from './Notice';

/** A trait conflict is described together with those in `conflicts` that have the same fact. */
function describeConflict(conflict: Conflict, conflicts: Conflict[], t: TFunction): string {
  switch (conflict.kind) {
    case 'trait': {
      const traitSentences = conflicts.flatMap(other =>
        other.kind === 'trait' && other.fact === conflict.fact
          ? [t('suitability.conflicts.trait', { trait: t(`suitability.traits.${other.trait}`) })]
          : [],
      );
      const factSentence = t('suitability.conflicts.fact', { fact: t(`suitability.facts.${conflict.fact}`) });
      return [...traitSentences, factSentence].join(' ');
    }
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
  const message = uniq(
    distinctConflicts.map(conflict => describeConflict(conflict, distinctConflicts, t)),
  ).join('\n');
  return <Notice tone="caution" icon="alert-outline" title={t('suitability.unsuitable')} message={message} />;
}

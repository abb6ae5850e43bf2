import {
  findConflicts,
  type Conflict,
  type DayProfile,
  type ProfileFact,
  type TaggedItem,
} from '@sorrel/domain';
import type { TFunction } from 'i18next';
import uniq from 'lodash/uniq';
import uniqBy from 'lodash/uniqBy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDayProfile } from '../hooks/useDayProfile';
import { Notice } from './Notice';

/** A fact that the saved profile lacks is described by its cause, which is what the user entered. */
function describeFact(fact: ProfileFact, profile: DayProfile, t: TFunction): string {
  const cause = profile.causesByAddedFact[fact];
  switch (cause) {
    case undefined:
      return t('suitability.conflicts.fact', { fact: t(`suitability.facts.${fact}`) });
    case 'surgery':
    case 'chemotherapy':
      return t(`suitability.causes.${cause}`, { fact: t(`suitability.facts.${fact}`) });
    case 'lymphoedema_flare':
      return t('suitability.causes.lymphoedemaFlare');
    default:
      return t('suitability.causes.checkIn', { fact: t(`suitability.facts.${cause}`) });
  }
}

/** A trait conflict is described together with those in `conflicts` that have the same fact. */
function describeConflict(
  conflict: Conflict,
  conflicts: Conflict[],
  profile: DayProfile,
  t: TFunction,
): string {
  switch (conflict.kind) {
    case 'trait': {
      const traitSentences = conflicts.flatMap(other =>
        other.kind === 'trait' && other.fact === conflict.fact
          ? [t('suitability.conflicts.trait', { trait: t(`suitability.traits.${other.trait}`) })]
          : [],
      );
      return [...traitSentences, describeFact(conflict.fact, profile, t)].join(' ');
    }
    case 'diet':
      return t(`suitability.diets.${conflict.diet}`);
    default:
      return t(`suitability.conflicts.${conflict.kind}`);
  }
}

/** Says why `item` does not suit the user today. Renders nothing when it does. */
export function SuitabilityNotice({ item }: { item: TaggedItem }): ReactElement | null {
  const { t } = useTranslation();
  const profile = useDayProfile();
  const conflicts = findConflicts(item, profile);
  if (conflicts.length === 0) {
    return null;
  }
  // Several profile facts can exclude one trait; naming the first is enough.
  const distinctConflicts = uniqBy(conflicts, conflict =>
    conflict.kind === 'trait' ? conflict.trait : conflict,
  );
  const message = uniq(
    distinctConflicts.map(conflict => describeConflict(conflict, distinctConflicts, profile, t)),
  ).join('\n');
  return <Notice tone="caution" icon="alert-outline" title={t('suitability.unsuitable')} message={message} />;
}

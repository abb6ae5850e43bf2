import sortBy from 'lodash/sortBy';

import type { LibraryItem, LibraryTopic } from '../library/libraryItem';
import { listTherapies } from '../profile/impliedPrecautions';
import type { HealthProfile } from '../profile/profile';

function isForOwnTherapy(page: LibraryItem, profile: HealthProfile): boolean {
  return listTherapies(profile).some(therapy => page.therapyTags.includes(therapy));
}

function isForOwnSideEffect(page: LibraryItem, profile: HealthProfile): boolean {
  return profile.sideEffects.some(sideEffect => page.sideEffects.includes(sideEffect));
}

export function listPlateChapters(items: readonly LibraryItem[]): LibraryItem[] {
  return sortBy(
    items.filter(({ topic }) => topic === 'plate'),
    'sortIndex',
  );
}

/** The pages of `topic`: those for a therapy in `profile` first, except that side-effect pages lead with own side effects. */
export function listTopicPages(
  items: readonly LibraryItem[],
  topic: LibraryTopic,
  profile: HealthProfile,
): LibraryItem[] {
  return sortBy(
    items.filter(item => item.topic === topic),
    [
      page => !(topic === 'eating_with_side_effects' && isForOwnSideEffect(page, profile)),
      page => !isForOwnTherapy(page, profile),
      'sortIndex',
    ],
  );
}

/** The pages on eating with the therapies and side effects in `profile`, starting with the main therapy. */
export function listPersonalPages(items: readonly LibraryItem[], profile: HealthProfile): LibraryItem[] {
  const therapyPages = listTopicPages(items, 'eating_in_therapy', profile).filter(page =>
    isForOwnTherapy(page, profile),
  );
  const sideEffectPages = listTopicPages(items, 'eating_with_side_effects', profile).filter(page =>
    isForOwnSideEffect(page, profile),
  );
  return [
    ...sortBy(therapyPages, page => !page.therapyTags.includes(profile.therapyPhase)),
    ...sideEffectPages,
  ];
}

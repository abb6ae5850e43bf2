import {
  addSideEffect,
  exerciseFeedbackCollection,
  getHurtExerciseIds,
  isSuitable,
  type ChatTopic,
  type SideEffect,
  type TaggedItem,
} from '@sorrel/domain';
import intersection from 'lodash/intersection';
import minBy from 'lodash/minBy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { ListCard, ListRow } from '../../components/ListRow';
import { AREA_ICONS } from '../../constants/icons';
import { useDayProfile } from '../../hooks/useDayProfile';
import { useContent } from '../../hooks/useContent';
import { useRecords } from '../../hooks/useRecords';
import { useAppNavigation } from '../../navigation/routes';

/** The shortest recipe, exercise and mind session for `topic`. */
export function RelatedContent({ topic }: { topic: ChatTopic }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const dayProfile = useDayProfile();
  const hurtIds = getHurtExerciseIds(useRecords(exerciseFeedbackCollection) ?? []);
  const recipes = useContent('recipes');
  const exercises = useContent('exercises')?.filter(exercise => !hurtIds.has(exercise.id));
  const sessions = useContent('mind-sessions')?.filter(session => session.type !== 'course_unit');
  // The user has this side effect now, whether or not it is in the profile.
  const profile = {
    ...dayProfile,
    ...(topic.profileSideEffect && addSideEffect(dayProfile, topic.profileSideEffect)),
  };

  function findShortest<Item extends TaggedItem & { minutes: number }>(
    items: Item[] | undefined,
    getSideEffects: (item: Item) => SideEffect[],
  ): Item | undefined {
    const related = items?.filter(
      item => intersection(getSideEffects(item), topic.linkedSideEffects).length > 0,
    );
    return minBy(
      related?.filter(item => isSuitable(item, profile)),
      item => item.minutes,
    );
  }

  const candidates = [
    { area: 'nutrition', route: 'Recipe', item: findShortest(recipes, recipe => recipe.helpsWith) },
    {
      area: 'exercise',
      route: 'ExerciseDetail',
      item: findShortest(exercises, exercise => exercise.symptoms),
    },
    { area: 'mind', route: 'MindSession', item: findShortest(sessions, session => session.helpsWith) },
  ] as const;
  const links = candidates.flatMap(({ item, ...link }) => (item ? [{ ...link, item }] : []));
  if (links.length === 0) {
    return null;
  }
  return (
    <>
      <AppText variant="bodyStrong">{t('chat.related')}</AppText>
      <ListCard>
        {links.map(({ area, route, item }) => (
          <ListRow
            key={area}
            icon={AREA_ICONS[area]}
            title={item.title}
            description={`${t(`vocabulary.areas.${area}`)} · ${t('common.minutes', { count: item.minutes })}`}
            onPress={() => navigation.navigate(route, { id: item.id })}
          />
        ))}
      </ListCard>
    </>
  );
}

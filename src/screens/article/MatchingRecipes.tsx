import { isSuitable, orderRecipes, type Recipe } from '@sorrel/domain';
import chunk from 'lodash/chunk';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { ContentPending } from '../../components/ContentPending';
import { SectionHeading } from '../../components/SectionHeading';
import { Stack } from '../../components/Stack';
import { useDayProfile } from '../../hooks/useDayProfile';
import { useToday } from '../../hooks/useClock';
import { useContent } from '../../hooks/useContent';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { RecipeCard } from '../nutrition/RecipeCard';

const RECIPE_COUNT = 4;

/** The first recipes that satisfy `predicate` and suit the user. */
export function MatchingRecipes({ predicate }: { predicate: (recipe: Recipe) => boolean }): ReactElement {
  const { t } = useTranslation();
  const profile = useDayProfile();
  const today = useToday();
  const recipes = useContent('recipes');
  const columnCount = useIsLargeText() ? 1 : 2;
  const matches = useMemo(() => {
    const candidates = recipes?.filter(recipe => predicate(recipe) && isSuitable(recipe, profile));
    return candidates && orderRecipes(candidates, profile, today).slice(0, RECIPE_COUNT);
  }, [recipes, predicate, profile, today]);

  return (
    <Stack>
      <SectionHeading title={t('article.recipes')} />
      {!matches && <ContentPending />}
      {matches?.length === 0 && <AppText color="textSecondary">{t('article.noRecipes')}</AppText>}
      {chunk(matches, columnCount).map((rowRecipes, rowIndex) => (
        <Stack key={rowIndex} row align="stretch">
          {rowRecipes.map(recipe => (
            <Stack key={recipe.id} fill>
              <RecipeCard recipe={recipe} profile={profile} />
            </Stack>
          ))}
        </Stack>
      ))}
    </Stack>
  );
}

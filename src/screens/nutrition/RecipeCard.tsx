import { isSuitable, listHelpedSideEffects, type HealthProfile, type Recipe } from '@sorrel/domain';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PictureCard } from '../../components/PictureCard';
import { AREA_ICONS } from '../../constants/icons';
import { useAppNavigation } from '../../navigation/routes';

interface RecipeCardProps {
  recipe: Recipe;
  profile: HealthProfile;
}

/** Memoized, so that a keystroke in the search field does not render the visible cards again. */
export const RecipeCard = memo(function RecipeCard({ recipe, profile }: RecipeCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  // The last is the most specific, because `fatigue` sorts first.
  const sideEffect = listHelpedSideEffects(recipe, profile).at(-1);
  const { kcal, protein } = recipe.nutrients;
  return (
    <PictureCard
      title={recipe.title}
      caption={
        sideEffect
          ? t(`nutrition.cardBenefits.${sideEffect}`)
          : t('nutrition.cardNutrients', { kcal, protein: Math.round(protein) })
      }
      minutes={recipe.minutes}
      imageUrl={recipe.imageUrl}
      placeholderIcon={AREA_ICONS.nutrition}
      isUnsuitable={!isSuitable(recipe, profile)}
      onPress={() => navigation.navigate('Recipe', { id: recipe.id })}
    />
  );
});

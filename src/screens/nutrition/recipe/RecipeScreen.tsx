import type { Recipe } from '@sorrel/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { CompletionButton } from '../../../components/CompletionButton';
import { ContentItemLoader } from '../../../components/ContentItemLoader';
import { FavouriteButton } from '../../../components/FavouriteButton';
import { HeroPicture } from '../../../components/HeroPicture';
import { NumberedList } from '../../../components/NumberedList';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { SectionCard } from '../../../components/SectionCard';
import { Stack } from '../../../components/Stack';
import { SuitabilityNotice } from '../../../components/SuitabilityNotice';
import { AREA_ICONS } from '../../../constants/icons';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { useAppNavigation, type AppScreenProps } from '../../../navigation/routes';
import { HabitNotice } from '../../today/HabitNotice';
import { AddToListButton } from '../../shopping/AddToListButton';
import { useListedServings } from '../../shopping/useShoppingList';
import { AllergensCard } from './AllergensCard';
import { BenefitsCard } from './BenefitsCard';
import { IngredientsCard } from './IngredientsCard';
import { LeftoversCard } from './LeftoversCard';
import { NutrientsCard } from './NutrientsCard';
import { RecipeBadges } from './RecipeBadges';
import { ScaledTimesNotice } from './ScaledTimesNotice';

const FOOD_SAFETY_ARTICLE_ID = 'food-safety-at-home';

function RecipeContent({ recipe }: { recipe: Recipe }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  // With large text, the title and the second action scroll with the content, to keep header and footer short.
  const isLargeText = useIsLargeText();
  const listedServings = useListedServings(recipe.id);
  const [selectedServings, setSelectedServings] = useState<number>();
  const servings = selectedServings ?? listedServings ?? recipe.servings;
  const addToListButton = <AddToListButton recipe={recipe} servings={servings} />;

  return (
    <Screen
      header={
        <ScreenHeader
          title={isLargeText ? t('nutrition.recipe.title') : recipe.title}
          action={<FavouriteButton contentId={recipe.id} />}
        />
      }
      footer={
        <Stack row align="stretch">
          {!isLargeText && addToListButton}
          <Button
            fill
            icon="chef-hat"
            label={t('nutrition.recipe.startCooking')}
            onPress={() => navigation.navigate('Cooking', { id: recipe.id, servings })}
          />
        </Stack>
      }
    >
      {isLargeText && (
        <AppText role="heading" variant="subheading">
          {recipe.title}
        </AppText>
      )}
      <SuitabilityNotice item={recipe} />
      <HabitNotice recipeId={recipe.id} />
      <HeroPicture
        imageUrl={recipe.imageUrl}
        placeholderIcon={AREA_ICONS.nutrition}
        minutes={recipe.minutes}
      />
      <RecipeBadges recipe={recipe} />
      <AppText color="textSecondary">{recipe.introduction}</AppText>
      <IngredientsCard recipe={recipe} servings={servings} onChangeServings={setSelectedServings} />
      {isLargeText && <Stack row>{addToListButton}</Stack>}
      <AllergensCard allergens={recipe.allergens} />
      <SectionCard title={t('nutrition.recipe.steps')}>
        <ScaledTimesNotice recipe={recipe} servings={servings} />
        <NumberedList items={recipe.steps} />
        <CompletionButton
          variant="secondary"
          area="nutrition"
          item={recipe}
          label={t('nutrition.recipe.complete')}
        />
      </SectionCard>
      <LeftoversCard recipe={recipe}>
        <Button
          variant="secondary"
          icon="fridge-outline"
          label={t('nutrition.leftovers.readMore')}
          onPress={() => navigation.navigate('Article', { id: FOOD_SAFETY_ARTICLE_ID })}
        />
      </LeftoversCard>
      <BenefitsCard recipe={recipe} />
      <NutrientsCard nutrients={recipe.nutrients} />
      {recipe.imageUrl !== null && (
        <AppText variant="caption" color="textSecondary" align="center">
          {t('nutrition.recipe.illustration')}
        </AppText>
      )}
    </Screen>
  );
}

export function RecipeScreen({ route }: AppScreenProps<'Recipe'>): ReactElement {
  const { t } = useTranslation();
  return (
    <ContentItemLoader type="recipes" id={route.params.id} fallbackTitle={t('nutrition.recipe.title')}>
      {recipe => <RecipeContent key={recipe.id} recipe={recipe} />}
    </ContentItemLoader>
  );
}

import { isSuitable, type ShoppingRecipe } from '@sorrel/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { ConfirmationDialog } from '../../components/ConfirmationDialog';
import { ContentImage } from '../../components/ContentImage';
import { IconButton } from '../../components/IconButton';
import { SectionCard } from '../../components/SectionCard';
import { Stack } from '../../components/Stack';
import { Touchable } from '../../components/Touchable';
import { AREA_ICONS } from '../../constants/icons';
import { radius, space } from '../../constants/theme';
import { useDayProfile } from '../../hooks/useDayProfile';
import { useContent } from '../../hooks/useContent';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useLocalWrite } from '../../hooks/useLocalWrite';
import { useAppNavigation } from '../../navigation/routes';
import { removeRecipeFromList } from './shoppingActions';

function ListedRecipeRow({ entry: { recipeId, title, servings } }: { entry: ShoppingRecipe }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const profile = useDayProfile();
  const isLargeText = useIsLargeText();
  const saveRemoval = useLocalWrite(removeRecipeFromList);
  const [isConfirming, setIsConfirming] = useState(false);
  const recipe = useContent('recipes')?.find(({ id }) => id === recipeId);
  const isUnsuitable = recipe !== undefined && !isSuitable(recipe, profile);
  const servingsLabel = t('nutrition.servings', { count: servings });
  const caption = isUnsuitable ? `${servingsLabel} · ${t('suitability.unsuitable')}` : servingsLabel;

  function confirmRemoval(): void {
    setIsConfirming(false);
    saveRemoval(recipeId);
  }

  return (
    <Stack row gap="none">
      <Touchable
        label={`${title}. ${caption}`}
        onPress={() => navigation.push('Recipe', { id: recipeId })}
        style={styles.link}
      >
        {!isLargeText && (
          <ContentImage
            imageUrl={recipe?.imageUrl ?? null}
            placeholderIcon={AREA_ICONS.nutrition}
            style={styles.picture}
          />
        )}
        <Stack fill gap="none">
          <AppText variant="bodyStrong">{title}</AppText>
          <AppText variant="caption" color={isUnsuitable ? 'caution' : 'textSecondary'}>
            {caption}
          </AppText>
        </Stack>
      </Touchable>
      <IconButton
        variant="plain"
        icon="close"
        label={t('shopping.remove', { name: title })}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmationDialog
        isVisible={isConfirming}
        icon="cart-remove"
        title={t('shopping.removeRecipe.title')}
        message={t('shopping.removeRecipe.message', { title })}
        confirmLabel={t('shopping.removeRecipe.confirm')}
        onConfirm={confirmRemoval}
        onCancel={() => setIsConfirming(false)}
      />
    </Stack>
  );
}

export function ListedRecipesCard({ entries }: { entries: readonly ShoppingRecipe[] }): ReactElement {
  const { t } = useTranslation();
  return (
    <SectionCard title={t('shopping.recipes')}>
      {entries.map(entry => (
        <ListedRecipeRow key={entry.recipeId} entry={entry} />
      ))}
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  link: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.sm },
  picture: { width: 60, height: 60, borderRadius: radius.button },
});

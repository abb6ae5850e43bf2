import type { Recipe } from '@sorrel/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { useShowToast } from '../../context/appContexts';
import { useLocalWrite } from '../../hooks/useLocalWrite';
import { useAppNavigation } from '../../navigation/routes';
import { addRecipeToList } from './shoppingActions';
import { useListedServings } from './useShoppingList';

/** Lists `recipe` for `servings`. Opens the list once it holds exactly that. */
export function AddToListButton({ recipe, servings }: { recipe: Recipe; servings: number }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const showToast = useShowToast();
  const listedServings = useListedServings(recipe.id);
  const saveRecipe = useLocalWrite(addRecipeToList);

  if (listedServings === servings) {
    return (
      <Button
        fill
        variant="secondary"
        icon="cart-check"
        label={t('shopping.open')}
        onPress={() => navigation.navigate('ShoppingList', undefined, { pop: true })}
      />
    );
  }
  const confirmation = t('shopping.added', { servings: t('nutrition.servings', { count: servings }) });
  return (
    <Button
      fill
      variant="secondary"
      icon="cart-plus"
      label={t(listedServings === undefined ? 'shopping.add' : 'shopping.update')}
      onPress={() => saveRecipe({ recipe, servings }, { onSuccess: () => showToast(confirmation) })}
    />
  );
}

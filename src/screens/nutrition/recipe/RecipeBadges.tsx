import { isSuitable, type Diet, type Recipe } from '@sorrel/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '../../../components/Badge';
import { Stack } from '../../../components/Stack';
import { useDayProfile } from '../../../hooks/useDayProfile';

export function RecipeBadges({ recipe }: { recipe: Recipe }): ReactElement {
  const { t } = useTranslation();
  const profile = useDayProfile();
  const notableDiets: Diet[] = [recipe.diets.includes('vegan') ? 'vegan' : 'vegetarian', 'gluten_free'];
  return (
    <Stack row wrap gap="xs">
      {isSuitable(recipe, profile) && <Badge icon="check" label={t('nutrition.recipe.suitsYou')} />}
      {recipe.activeMinutes < recipe.minutes && (
        <Badge label={t('nutrition.recipe.activeMinutes', { count: recipe.activeMinutes })} />
      )}
      {notableDiets
        .filter(diet => recipe.diets.includes(diet))
        .map(diet => (
          <Badge key={diet} label={t(`vocabulary.diets.${diet}.title`)} />
        ))}
    </Stack>
  );
}

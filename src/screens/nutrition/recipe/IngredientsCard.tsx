import { scaleIngredients, type Recipe } from '@sorrel/domain';
import xor from 'lodash/xor';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SectionCard } from '../../../components/SectionCard';
import { Stack } from '../../../components/Stack';
import { ChecklistRow } from '../ChecklistRow';
import { ServingsStepper } from './ServingsStepper';

interface IngredientsCardProps {
  recipe: Recipe;
  servings: number;
  onChangeServings: (servings: number) => void;
}

export function IngredientsCard({ recipe, servings, onChangeServings }: IngredientsCardProps): ReactElement {
  const { t } = useTranslation();
  const [checkedIndexes, setCheckedIndexes] = useState<number[]>([]);
  return (
    <SectionCard
      title={t('nutrition.recipe.ingredients')}
      accessory={<ServingsStepper servings={servings} onChange={onChangeServings} />}
    >
      <Stack gap="none">
        {scaleIngredients(recipe, servings).map((ingredient, index) => (
          <ChecklistRow
            key={index}
            {...ingredient}
            isChecked={checkedIndexes.includes(index)}
            onToggle={() => setCheckedIndexes(previous => xor(previous, [index]))}
          />
        ))}
      </Stack>
    </SectionCard>
  );
}

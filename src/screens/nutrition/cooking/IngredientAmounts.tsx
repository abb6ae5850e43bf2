import type { ScaledIngredient } from '@sorrel/domain';
import type { ReactElement } from 'react';

import { Stack } from '../../../components/Stack';
import { QuantityText } from '../ChecklistRow';

export function IngredientAmounts({
  ingredients,
}: {
  ingredients: readonly ScaledIngredient[];
}): ReactElement {
  return (
    <Stack role="list">
      {ingredients.map((ingredient, index) => (
        <Stack key={index} row accessible role="listitem">
          <QuantityText {...ingredient} />
        </Stack>
      ))}
    </Stack>
  );
}

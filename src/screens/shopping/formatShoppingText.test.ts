import '../../locales/i18n';

import { buildShoppingList, upsertShoppingRecipe } from '@sorrel/domain';
import { t } from 'i18next';
import { describe, expect, it } from 'vitest';

import { createHealthProfile } from '../../../test/support/healthProfiles';
import { buildRecipe, buildShoppingItem } from '../../../test/support/recipeFixtures';
import { formatShoppingText } from './formatShoppingText';

const entry = upsertShoppingRecipe(undefined, buildRecipe(), 3, new Date('2027-01-11T09:00:00Z'));
const list = buildShoppingList(
  [entry],
  [buildShoppingItem({ text: 'Salt & vinegar' }), buildShoppingItem({ isChecked: true })],
);

describe('formatShoppingText', () => {
  it('lists what is unchecked, by aisle', () => {
    expect(formatShoppingText(list, createHealthProfile(), t)).toBe(
      'Shopping list\n\nGrains, pasta and pulses\n- 300 g oats\n\nOther things\n- Salt & vinegar',
    );
  });

  it('names the allergies of the profile', () => {
    const profile = createHealthProfile({ diets: ['vegan', 'gluten_free', 'nut_free', 'soy_free'] });
    expect(formatShoppingText(list, profile, t)).toContain(
      'Please check every label for gluten, tree nuts and soy.',
    );
  });
});

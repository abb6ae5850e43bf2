import { groupLinesByAisle, type HealthProfile, type ShoppingList } from '@sorrel/domain';
import type { TFunction } from 'i18next';
import compact from 'lodash/compact';

import { formatProfileAllergens } from '../nutrition/allergenText';

function formatSection(title: string, entries: string[]): string | undefined {
  return entries.length > 0 ? [title, ...entries.map(entry => `- ${entry}`)].join('\n') : undefined;
}

/** What is left to buy, as plain text. Of `profile` it reveals only the allergies, which the shopper must know. */
export function formatShoppingText(
  { lines, items }: ShoppingList,
  profile: HealthProfile,
  t: TFunction,
): string {
  const allergens = formatProfileAllergens(profile, t);
  const aisleSections = groupLinesByAisle(lines.filter(({ isChecked }) => !isChecked)).map(group =>
    formatSection(
      t(`shopping.aisles.${group.aisle}`),
      group.lines.map(({ amount, name }) => `${amount} ${name}`),
    ),
  );
  const itemTexts = items.filter(({ isChecked }) => !isChecked).map(({ text }) => text);
  return compact([
    t('shopping.title'),
    allergens && t('shopping.sharedAllergens', { allergens }),
    ...aisleSections,
    formatSection(t('shopping.ownItems.sharedTitle'), itemTexts),
  ]).join('\n\n');
}

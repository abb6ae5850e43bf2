import { describe, expect, it } from 'vitest';

import { createHealthProfile } from '../../../../test/support/healthProfiles';
import { buildRecipe } from '../../../../test/support/recipeFixtures';
import { listRecipeBenefits } from './recipeBenefits';

describe('listRecipeBenefits', () => {
  it.each([
    [{ sideEffects: ['nausea'] }, { kind: 'helps', sideEffect: 'nausea' }],
    [{ sideEffects: ['diarrhoea'] }, { kind: 'avoids', sideEffect: 'diarrhoea' }],
    [{ diets: ['vegan'] }, { kind: 'diets', diets: ['vegan'] }],
    [{ precautions: ['recent_chemotherapy'] }, { kind: 'foodSafety' }],
  ])('explains the fit for %j', (profileFields, expected) => {
    const benefits = listRecipeBenefits(
      buildRecipe({ helpsWith: ['nausea'] }),
      createHealthProfile(profileFields),
    );
    expect(benefits).toEqual([expected, { kind: 'therapy' }]);
  });

  it('lists nothing for an unsuitable recipe', () => {
    expect(listRecipeBenefits(buildRecipe({ traits: ['alcohol'] }), createHealthProfile())).toEqual([]);
  });
});

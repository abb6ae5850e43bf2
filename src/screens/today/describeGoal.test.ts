import { AREAS, MAX_GOAL_LINE_LENGTH, SIDE_EFFECTS } from '@sorrel/domain';
import { t } from 'i18next';
import uniq from 'lodash/uniq';
import { describe, expect, it } from 'vitest';

import { loadShippedCatalogue } from '../../../dev/server/shippedCatalogue';
import { buildGoal } from '../../../test/support/goalFixtures';
import { createSimulatedUser } from '../../../test/support/simulatedUser';
import { goals as goalTexts } from '../../locales/en';
import '../../locales/i18n';
import { describeGoal } from './describeGoal';

const CHECK_INS = [
  {},
  { energy: 1 },
  { hasWarningSign: true },
  {},
  { symptoms: { nausea: 2 } },
  ...Array(7).fill({ energy: 4 }),
];

/** The three cards of each day, for each side effect and for none. */
const days = [[], ...SIDE_EFFECTS.map(sideEffect => [sideEffect])].flatMap(sideEffects => {
  const user = createSimulatedUser({ sideEffects });
  return CHECK_INS.map(answers => {
    user.advanceDays();
    user.submitCheckIn(answers);
    return user.listTodaysGoals().map(goal => describeGoal(goal, t));
  });
});

describe('describeGoal', () => {
  it('gives the three cards of a day three different reasons', () => {
    expect(days.filter(cards => uniq(cards.map(card => card.reason)).length < AREAS.length)).toEqual([]);
  });

  it('gives every goal a complete reason that fits the card', () => {
    const reasons = days.flat().map(card => card.reason);
    expect(
      reasons.filter(reason => !/^[A-Z][^{}]+$/.test(reason) || reason.length > MAX_GOAL_LINE_LENGTH),
    ).toEqual([]);
  });

  it.each(AREAS)('has a %s reason for every side effect that the content is aimed at', area => {
    const { recipes, exercises, mindSessions } = loadShippedCatalogue();
    const items = { nutrition: recipes, exercise: exercises, mind: mindSessions }[area];
    const sideEffects = uniq(items.flatMap(item => item.helpsWith ?? item.symptoms));
    expect(Object.keys(goalTexts.reasons[area])).toEqual(expect.arrayContaining(sideEffects));
  });

  it('words the same item differently on the next day', () => {
    const titles = ['2027-01-11', '2027-01-12'].map(date => describeGoal(buildGoal({ date }), t).title);
    expect(titles).toEqual(['Settle in for ‘Slow breathing’', 'Unwind with ‘Slow breathing’']);
  });

  it('adds nothing to a long title', () => {
    const text = 'Cold poached chicken with green sauce and potatoes';
    expect(
      describeGoal(buildGoal({ area: 'nutrition', kind: 'recipe', category: 'main', text }), t).title,
    ).toBe(text);
  });
});

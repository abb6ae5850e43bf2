import {
  activityCollection,
  addLocalDays,
  AISLES,
  appointmentCollection,
  ARM_PRECAUTIONS,
  armClearanceCollection,
  checkInCollection,
  exerciseFeedbackCollection,
  favouriteCollection,
  goalCollection,
  planEnrolmentCollection,
  preferenceCollection,
  progressCollection,
  questionCollection,
  shoppingItemCollection,
  shoppingRecipeCollection,
  SIDE_EFFECTS,
} from '@sorrel/domain';
import sortBy from 'lodash/sortBy';
import unionBy from 'lodash/unionBy';

import { buildAppointment, buildQuestion } from '../support/appointmentFixtures';
import { buildCheckIn } from '../support/checkInFixtures';
import { buildGoal } from '../support/goalFixtures';
import { buildShoppingItem } from '../support/recipeFixtures';

const PREFERENCE_NAMES = ['showStreak', 'spokenCues', 'houseRulesAccepted'];
const INGREDIENT_IDS = ['oats', 'pear', 'rice'];

const getRecordId = (index: number) => `00000000-0000-4000-8000-${String(index).padStart(12, '0')}`;
const getDate = (index: number) => addLocalDays('2024-01-01', index);
const selectCyclically = (values, index: number) => values[index % values.length];

/**
 * `buildRecord` builds version `sequence` of record `index`. The later version is expected to win, unless
 * `getExpected` states another result. It does not call the collection's `merge`, which is under test.
 */
export const RECORD_KINDS = [
  {
    collection: activityCollection,
    // The first to arrive wins, so versions that differed would have no single expected result.
    buildRecord: index => ({ date: getDate(index), area: 'mind', contentId: 'item', minutes: index % 60 }),
  },
  {
    collection: appointmentCollection,
    buildRecord: (index, sequence, updatedAt) =>
      buildAppointment({ id: getRecordId(index), title: `Visit ${sequence}`, updatedAt }),
  },
  {
    collection: armClearanceCollection,
    buildRecord: (index, _sequence, updatedAt) => ({
      precaution: selectCyclically(ARM_PRECAUTIONS, index),
      updatedAt,
    }),
  },
  {
    collection: checkInCollection,
    buildRecord(index, sequence, updatedAt) {
      const symptom = selectCyclically(SIDE_EFFECTS, sequence);
      return buildCheckIn({
        date: getDate(index),
        symptoms: { [symptom]: sequence % 3 },
        answeredAt: { [symptom]: updatedAt },
      });
    },
    getExpected: (earlier, later) => ({
      ...later,
      symptoms: { ...earlier.symptoms, ...later.symptoms },
      answeredAt: { ...earlier.answeredAt, ...later.answeredAt },
    }),
  },
  {
    collection: exerciseFeedbackCollection,
    buildRecord: (index, _sequence, createdAt) => ({
      exerciseId: `item-${index}`,
      entries: [{ feedback: 'hurt', createdAt }],
      restoredAt: null,
    }),
    getExpected: (earlier, later) => ({ ...later, entries: [...earlier.entries, ...later.entries] }),
  },
  {
    collection: favouriteCollection,
    buildRecord: (index, sequence, updatedAt) => ({
      contentId: `item-${index}`,
      isFavourite: sequence % 2 === 0,
      updatedAt,
    }),
  },
  {
    collection: goalCollection,
    buildRecord: (index, sequence, updatedAt) =>
      buildGoal({ date: getDate(index), done: sequence % 2 === 0, toggledAt: updatedAt }),
  },
  {
    collection: planEnrolmentCollection,
    buildRecord: (index, sequence, updatedAt) => ({
      planId: `item-${index}`,
      isActive: true,
      stageIndex: 0,
      sessionCount: sequence,
      updatedAt,
    }),
  },
  {
    collection: preferenceCollection,
    buildRecord: (index, sequence, updatedAt) => ({
      name: selectCyclically(PREFERENCE_NAMES, index),
      value: sequence % 2 === 0,
      updatedAt,
    }),
  },
  {
    collection: progressCollection,
    buildRecord: (index, sequence, updatedAt) => ({
      contentId: `item-${index}`,
      completedAt: null,
      positionSec: sequence,
      updatedAt,
    }),
  },
  {
    collection: questionCollection,
    buildRecord: (index, sequence, updatedAt) =>
      buildQuestion({ id: getRecordId(index), text: `Question ${sequence}`, updatedAt }),
  },
  {
    collection: shoppingItemCollection,
    buildRecord: (index, sequence, updatedAt) =>
      buildShoppingItem({ id: getRecordId(index), text: `Item ${sequence}`, updatedAt }),
  },
  {
    collection: shoppingRecipeCollection,
    buildRecord: (index, sequence, updatedAt) => ({
      recipeId: `item-${index}`,
      generation: 1,
      title: `Recipe ${sequence}`,
      baseServings: 2,
      servings: 2,
      ingredients: INGREDIENT_IDS.map(id => ({
        ingredientId: id,
        name: id,
        qty: 100,
        unit: 'g',
        gramsPerUnit: 1,
        aisle: AISLES[0],
      })),
      purchases: [
        {
          ingredientId: selectCyclically(INGREDIENT_IDS, sequence),
          checkedServings: 2,
          clearedServings: 0,
          updatedAt,
        },
      ],
      updatedAt,
    }),
    getExpected: (earlier, later) => ({
      ...later,
      purchases: sortBy(unionBy(later.purchases, earlier.purchases, 'ingredientId'), 'ingredientId'),
    }),
  },
];

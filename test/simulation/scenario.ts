import { SIDE_EFFECTS } from '@sorrel/domain';
import fc from 'fast-check';

import { profileArbitrary } from '../support/goalArbitraries';

/** `entries` are pairs of a weight and a value or an arbitrary. */
function chooseWeighted(...entries) {
  return fc.oneof(
    ...entries.map(([weight, value]) => ({
      weight,
      arbitrary: value instanceof fc.Arbitrary ? value : fc.constant(value),
    })),
  );
}

/** The weights of the four answers to a question, from the best to the worst. */
const ANSWER_WEIGHTS = {
  well: { rating: [70, 26, 3, 1], severity: [100, 97, 2, 1] },
  mixed: { rating: [30, 50, 17, 3], severity: [25, 69, 5, 1] },
  unwell: { rating: [5, 30, 55, 10], severity: [5, 70, 23, 2] },
};

function chooseAnswer(answers: number[], weights: number[]) {
  return chooseWeighted(...answers.map((answer, index) => [weights[index], answer]));
}

function createCheckInArbitrary(sideEffects: string[], condition: string) {
  const rating = chooseAnswer([4, 3, 2, 1], ANSWER_WEIGHTS[condition].rating);
  const severity = chooseAnswer([0, 1, 2, 3], ANSWER_WEIGHTS[condition].severity);
  const ownSymptoms = fc.record(Object.fromEntries(sideEffects.map(sideEffect => [sideEffect, severity])));
  const anySymptoms = fc.dictionary(fc.constantFrom(...SIDE_EFFECTS), severity, { minKeys: 1, maxKeys: 2 });
  return fc.record({
    energy: rating,
    mood: chooseWeighted([1, null], [1, rating]),
    symptoms: chooseWeighted([4, {}], [5, ownSymptoms], [1, anySymptoms]),
    hasWarningSign: chooseWeighted([99, false], [1, true]),
  });
}

const areaActionsArbitrary = fc.record({
  swaps: chooseWeighted(
    [88, []],
    [12, fc.array(fc.constantFrom('different', 'different', 'gentler'), { minLength: 1, maxLength: 3 })],
  ),
  isDone: chooseWeighted([3, true], [2, false]),
  isFavourite: chooseWeighted([1, true], [30, false]),
});

function createDayArbitrary(sideEffects: string[], condition: string) {
  const activeDay = fc.record({
    checkIn: chooseWeighted([2, null], [3, createCheckInArbitrary(sideEffects, condition)]),
    editedProfile: chooseWeighted([199, null], [1, profileArbitrary]),
    feedback: chooseWeighted([93, null], [4, 'too_easy'], [1, 'too_hard'], [2, 'hurt']),
    nutrition: areaActionsArbitrary,
    exercise: areaActionsArbitrary,
    mind: areaActionsArbitrary,
  });
  // Null is a day on which the app is not opened.
  return chooseWeighted([1, null], [19, activeDay]);
}

const acceptanceProfileArbitrary = profileArbitrary.map(profile => ({
  ...profile,
  therapyPhase: 'chemotherapy',
  sideEffects: ['fatigue'],
}));

/** A random profile, its treatment calendar and what the user does on each day. Equal seeds give equal scenarios. */
export function generateScenario(seed: number, dayCount: number) {
  const scenarioArbitrary = fc
    .tuple(
      chooseWeighted([9, profileArbitrary], [1, acceptanceProfileArbitrary]),
      fc.constantFrom(...Object.keys(ANSWER_WEIGHTS)),
    )
    .chain(([profile, condition]) =>
      fc.record({
        profile: fc.constant(profile),
        firstTreatmentOffset: fc.integer({ min: -7, max: 14 }),
        cycleDays: fc.constantFrom(7, 14, 21),
        days: fc.array(createDayArbitrary(profile.sideEffects, condition), {
          minLength: dayCount,
          maxLength: dayCount,
        }),
      }),
    );
  return fc.sample(scenarioArbitrary, { seed, numRuns: 1, unbiased: true })[0];
}

import { describe, expect, it } from 'vitest';

import {
  appendFeedback,
  buildExerciseHistory,
  createFeedbackRecord,
  exerciseFeedbackCollection,
  getHurtExerciseIds,
  restoreExercise,
} from './feedback';

const MONDAY = new Date('2027-01-11T09:00:00Z');
const TUESDAY = new Date('2027-01-12T09:00:00Z');
const { merge, schema } = exerciseFeedbackCollection;

function buildRecord(feedbackHistory, now = MONDAY) {
  return feedbackHistory.reduce(
    (record, feedback) => appendFeedback(record, feedback, now),
    createFeedbackRecord('bridge'),
  );
}

function getFeedbackHistory(record) {
  return buildExerciseHistory([record]).feedbackById.get('bridge');
}

function isHurt(record) {
  return getHurtExerciseIds([record]).has('bridge');
}

describe('getHurtExerciseIds', () => {
  it('omits an exercise that was only too hard', () => {
    expect(isHurt(buildRecord(['too_hard']))).toBe(false);
  });

  it('includes an exercise that hurt, whatever feedback follows', () => {
    expect(isHurt(buildRecord(['hurt', 'right']))).toBe(true);
  });

  it('omits an exercise restored on a device whose clock is behind', () => {
    expect(isHurt(restoreExercise(buildRecord(['hurt'], TUESDAY), MONDAY))).toBe(false);
  });

  it('includes a restored exercise that hurts again', () => {
    const restored = restoreExercise(buildRecord(['hurt']), TUESDAY);
    expect(isHurt(appendFeedback(restored, 'hurt', MONDAY))).toBe(true);
  });
});

describe('appendFeedback', () => {
  it('keeps a dose change through any number of "right" answers', () => {
    const record = buildRecord(['too_easy', ...Array(100).fill('right')]);
    expect(getFeedbackHistory(record)).toEqual(['too_easy', 'right']);
  });

  it('keeps a long history within the schema limit', () => {
    expect(schema.isValidSync(buildRecord(Array(100).fill('too_easy')))).toBe(true);
  });
});

describe('exerciseFeedbackCollection.merge', () => {
  it('keeps the entries of both devices, oldest first', () => {
    const merged = merge(buildRecord(['too_easy'], TUESDAY), buildRecord(['hurt'], MONDAY));
    expect(getFeedbackHistory(merged)).toEqual(['hurt', 'too_easy']);
  });

  it('is idempotent', () => {
    const record = buildRecord(['too_easy', 'too_easy']);
    expect(merge(record, record)).toEqual(record);
  });

  it('keeps a restoration when an older write arrives late', () => {
    const record = buildRecord(['hurt']);
    expect(isHurt(merge(restoreExercise(record, TUESDAY), record))).toBe(false);
  });
});

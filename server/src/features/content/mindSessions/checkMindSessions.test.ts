import type { MindSession } from '@sorrel/domain';
import { describe, expect, it } from 'vitest';

import { checkMindSessions } from './checkMindSessions';
import { loadMindSessions } from './loadMindSessions';

const RELAXATION_ID = 'breathe-out-slowly';
const FIRST_UNIT_ID = 'finding-your-anchor';
const sessions = loadMindSessions();

function checkWithOverrides(id: string, overrides: Partial<MindSession>) {
  return checkMindSessions(sessions.map(session => (session.id === id ? { ...session, ...overrides } : session)));
}

describe('checkMindSessions', () => {
  it('accepts the shipped sessions', () => {
    expect(checkMindSessions(sessions)).toEqual([]);
  });

  it.each<[string, Partial<MindSession>]>([
    ['title exceeds 28 characters', { title: 'a'.repeat(29) }],
    ['lesson is not allowed for type "relaxation"', { lesson: 'A lesson.' }],
    ['minutes is 3, but durationSec is 196', { minutes: 3, durationSec: 196 }],
    ['minutes is 3, but durationSec is 164', { minutes: 3, durationSec: 164 }],
    ['breath-holding "Hold your breath"', { script: [{ text: 'Hold your breath.', pauseSec: 4, startSec: 0 }] }],
    ['appeal to attitude "positive attitude"', { introduction: 'A positive attitude helps you heal.' }],
    ['battle word "warrior"', { introduction: 'You are a warrior.' }],
  ])('reports: %s', (expectedMessage, overrides) => {
    expect(checkWithOverrides(RELAXATION_ID, overrides)).toEqual([`${RELAXATION_ID}: ${expectedMessage}`]);
  });

  it('reports a course unit without a suggestion', () => {
    expect(checkWithOverrides(FIRST_UNIT_ID, { suggestion: null })).toEqual([
      `${FIRST_UNIT_ID}: suggestion is required for type "course_unit"`,
    ]);
  });

  it('reports a gap and a collision in the unit sequence', () => {
    expect(checkWithOverrides(FIRST_UNIT_ID, { weekNo: 2 })).toEqual([
      'course 1, week 1: expected 1 unit, found 0',
      'course 1, week 2: expected 1 unit, found 2',
    ]);
  });

  it('reports a duplicate id', () => {
    expect(checkWithOverrides(FIRST_UNIT_ID, { id: RELAXATION_ID })).toEqual([`${RELAXATION_ID}: duplicate id`]);
  });
});

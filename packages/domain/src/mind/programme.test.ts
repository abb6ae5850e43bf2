import { describe, expect, it } from 'vitest';

import { buildMindSession } from '../../../../test/support/mindFixtures';
import { findCurrentUnit, listProgrammeUnits } from './programme';

const COMPLETED_AT = '2027-03-25T09:00:00.000Z';
// Clocks change in Europe on 28 March 2027, between the two instants.
const UNLOCKS_AT = '2027-04-01T09:00:00.000Z';

const buildUnit = (courseNo, weekNo) =>
  buildMindSession({ id: `unit-${courseNo}-${weekNo}`, type: 'course_unit', courseNo, weekNo });
const buildProgress = (contentId, completedAt = COMPLETED_AT) => ({
  contentId,
  completedAt,
  positionSec: 60,
});
const SESSIONS = [buildUnit(2, 1), buildMindSession(), buildUnit(1, 4), buildUnit(1, 3)];

const listUnits = (progress, now) => listProgrammeUnits(SESSIONS, progress, new Date(now));
const listStatuses = (progress, now) => listUnits(progress, now).map(unit => unit.status);

describe('listProgrammeUnits', () => {
  it('lists only course units, by course and week', () => {
    expect(listUnits([], COMPLETED_AT).map(unit => unit.session.id)).toEqual([
      'unit-1-3',
      'unit-1-4',
      'unit-2-1',
    ]);
  });

  it('opens only the first unit without progress', () => {
    expect(listStatuses([], COMPLETED_AT)).toEqual(['open', 'locked', 'locked']);
  });

  it('gives an unlock time only to the unit after a completed one', () => {
    const units = listUnits([buildProgress('unit-1-3')], COMPLETED_AT);
    expect(units.map(unit => unit.unlocksAt)).toEqual([null, new Date(UNLOCKS_AT), null]);
  });

  it('keeps a unit locked until the last millisecond of 168 hours', () => {
    expect(listStatuses([buildProgress('unit-1-3')], '2027-04-01T08:59:59.999Z')[1]).toBe('locked');
  });

  it('opens a unit after exactly 168 hours', () => {
    expect(listStatuses([buildProgress('unit-1-3')], UNLOCKS_AT)).toEqual(['completed', 'open', 'locked']);
  });

  it('continues the chain into the next course', () => {
    expect(listStatuses([buildProgress('unit-1-3'), buildProgress('unit-1-4')], UNLOCKS_AT)[2]).toBe('open');
  });

  it('does not count a paused unit as completed', () => {
    expect(listStatuses([buildProgress('unit-1-3', null)], UNLOCKS_AT)).toEqual(['open', 'locked', 'locked']);
  });

  it('does not relock a completed unit when the clock moves back', () => {
    const progress = [buildProgress('unit-1-3'), buildProgress('unit-1-4', UNLOCKS_AT)];
    expect(listStatuses(progress, COMPLETED_AT)[1]).toBe('completed');
  });
});

describe('findCurrentUnit', () => {
  it('returns the first unit that is not completed, even if it is locked', () => {
    expect(findCurrentUnit(listUnits([buildProgress('unit-1-3')], COMPLETED_AT)).session.id).toBe('unit-1-4');
  });

  it('returns undefined after the last unit', () => {
    expect(
      findCurrentUnit(
        listUnits(
          SESSIONS.map(({ id }) => buildProgress(id)),
          UNLOCKS_AT,
        ),
      ),
    ).toBeUndefined();
  });
});

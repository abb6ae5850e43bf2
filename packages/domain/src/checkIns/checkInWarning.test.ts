import { describe, expect, it } from 'vitest';

import { buildCheckIn } from '../../../../test/support/checkInFixtures';
import { toLocalInstant } from '../dates';
import { findCheckInWarning, getWarningDate } from './checkInWarning';

const findWarning = (...checkIns) => findCheckInWarning(checkIns.map(buildCheckIn), '2027-01-11');

describe('findCheckInWarning', () => {
  it.each([
    [{ hasWarningSign: true }, { urgency: 'urgent', showsCrisisLine: false }],
    [{ symptoms: { diarrhoea: 3 } }, { urgency: 'urgent', severeSymptoms: ['diarrhoea'] }],
    [{ symptoms: { hot_flushes: 3 } }, { urgency: 'care_team', showsCrisisLine: false }],
    [{ symptoms: { anxiety: 3 } }, { showsCrisisLine: true }],
    [{ mood: 1 }, { urgency: 'care_team', showsCrisisLine: true }],
  ])('warns of %j', (answers, expectedWarning) => {
    expect(findWarning(answers)).toMatchObject(expectedWarning);
  });

  it('does not warn of low energy, low mood or a first strong symptom', () => {
    expect(findWarning({ energy: 1, mood: 2, symptoms: { nausea: 2 } })).toBeUndefined();
  });

  it("does not repeat yesterday's warning", () => {
    expect(findWarning({ date: '2027-01-10', hasWarningSign: true })).toBeUndefined();
  });

  describe('with a strong symptom today', () => {
    const today = { symptoms: { nausea: 2 } };

    it('warns if it was absent two days ago', () => {
      expect(findWarning({ date: '2027-01-09', symptoms: { nausea: 0 } }, today).worseningSymptoms).toEqual([
        'nausea',
      ]);
    });

    it('does not warn if it was absent three days ago', () => {
      expect(findWarning({ date: '2027-01-08', symptoms: { nausea: 0 } }, today)).toBeUndefined();
    });

    it('does not warn if it was mild yesterday', () => {
      expect(findWarning({ date: '2027-01-10', symptoms: { nausea: 1 } }, today)).toBeUndefined();
    });
  });
});

describe('getWarningDate, after a fever entered at 23:55 on 10 January', () => {
  const feverCheckIn = buildCheckIn({
    date: '2027-01-10',
    hasWarningSign: true,
    answeredAt: { hasWarningSign: toLocalInstant('2027-01-10', '23:55').toISOString() },
  });

  it.each([
    ['00:00', '2027-01-10'],
    ['11:54', '2027-01-10'],
    ['11:55', '2027-01-11'],
  ])('at %s on the next day is %s', (time, expectedDate) => {
    expect(getWarningDate([feverCheckIn], toLocalInstant('2027-01-11', time))).toBe(expectedDate);
  });

  it('is the next day once that day has a check-in', () => {
    const checkIns = [feverCheckIn, buildCheckIn({ date: '2027-01-11', energy: 3 })];
    expect(getWarningDate(checkIns, toLocalInstant('2027-01-11', '08:00'))).toBe('2027-01-11');
  });
});

import { describe, expect, it } from 'vitest';

import { buildCheckIn } from '../../../../test/support/checkInFixtures';
import { toLocalInstant } from '../dates';
import { applyCheckInAnswer, createEmptyCheckIn } from './checkIn';
import { findActiveWarning, findCheckInWarning } from './checkInWarning';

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

describe('findActiveWarning, after an answer at 23:55 on the day before', () => {
  const createCheckIn = (date, time, question, value) =>
    applyCheckInAnswer(createEmptyCheckIn(date), { question, value }, toLocalInstant(date, time));
  const answerYesterday = (question, value) => createCheckIn('2027-01-10', '23:55', question, value);
  const answerToday = (question, value) => createCheckIn('2027-01-11', '00:01', question, value);
  const findWarningAt = (time, ...checkIns) =>
    findActiveWarning(checkIns, toLocalInstant('2027-01-11', time));
  const fever = answerYesterday('hasWarningSign', true);

  it.each(['00:00', '11:54'])('warns of the fever at %s', time => {
    expect(findWarningAt(time, fever)).toMatchObject({ hasWarningSign: true });
  });

  it('ends the warning after 12 hours', () => {
    expect(findWarningAt('11:55', fever)).toBeUndefined();
  });

  it('keeps the fever when another question is answered', () => {
    expect(findWarningAt('00:02', fever, answerToday('energy', 1))).toMatchObject({ hasWarningSign: true });
  });

  it("keeps the fever's urgency when today adds a less urgent cause", () => {
    expect(findWarningAt('00:02', fever, answerToday('mood', 1))).toMatchObject({
      urgency: 'urgent',
      showsCrisisLine: true,
    });
  });

  it.each([
    ['hasWarningSign', true, false],
    ['mood', 1, 3],
    ['nausea', 3, 1],
  ])('ends the warning when %s is answered again', (question, yesterdaysValue, todaysValue) => {
    const checkIns = [answerYesterday(question, yesterdaysValue), answerToday(question, todaysValue)];
    expect(findWarningAt('00:02', ...checkIns)).toBeUndefined();
  });
});

import { describe, expect, it } from 'vitest';

import { buildCheckIn } from '../../../../test/support/checkInFixtures';
import { createHealthProfile } from '../../../../test/support/healthProfiles';
import { toLocalInstant } from '../dates';
import { buildDayProfile, listLiftablePrecautions } from './dayProfile';

const EMPTY_CONTEXT = {
  date: '2027-01-11',
  profile: createHealthProfile({}),
  checkIns: [],
  appointments: [],
  armClearances: [],
};

const buildProfile = fields => buildDayProfile({ ...EMPTY_CONTEXT, ...fields });
const toTimestamp = date => toLocalInstant(date, '10:00').toISOString();
const buildSurgery = date => ({ type: 'surgery', startsAt: toTimestamp(date) });
const flareCheckIn = buildCheckIn({ symptoms: { lymphoedema: 2 } });

describe('buildDayProfile', () => {
  it('adds a symptom that only the check-in has', () => {
    const checkIns = [buildCheckIn({ symptoms: { diarrhoea: 1, nausea: 0 } })];
    expect(buildProfile({ checkIns }).sideEffects).toEqual(['diarrhoea']);
  });

  it('adds the arm precautions after a surgery appointment', () => {
    const appointments = [buildSurgery('2027-01-08')];
    expect(buildProfile({ appointments }).precautions).toEqual(['no_arm_raising', 'no_arm_loading']);
  });

  it('names the cause of each added fact', () => {
    expect(buildProfile({ checkIns: [flareCheckIn] }).causesByAddedFact).toEqual({
      lymphoedema: 'lymphoedema',
      lymph_nodes_removed: 'lymphoedema',
      no_arm_loading: 'lymphoedema_flare',
    });
  });

  it('names no cause for a fact that the saved profile has', () => {
    const profile = createHealthProfile({ precautions: ['no_arm_loading'] });
    const appointments = [buildSurgery('2027-01-08')];
    expect(buildProfile({ profile, appointments }).causesByAddedFact).toEqual({ no_arm_raising: 'surgery' });
  });

  it('returns the same reference after an answer that adds no fact', () => {
    expect(buildProfile({ checkIns: [buildCheckIn({ energy: 4 })] })).toBe(buildProfile({}));
  });

  describe('with a clearance to raise the arm on 9 January', () => {
    const armClearances = [{ precaution: 'no_arm_raising', updatedAt: toTimestamp('2027-01-09') }];
    const listPrecautions = (...surgeryDates) =>
      buildProfile({ armClearances, appointments: surgeryDates.map(buildSurgery) }).precautions;

    it('omits that precaution for an earlier surgery', () => {
      expect(listPrecautions('2027-01-01')).toEqual(['no_arm_loading']);
    });

    it('omits it while a second surgery is still ahead', () => {
      expect(listPrecautions('2027-01-01', '2027-01-12')).toEqual(['no_arm_loading']);
    });

    it('adds it again after a second surgery', () => {
      expect(listPrecautions('2027-01-01', '2027-01-10')).toContain('no_arm_raising');
    });
  });
});

describe('listLiftablePrecautions', () => {
  it('omits the precautions that the check-in adds', () => {
    const dayProfile = buildProfile({ checkIns: [flareCheckIn], appointments: [buildSurgery('2027-01-08')] });
    expect(listLiftablePrecautions(dayProfile)).toEqual(['no_arm_raising']);
  });
});

import { describe, expect, it } from 'vitest';

import { TEST_PROFILE } from '../../../../dev/server/testAccounts';
import { applyProfileEdit } from './profileEdit';

const EARLIER = '2027-01-11T09:00:00.000Z';
const LATER = '2027-01-11T10:00:00.000Z';

function applyEdits(firstEdit, secondEdit) {
  const { profile, timestamps } = applyProfileEdit({ ...TEST_PROFILE, precautions: [] }, firstEdit);
  return applyProfileEdit(profile, secondEdit, timestamps).profile;
}

function buildListEdit(previousPrecautions, precautions, editedAt) {
  return { precautions, previous: { precautions: previousPrecautions }, editedAt };
}

describe('applyProfileEdit', () => {
  it('ignores an earlier edit of the same field', () => {
    const profile = applyEdits({ fitnessLevel: 2, editedAt: LATER }, { fitnessLevel: 3, editedAt: EARLIER });
    expect(profile.fitnessLevel).toBe(2);
  });

  it('applies an earlier edit of another field', () => {
    const profile = applyEdits(
      { fitnessLevel: 2, editedAt: LATER },
      { careTeamPhone: '111', editedAt: EARLIER },
    );
    expect(profile).toMatchObject({ fitnessLevel: 2, careTeamPhone: '111' });
  });

  it('keeps a list item that the editing device had not seen', () => {
    const profile = applyEdits(
      buildListEdit([], ['bone_metastases'], EARLIER),
      buildListEdit([], ['port_or_picc'], LATER),
    );
    expect(profile.precautions).toEqual(['bone_metastases', 'port_or_picc']);
  });

  it('removes a list item that the editing device had seen', () => {
    const profile = applyEdits(
      buildListEdit([], ['port_or_picc'], EARLIER),
      buildListEdit(['port_or_picc'], [], LATER),
    );
    expect(profile.precautions).toEqual([]);
  });

  it('ignores the removal of a list item that was added again later', () => {
    const profile = applyEdits(
      buildListEdit([], ['port_or_picc'], LATER),
      buildListEdit(['port_or_picc'], [], EARLIER),
    );
    expect(profile.precautions).toEqual(['port_or_picc']);
  });

  it('replaces fields and lists for an edit without editedAt and previous', () => {
    const changes = { fitnessLevel: 3, precautions: ['fragile_bones'] };
    const profile = applyEdits({ ...buildListEdit([], ['port_or_picc'], LATER), fitnessLevel: 2 }, changes);
    expect(profile).toMatchObject(changes);
  });
});

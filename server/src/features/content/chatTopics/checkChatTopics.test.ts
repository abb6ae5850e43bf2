import { SIDE_EFFECTS } from '@sorrel/domain';
import { describe, expect, it } from 'vitest';

import { checkChatTopics } from './checkChatTopics';
import { loadChatTopics } from './loadChatTopics';

const topics = loadChatTopics();

function checkWithChange(id, change) {
  return checkChatTopics(topics.map(topic => (topic.id === id ? { ...topic, ...change } : topic)));
}

function createFollowUp(redFlagTopicId) {
  return { question: 'How bad is it?', answers: [{ label: 'Bad', redFlagTopicId }] };
}

describe('the shipped chat topics', () => {
  it('pass every check', () => {
    expect(checkChatTopics(topics)).toEqual([]);
  });

  it.each(SIDE_EFFECTS)('have exactly one topic for the profile side effect %s', sideEffect => {
    expect(topics.filter(topic => topic.profileSideEffect === sideEffect)).toHaveLength(1);
  });
});

describe('checkChatTopics', () => {
  it.each([
    [{ explanation: 'The usual amount is 400 mg.' }, '"400 mg" names a dose or a drug'],
    [{ callTeamIf: ['Ondansetron does not help.'] }, '"ondansetron" names a dose or a drug'],
    [{ explanation: 'Try an antacid.' }, '"try an antacid" names a dose or a drug'],
    [{ homeRemedies: ['Sip ginger tea.'] }, 'homeRemedies must have at least 3 tips'],
    [{ callTeamIf: [] }, 'callTeamIf must not be empty'],
    [{ urgency: 'urgent' }, 'urgency must be null when redFlag is false'],
    [{ followUp: null }, 'followUp must have an answer with a redFlagTopicId'],
    [{ followUp: createFollowUp('fatigue') }, 'redFlagTopicId "fatigue" is not a red-flag topic'],
    [{ keywords: ['sick +'] }, 'keyword "sick +" has invalid syntax'],
    [{ keywords: ['$tummy'] }, 'keyword "$tummy" names the unknown word group $tummy'],
    [{ sources: ['NHS'] }, 'source "NHS" must have the form "Publisher: Title. https://address"'],
  ])('rejects an ordinary topic with %j', (change, expectedError) => {
    expect(checkWithChange('nausea', change)).toEqual([`nausea: ${expectedError}`]);
  });

  it.each([
    [{ urgency: null }, 'urgency must be set'],
    [{ homeRemedies: ['Use a cool flannel.'] }, 'must be empty'],
    [{ followUp: createFollowUp('chills') }, 'followUp must be null'],
  ])('rejects a red-flag topic with %j', (change, expectedError) => {
    expect(checkWithChange('fever', change)).toEqual([expect.stringContaining(expectedError)]);
  });

  it('rejects a duplicate id', () => {
    expect(checkWithChange('nausea', { id: 'fatigue' })).toEqual(['fatigue: duplicate id']);
  });

  it.each([
    'there must be at least 60 ordinary topics',
    'there must be at least 24 red-flag topics',
    'at least one red-flag topic must set showsCrisisLine',
  ])('reports for an empty list that %s', expectedError => {
    expect(checkChatTopics([])).toContain(expectedError);
  });
});

import { findDrugAdvice, findDrugNames, findKeywordErrors, type ChatTopic } from '@sorrel/domain';

import { checkRows } from '../checkRows';

const MIN_ORDINARY_TOPIC_COUNT = 60;
const MIN_RED_FLAG_TOPIC_COUNT = 24;
const MIN_TIP_COUNT = 3;
const TIP_FIELDS = ['selfHelp', 'homeRemedies', 'behaviour'] as const;
const SOURCE_PATTERN = /^[^:]+: .+\. https:\/\/\S+$/;

/** Keywords and source titles are excluded: they may name drugs, and they give no advice. */
function listAdviceTexts(topic: ChatTopic): string[] {
  const followUpTexts = topic.followUp ? [topic.followUp.question, ...topic.followUp.answers.map(answer => answer.label)] : [];
  return [topic.sideEffect, topic.explanation, ...TIP_FIELDS.flatMap(field => topic[field]), ...topic.callTeamIf, ...followUpTexts];
}

function checkTexts(topic: ChatTopic): string[] {
  const drugPassages = listAdviceTexts(topic).flatMap(text => [...findDrugAdvice(text), ...findDrugNames(text)]);
  return [
    ...drugPassages.map(passage => `"${passage}" names a dose or a drug`),
    ...topic.keywords.flatMap(findKeywordErrors),
    ...topic.sources
      .filter(source => !SOURCE_PATTERN.test(source))
      .map(source => `source "${source}" must have the form "Publisher: Title. https://address"`),
  ];
}

function checkRedFlagTopic(topic: ChatTopic): string[] {
  const errors: string[] = [];
  if (topic.urgency === null) {
    errors.push('urgency must be set when redFlag is true');
  }
  if (topic.selfHelp.length > 0 || topic.homeRemedies.length > 0 || topic.linkedSideEffects.length > 0) {
    errors.push('selfHelp, homeRemedies and linkedSideEffects must be empty when redFlag is true');
  }
  if (topic.followUp !== null) {
    errors.push('followUp must be null when redFlag is true');
  }
  return errors;
}

function checkOrdinaryTopic(topic: ChatTopic, redFlagIds: string[]): string[] {
  const errors = TIP_FIELDS.filter(field => topic[field].length < MIN_TIP_COUNT).map(
    field => `${field} must have at least ${MIN_TIP_COUNT} tips`,
  );
  if (topic.urgency !== null) {
    errors.push('urgency must be null when redFlag is false');
  }
  if (topic.callTeamIf.length === 0) {
    errors.push('callTeamIf must not be empty');
  }
  const targetIds = topic.followUp?.answers.flatMap(answer => answer.redFlagTopicId ?? []) ?? [];
  if (targetIds.length === 0) {
    errors.push('followUp must have an answer with a redFlagTopicId');
  }
  const unknownIds = targetIds.filter(id => !redFlagIds.includes(id));
  return [...errors, ...unknownIds.map(id => `redFlagTopicId "${id}" is not a red-flag topic`)];
}

/** Returns one message for each violation of the chatbot's content rules. */
export function checkChatTopics(topics: ChatTopic[]): string[] {
  const redFlagIds = topics.filter(topic => topic.redFlag).map(topic => topic.id);
  const errors = checkRows(topics, topic => [
      ...checkTexts(topic),
      ...(topic.redFlag ? checkRedFlagTopic(topic) : checkOrdinaryTopic(topic, redFlagIds)),
    ],
  );
  if (topics.length - redFlagIds.length < MIN_ORDINARY_TOPIC_COUNT) {
    errors.push(`there must be at least ${MIN_ORDINARY_TOPIC_COUNT} ordinary topics`);
  }
  if (redFlagIds.length < MIN_RED_FLAG_TOPIC_COUNT) {
    errors.push(`there must be at least ${MIN_RED_FLAG_TOPIC_COUNT} red-flag topics`);
  }
  if (!topics.some(topic => topic.redFlag && topic.showsCrisisLine)) {
    errors.push('at least one red-flag topic must set showsCrisisLine');
  }
  return errors;
}

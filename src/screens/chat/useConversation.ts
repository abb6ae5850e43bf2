import {
  createChatIndex,
  matchMessage,
  type ChatIndex,
  type ChatMatch,
  type ChatTopic,
} from '@sorrel/domain';
import once from 'lodash/once';
import { useMemo, useState } from 'react';

export type FollowUpAnswer = NonNullable<ChatTopic['followUp']>['answers'][number];

/** One message of the user and the reply to it. */
export interface Exchange {
  userText: string;
  /** `warning` stands in for a red-flag topic that an editor has retired. */
  reply: { kind: 'match'; match: ChatMatch } | { kind: 'nextSteps'; topic: ChatTopic } | { kind: 'warning' };
}

export interface Conversation {
  exchanges: Exchange[];
  sendText: (text: string) => void;
  selectTopic: (topic: ChatTopic) => void;
  answerFollowUp: (topic: ChatTopic, answer: FollowUpAnswer) => void;
}

function createTopicReply(topic: ChatTopic): Exchange['reply'] {
  return {
    kind: 'match',
    match: {
      topics: [topic],
      urgent: topic.redFlag,
      borderline: false,
      declinedDrugAdvice: false,
      truncated: false,
    },
  };
}

/** Held in memory only: what the user types is never stored or sent. */
export function useConversation(topics: ChatTopic[]): Conversation {
  const [exchanges, setExchanges] = useState<Exchange[]>([]);
  // Built for the first typed message, so that the screen opens without waiting for it.
  const getIndex = useMemo(() => once((): ChatIndex => createChatIndex(topics)), [topics]);

  function addExchange(userText: string, reply: Exchange['reply']): void {
    setExchanges(previous => [...previous, { userText, reply }]);
  }

  return {
    exchanges,
    sendText: text => addExchange(text, { kind: 'match', match: matchMessage(text, getIndex()) }),
    selectTopic: topic => addExchange(topic.sideEffect, createTopicReply(topic)),
    answerFollowUp(topic, answer) {
      const redFlag = topics.find(({ id }) => id === answer.redFlagTopicId);
      if (redFlag) {
        addExchange(answer.label, createTopicReply(redFlag));
      } else {
        addExchange(answer.label, answer.redFlagTopicId ? { kind: 'warning' } : { kind: 'nextSteps', topic });
      }
    },
  };
}

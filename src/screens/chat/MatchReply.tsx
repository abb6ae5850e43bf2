import type { ChatMatch, ChatTopic } from '@sorrel/domain';
import partition from 'lodash/partition';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { ReplyBubble } from './Bubbles';
import { RedFlagReply } from './RedFlagReply';
import { TopicChips, TopicListButtons } from './TopicLists';
import { TopicReply } from './TopicReply';
import type { Conversation } from './useConversation';

interface MatchReplyProps {
  match: ChatMatch;
  allTopics: ChatTopic[];
  conversation: Conversation;
}

export function MatchReply({ match, allTopics, conversation }: MatchReplyProps): ReactElement {
  const { t } = useTranslation();
  const [redFlags, [bestTopic, ...otherTopics]] = partition(match.topics, topic => topic.redFlag);
  return (
    <>
      <RedFlagReply redFlags={redFlags} />
      {match.truncated && (
        <ReplyBubble>
          <AppText>{t('chat.truncated')}</AppText>
        </ReplyBubble>
      )}
      {match.declinedDrugAdvice && (
        <ReplyBubble>
          <AppText>{t('chat.drugQuestion')}</AppText>
        </ReplyBubble>
      )}
      {bestTopic && match.borderline && (
        <ReplyBubble>
          <AppText>{t('chat.borderline')}</AppText>
          <TopicListButtons topics={allTopics} onSelect={conversation.selectTopic} />
        </ReplyBubble>
      )}
      {bestTopic && (
        <TopicReply
          topic={bestTopic}
          isBelowRedFlag={match.urgent}
          onAnswer={answer => conversation.answerFollowUp(bestTopic, answer)}
        />
      )}
      {otherTopics.length > 0 && (
        <ReplyBubble>
          <AppText>{t('chat.otherTopics')}</AppText>
          <TopicChips topics={otherTopics} onSelect={conversation.selectTopic} />
        </ReplyBubble>
      )}
      {match.topics.length === 0 && (
        <ReplyBubble>
          <AppText>{t(match.declinedDrugAdvice ? 'chat.offerList' : 'chat.noMatch')}</AppText>
          <TopicListButtons topics={allTopics} onSelect={conversation.selectTopic} />
        </ReplyBubble>
      )}
    </>
  );
}

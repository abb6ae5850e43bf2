import type { ChatTopic } from '@sorrel/domain';
import type { TFunction } from 'i18next';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, ScrollView } from 'react-native';

import { AppText } from '../../components/AppText';
import { useCardStyles } from '../../components/Card';
import { CareTeamCard } from '../../components/CareTeamCard';
import { Stack } from '../../components/Stack';
import { space } from '../../constants/theme';
import { useProfile } from '../../hooks/useAccount';
import { ReplyBubble, UserBubble } from './Bubbles';
import { MatchReply } from './MatchReply';
import { NextStepsReply } from './NextStepsReply';
import { TopicChips, TopicListButtons } from './TopicLists';
import type { Conversation, Exchange } from './useConversation';

interface ConversationViewProps {
  topics: ChatTopic[];
  conversation: Conversation;
}

function Greeting({ topics, conversation }: ConversationViewProps): ReactElement {
  const { t } = useTranslation();
  const { nickname, sideEffects } = useProfile();
  const ownTopics = sideEffects.flatMap(sideEffect =>
    topics.filter(topic => !topic.redFlag && topic.profileSideEffect === sideEffect),
  );
  return (
    <ReplyBubble>
      <AppText>{t('chat.greeting', { nickname })}</AppText>
      {ownTopics.length > 0 && <TopicChips topics={ownTopics} onSelect={conversation.selectTopic} />}
      <TopicListButtons topics={topics} onSelect={conversation.selectTopic} />
      <AppText variant="caption" color="textSecondary">
        {t('chat.privacy')}
      </AppText>
    </ReplyBubble>
  );
}

function getAnnouncement({ reply }: Exchange, t: TFunction): string {
  const isUrgent = reply.kind === 'warning' || (reply.kind === 'match' && reply.match.urgent);
  return t(isUrgent ? 'careTeam.title' : 'chat.replied');
}

export function ConversationView({ topics, conversation }: ConversationViewProps): ReactElement {
  const { t } = useTranslation();
  const cardStyles = useCardStyles();
  const scrollViewRef = useRef<ScrollView>(null);
  const [latestExchangeOffset, setLatestExchangeOffset] = useState(0);
  const latestExchange = conversation.exchanges.at(-1);

  // To the start of the latest exchange, not its end, because a warning comes first.
  useEffect(() => {
    scrollViewRef.current?.scrollTo({ y: latestExchangeOffset - space.sm, animated: false });
  }, [latestExchangeOffset]);

  useEffect(() => {
    if (latestExchange) {
      AccessibilityInfo.announceForAccessibility(getAnnouncement(latestExchange, t));
    }
  }, [latestExchange, t]);

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      style={cardStyles.surface}
      contentContainerStyle={{ gap: space.sm, padding: space.sm }}
    >
      <Greeting topics={topics} conversation={conversation} />
      {conversation.exchanges.map((exchange, index) => (
        <Stack
          key={index}
          onLayout={
            exchange === latestExchange
              ? event => setLatestExchangeOffset(event.nativeEvent.layout.y)
              : undefined
          }
        >
          <UserBubble text={exchange.userText} />
          {exchange.reply.kind === 'match' && (
            <MatchReply match={exchange.reply.match} allTopics={topics} conversation={conversation} />
          )}
          {exchange.reply.kind === 'nextSteps' && <NextStepsReply topic={exchange.reply.topic} />}
          {exchange.reply.kind === 'warning' && <CareTeamCard urgency="urgent" message={t('chat.warning')} />}
        </Stack>
      ))}
    </ScrollView>
  );
}

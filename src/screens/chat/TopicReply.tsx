import type { ChatTopic } from '@sorrel/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Chip } from '../../components/Chip';
import { Stack } from '../../components/Stack';
import { ReplyBubble } from './Bubbles';
import { TipGroup } from './TipGroup';
import type { FollowUpAnswer } from './useConversation';

interface TopicReplyProps {
  topic: ChatTopic;
  /** Below a red flag the tips start closed and no question follows, so that nothing distracts from calling. */
  isBelowRedFlag: boolean;
  onAnswer: (answer: FollowUpAnswer) => void;
}

export function TopicReply({ topic, isBelowRedFlag, onAnswer }: TopicReplyProps): ReactElement {
  const { t } = useTranslation();
  const isOpen = !isBelowRedFlag;
  return (
    <>
      <ReplyBubble>
        <AppText role="heading" variant="bodyStrong">
          {topic.sideEffect}
        </AppText>
        <AppText>{topic.explanation}</AppText>
        <Stack gap="xs">
          <TipGroup
            icon="hand-heart"
            title={t('chat.selfHelp')}
            tips={topic.selfHelp}
            isInitiallyOpen={isOpen}
          />
          <TipGroup
            icon="tea"
            title={t('chat.homeRemedies')}
            tips={topic.homeRemedies}
            isInitiallyOpen={isOpen}
          />
          <TipGroup icon="walk" title={t('chat.behaviour')} tips={topic.behaviour} isInitiallyOpen={isOpen} />
          <TipGroup
            icon="phone-alert"
            title={t('chat.callTeamIf')}
            tips={topic.callTeamIf}
            isInitiallyOpen={isOpen}
          />
          <TipGroup
            icon="book-open-variant"
            title={t('chat.sources')}
            tips={topic.sources}
            isInitiallyOpen={false}
          />
        </Stack>
      </ReplyBubble>
      {topic.followUp && !isBelowRedFlag && (
        <ReplyBubble>
          <AppText variant="bodyStrong">{topic.followUp.question}</AppText>
          <Stack gap="xs">
            {topic.followUp.answers.map(answer => (
              <Chip key={answer.label} label={answer.label} onPress={() => onAnswer(answer)} />
            ))}
          </Stack>
        </ReplyBubble>
      )}
    </>
  );
}

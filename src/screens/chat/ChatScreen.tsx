import type { ChatTopic } from '@sorrel/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet } from '../../components/BottomSheet';
import { CareTeamCard } from '../../components/CareTeamCard';
import { ContentPending } from '../../components/ContentPending';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Stack } from '../../components/Stack';
import { space } from '../../constants/theme';
import { useContent } from '../../hooks/useContent';
import { Composer } from './Composer';
import { ConversationView } from './ConversationView';
import { DisclaimerBanner } from './DisclaimerBanner';
import { useConversation } from './useConversation';

function ChatHeader(): ReactElement {
  const { t } = useTranslation();
  const [isCallSheetVisible, setIsCallSheetVisible] = useState(false);
  return (
    <Stack>
      <ScreenHeader
        title={t('chat.title')}
        action={
          <IconButton icon="phone" label={t('chat.getHelp')} onPress={() => setIsCallSheetVisible(true)} />
        }
      />
      <DisclaimerBanner />
      <BottomSheet
        title={t('chat.getHelp')}
        isVisible={isCallSheetVisible}
        onClose={() => setIsCallSheetVisible(false)}
      >
        <CareTeamCard showsCrisisLine urgency="urgent" message={t('chat.worried')} />
      </BottomSheet>
    </Stack>
  );
}

function Chat({ topics }: { topics: ChatTopic[] }): ReactElement {
  const conversation = useConversation(topics);
  return (
    <Screen hasOwnScrolling header={<ChatHeader />} footer={<Composer onSend={conversation.sendText} />}>
      <Stack fill style={{ paddingHorizontal: space.md, paddingVertical: space.sm }}>
        <ConversationView topics={topics} conversation={conversation} />
      </Stack>
    </Screen>
  );
}

export function ChatScreen(): ReactElement {
  const topics = useContent('chat-topics');
  if (topics) {
    return <Chat topics={topics} />;
  }
  return (
    <Screen header={<ChatHeader />}>
      <ContentPending />
    </Screen>
  );
}

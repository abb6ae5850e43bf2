import { URGENCY_LEVELS, type ChatTopic } from '@sorrel/domain';
import uniq from 'lodash/uniq';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { CareTeamCard } from '../../components/CareTeamCard';
import { ReplyBubble } from './Bubbles';
import { TipGroup } from './TipGroup';

/** One card for all of `redFlags`, at the highest urgency among them. */
export function RedFlagReply({ redFlags }: { redFlags: ChatTopic[] }): ReactElement | null {
  const { t } = useTranslation();
  const [firstRedFlag, ...otherRedFlags] = redFlags;
  if (!firstRedFlag) {
    return null;
  }
  const urgency = URGENCY_LEVELS.find(level => redFlags.some(topic => topic.urgency === level)) ?? 'urgent';
  return (
    <>
      <CareTeamCard
        message={firstRedFlag.explanation}
        urgency={urgency}
        showsCrisisLine={redFlags.some(topic => topic.showsCrisisLine)}
      />
      <ReplyBubble>
        {otherRedFlags.map(topic => (
          <AppText key={topic.id}>{topic.explanation}</AppText>
        ))}
        <TipGroup
          isInitiallyOpen
          icon="clock-outline"
          title={t('chat.meanwhile')}
          tips={uniq(redFlags.flatMap(topic => topic.behaviour))}
        />
        <TipGroup
          isInitiallyOpen={false}
          icon="book-open-variant"
          title={t('chat.sources')}
          tips={uniq(redFlags.flatMap(topic => topic.sources))}
        />
      </ReplyBubble>
    </>
  );
}

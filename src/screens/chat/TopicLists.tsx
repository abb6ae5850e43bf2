import { listTherapies, THERAPY_PHASES, URGENCY_LEVELS, type ChatTopic } from '@sorrel/domain';
import partition from 'lodash/partition';
import sortBy from 'lodash/sortBy';
import union from 'lodash/union';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { SectionHeading } from '../../components/SectionHeading';
import { Stack } from '../../components/Stack';
import type { IconName } from '../../constants/icons';
import { useProfile } from '../../hooks/useAccount';

interface TopicChoiceProps {
  topics: ChatTopic[];
  onSelect: (topic: ChatTopic) => void;
}

export function TopicChips({ topics, onSelect }: TopicChoiceProps): ReactElement {
  return (
    <Stack row wrap gap="xs">
      {topics.map(topic => (
        <Chip key={topic.id} label={topic.sideEffect} onPress={() => onSelect(topic)} />
      ))}
    </Stack>
  );
}

interface TopicSheetButtonProps {
  icon: IconName;
  title: string;
  sections: { title: string; topics: ChatTopic[] }[];
  onSelect: (topic: ChatTopic) => void;
}

function TopicSheetButton({ icon, title, sections, onSelect }: TopicSheetButtonProps): ReactElement {
  const [isVisible, setIsVisible] = useState(false);

  function selectTopic(topic: ChatTopic): void {
    setIsVisible(false);
    onSelect(topic);
  }

  return (
    <>
      <Button fill variant="secondary" icon={icon} label={title} onPress={() => setIsVisible(true)} />
      <BottomSheet title={title} isVisible={isVisible} onClose={() => setIsVisible(false)}>
        {sections
          .filter(section => section.topics.length > 0)
          .map(section => (
            <Stack key={section.title}>
              <SectionHeading title={section.title} />
              <TopicChips topics={sortBy(section.topics, topic => topic.sideEffect)} onSelect={selectTopic} />
            </Stack>
          ))}
      </BottomSheet>
    </>
  );
}

/** Opens the side effects by therapy, the user's own first, and the warning signs by urgency. */
export function TopicListButtons({ topics, onSelect }: TopicChoiceProps): ReactElement {
  const { t } = useTranslation();
  const [redFlags, sideEffects] = partition(topics, topic => topic.redFlag);
  const therapyOrder = union(listTherapies(useProfile()), [undefined], THERAPY_PHASES);

  const therapySections = therapyOrder.map(therapy => ({
    title: therapy ? t(`vocabulary.therapies.${therapy}.title`) : t('chat.anyTherapy'),
    topics: sideEffects.filter(({ therapyTags }) =>
      therapy ? therapyTags.includes(therapy) : therapyTags.length === 0,
    ),
  }));
  const urgencySections = URGENCY_LEVELS.map(urgency => ({
    title: t(`chat.urgencies.${urgency}`),
    topics: redFlags.filter(topic => topic.urgency === urgency),
  }));

  return (
    <Stack row wrap gap="xs">
      <TopicSheetButton
        icon="format-list-bulleted"
        title={t('chat.allSideEffects')}
        sections={therapySections}
        onSelect={onSelect}
      />
      <TopicSheetButton
        icon="alert-outline"
        title={t('chat.warningSigns')}
        sections={urgencySections}
        onSelect={onSelect}
      />
    </Stack>
  );
}

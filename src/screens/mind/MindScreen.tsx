import { isSuitable } from '@sorrel/domain';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ContentPending } from '../../components/ContentPending';
import { PictureCard } from '../../components/PictureCard';
import { PictureGrid } from '../../components/PictureGrid';
import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/TabHeader';
import { AREA_ICONS } from '../../constants/icons';
import { useProfile } from '../../hooks/useAccount';
import { useContent } from '../../hooks/useContent';
import { useAppNavigation } from '../../navigation/routes';

export function MindScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const profile = useProfile();
  const items = useContent('mind-sessions');
  const suitableItems = useMemo(
    () => items?.filter(item => item.type !== 'course_unit' && isSuitable(item, profile)) ?? [],
    [items, profile],
  );
  return (
    <Screen
      hasOwnScrolling
      header={<TabHeader overline={t('mind.overline')} title={t('vocabulary.areas.mind')} />}
    >
      <PictureGrid
        items={suitableItems}
        emptyState={<ContentPending />}
        renderCard={item => (
          <PictureCard
            title={item.title}
            caption={item.introduction}
            minutes={item.minutes}
            imageUrl={item.coverUrl}
            placeholderIcon={AREA_ICONS.mind}
            onPress={() => navigation.navigate('MindSession', { id: item.id })}
          />
        )}
      />
    </Screen>
  );
}

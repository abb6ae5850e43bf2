import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { CompletionButton } from '../../components/CompletionButton';
import { ContentItemLoader } from '../../components/ContentItemLoader';
import { FavouriteButton } from '../../components/FavouriteButton';
import { HeroPicture } from '../../components/HeroPicture';
import { NumberedList } from '../../components/NumberedList';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SectionCard } from '../../components/SectionCard';
import { SuitabilityNotice } from '../../components/SuitabilityNotice';
import { AREA_ICONS } from '../../constants/icons';
import type { AppScreenProps } from '../../navigation/routes';

export function MindSessionScreen({ route }: AppScreenProps<'MindSession'>): ReactElement {
  const { t } = useTranslation();
  return (
    <ContentItemLoader type="mind-sessions" id={route.params.id} fallbackTitle={t('vocabulary.areas.mind')}>
      {item => (
        <Screen
          header={<ScreenHeader title={item.title} action={<FavouriteButton contentId={item.id} />} />}
          footer={<CompletionButton area="mind" item={item} label={t('mind.complete')} />}
        >
          <SuitabilityNotice item={item} />
          <HeroPicture imageUrl={item.coverUrl} placeholderIcon={AREA_ICONS.mind} minutes={item.minutes} />
          <AppText>{item.introduction}</AppText>
          <SectionCard title={t('mind.steps')}>
            <NumberedList items={item.script.map(segment => segment.text)} />
          </SectionCard>
        </Screen>
      )}
    </ContentItemLoader>
  );
}

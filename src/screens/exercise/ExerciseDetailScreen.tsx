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

export function ExerciseDetailScreen({ route }: AppScreenProps<'ExerciseDetail'>): ReactElement {
  const { t } = useTranslation();
  return (
    <ContentItemLoader type="exercises" id={route.params.id} fallbackTitle={t('vocabulary.areas.exercise')}>
      {item => (
        <Screen
          header={<ScreenHeader title={item.title} action={<FavouriteButton contentId={item.id} />} />}
          footer={<CompletionButton area="exercise" item={item} label={t('exercise.complete')} />}
        >
          <SuitabilityNotice item={item} />
          <HeroPicture
            imageUrl={item.posterUrl}
            placeholderIcon={AREA_ICONS.exercise}
            minutes={item.minutes}
          />
          <AppText>{item.safetyNote}</AppText>
          <SectionCard title={t('exercise.steps')}>
            <NumberedList items={item.steps} />
          </SectionCard>
        </Screen>
      )}
    </ContentItemLoader>
  );
}

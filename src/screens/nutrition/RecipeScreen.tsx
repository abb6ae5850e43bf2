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

export function RecipeScreen({ route }: AppScreenProps<'Recipe'>): ReactElement {
  const { t } = useTranslation();
  return (
    <ContentItemLoader type="recipes" id={route.params.id} fallbackTitle={t('vocabulary.areas.nutrition')}>
      {item => (
        <Screen
          header={<ScreenHeader title={item.title} action={<FavouriteButton contentId={item.id} />} />}
          footer={<CompletionButton area="nutrition" item={item} label={t('nutrition.recipe.complete')} />}
        >
          <SuitabilityNotice item={item} />
          <HeroPicture
            imageUrl={item.imageUrl}
            placeholderIcon={AREA_ICONS.nutrition}
            minutes={item.minutes}
          />
          <AppText>
            {item.ingredients.map(({ qty, unit, name }) => `${qty} ${unit} ${name}`).join('\n')}
          </AppText>
          <SectionCard title={t('nutrition.recipe.steps')}>
            <NumberedList items={item.steps} />
          </SectionCard>
        </Screen>
      )}
    </ContentItemLoader>
  );
}

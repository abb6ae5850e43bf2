import { listPersonalPages, listPlateChapters } from '@sorrel/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { Stack } from '../../../components/Stack';
import { SummaryCard, SummaryPill, useSummaryStyles } from '../../../components/SummaryCard';
import { Touchable } from '../../../components/Touchable';
import { space } from '../../../constants/theme';
import { useProfile } from '../../../hooks/useAccount';
import { useContent } from '../../../hooks/useContent';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { useAppNavigation } from '../../../navigation/routes';
import { getArticleIcon } from '../../article/articleIcons';
import { PlateIcon } from './PlateIllustration';

/** Links to the nutrition concept, the page for the user's therapy and all topic pages. */
export function ConceptCard(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const summaryStyles = useSummaryStyles();
  const isLargeText = useIsLargeText();
  const profile = useProfile();
  const items = useContent('library');
  if (!items) {
    return null;
  }
  const [therapyPage] = listPersonalPages(items, profile);
  const title = t('article.topics.plate');
  const teaser = t('nutrition.plate.teaser', { count: listPlateChapters(items).length });

  return (
    <SummaryCard>
      <Touchable
        label={`${title}. ${teaser}`}
        onPress={() => navigation.navigate('Plate')}
        style={styles.row}
      >
        {!isLargeText && <PlateIcon size={56} />}
        <Stack fill gap="none">
          <AppText variant="subheading" color="onSummary">
            {title}
          </AppText>
          <AppText variant="caption" color="onSummarySecondary">
            {teaser}
          </AppText>
        </Stack>
        <Icon name="chevron-right" color="onSummary" />
      </Touchable>
      <Stack row={!isLargeText}>
        {therapyPage && (
          <Touchable
            label={therapyPage.title}
            onPress={() => navigation.navigate('Article', { id: therapyPage.id })}
            style={[summaryStyles.tile, styles.row, styles.tile, !isLargeText && styles.fill]}
          >
            <Icon name={getArticleIcon(therapyPage)} size={22} color="onSummaryAccent" />
            <AppText variant="label" color="onSummary" fill>
              {therapyPage.title}
            </AppText>
          </Touchable>
        )}
        <SummaryPill
          label={t('nutrition.topics.open')}
          onPress={() => navigation.navigate('NutritionTopics')}
        />
      </Stack>
    </SummaryCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  tile: { paddingVertical: 4 },
  fill: { flex: 1 },
});

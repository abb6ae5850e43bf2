import { listPlateChapters } from '@sorrel/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { ContentPending } from '../../../components/ContentPending';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { SectionHeading } from '../../../components/SectionHeading';
import { Stack } from '../../../components/Stack';
import { SummaryCard, useSummaryStyles } from '../../../components/SummaryCard';
import { plateColors } from '../../../constants/plateColors';
import { radius, space } from '../../../constants/theme';
import { useContent } from '../../../hooks/useContent';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import type { AppScreenProps } from '../../../navigation/routes';
import { ArticleRow } from '../../article/ArticleRow';
import { PLATE_PARTS, PlateIllustration } from './PlateIllustration';

function PlateLegend(): ReactElement {
  const { t } = useTranslation();
  const summaryStyles = useSummaryStyles();
  const isLargeText = useIsLargeText();
  return (
    <Stack gap="xs" style={summaryStyles.tile}>
      {PLATE_PARTS.map(part => (
        <Stack key={part} row accessible>
          <View style={[styles.swatch, { backgroundColor: plateColors[part] }]} />
          <Stack row={!isLargeText} fill gap="none" justify="space-between" style={styles.legendText}>
            <AppText variant="label" color="onSummary">
              {t(`nutrition.plate.parts.${part}.food`)}
            </AppText>
            <AppText variant="label" color="onSummarySecondary">
              {t(`nutrition.plate.parts.${part}.share`)}
            </AppText>
          </Stack>
        </Stack>
      ))}
    </Stack>
  );
}

export function PlateScreen({ navigation }: AppScreenProps<'Plate'>): ReactElement {
  const { t } = useTranslation();
  const items = useContent('library');
  const chapters = listPlateChapters(items ?? []);
  const [firstChapter] = chapters;
  return (
    <Screen
      header={<ScreenHeader title={t('article.topics.plate')} />}
      footer={
        firstChapter && (
          <Button
            icon="book-open-variant"
            label={t('nutrition.plate.start')}
            onPress={() => navigation.navigate('Article', { id: firstChapter.id })}
          />
        )
      }
    >
      <SummaryCard>
        <PlateIllustration />
        <PlateLegend />
      </SummaryCard>
      <SectionHeading title={t('nutrition.plate.heading')} />
      <AppText color="textSecondary">{t('nutrition.plate.introduction')}</AppText>
      {!items && <ContentPending />}
      {chapters.map(chapter => (
        <ArticleRow key={chapter.id} article={chapter} />
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  swatch: { width: 14, height: 14, borderRadius: radius.pill },
  legendText: { columnGap: space.sm },
});

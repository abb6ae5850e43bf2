import { countCompletedUnits, findCurrentUnit, type ProgrammeUnit } from '@sorrel/domain';
import groupBy from 'lodash/groupBy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/AppText';
import { ContentImage } from '../../../components/ContentImage';
import { Icon } from '../../../components/Icon';
import { Meter } from '../../../components/Meter';
import { Stack } from '../../../components/Stack';
import { SummaryCard, SummaryHeader, SummaryPill, useSummaryStyles } from '../../../components/SummaryCard';
import { Touchable } from '../../../components/Touchable';
import { AREA_ICONS } from '../../../constants/icons';
import { MAX_HEADER_FONT_SCALE, space } from '../../../constants/theme';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { useAppNavigation } from '../../../navigation/routes';
import { describeUnitPosition, describeUnitStatus } from './unitTexts';
import { useProgrammeUnits } from './useProgrammeUnits';

function CurrentUnitTile({ unit }: { unit: ProgrammeUnit }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const summaryStyles = useSummaryStyles();
  const isLargeText = useIsLargeText();
  const { session } = unit;
  const position = describeUnitPosition(session, t);
  const status = describeUnitStatus(unit, t);
  return (
    <Touchable
      label={`${position}. ${session.title}. ${status}`}
      onPress={() => navigation.navigate('CourseUnit', { id: session.id })}
      style={[summaryStyles.tile, styles.tile]}
    >
      {!isLargeText && (
        <ContentImage imageUrl={session.coverUrl} placeholderIcon={AREA_ICONS.mind} style={styles.cover} />
      )}
      <Stack fill gap="xxs">
        <AppText variant="captionStrong" color="onSummaryAccent">
          {position}
        </AppText>
        <AppText variant="bodyStrong" color="onSummary">
          {session.title}
        </AppText>
        <AppText variant="caption" color="onSummarySecondary">
          {status}
        </AppText>
      </Stack>
      <Icon name={unit.status === 'locked' ? 'lock-outline' : 'chevron-right'} color="onSummary" />
    </Touchable>
  );
}

export function ProgrammeCard(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const units = useProgrammeUnits();
  if (!units?.length) {
    return null;
  }
  const currentUnit = findCurrentUnit(units);
  const unitsByCourseNo = groupBy(units, unit => unit.session.courseNo);
  return (
    <SummaryCard>
      <SummaryHeader
        title={t('mind.programme.cardTitle')}
        caption={t('mind.programme.progress', { count: countCompletedUnits(units), total: units.length })}
        action={
          <SummaryPill label={t('mind.programme.open')} onPress={() => navigation.navigate('Programme')} />
        }
      />
      <Stack row aria-hidden gap="xs" align="flex-start">
        {Object.entries(unitsByCourseNo).map(([courseNo, courseUnits]) => (
          <Stack key={courseNo} fill gap="xxs">
            <Meter
              fraction={countCompletedUnits(courseUnits) / courseUnits.length}
              color="onSummaryAccent"
              trackColor="summaryBorder"
            />
            <AppText
              variant="caption"
              color="onSummarySecondary"
              maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
            >
              {t('mind.programme.course', { number: courseNo })}
            </AppText>
          </Stack>
        ))}
      </Stack>
      {currentUnit ? (
        <CurrentUnitTile unit={currentUnit} />
      ) : (
        <AppText color="onSummary">{t('mind.programme.finished')}</AppText>
      )}
    </SummaryCard>
  );
}

const styles = StyleSheet.create({
  tile: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  cover: { width: 60, height: 60, borderRadius: space.sm },
});

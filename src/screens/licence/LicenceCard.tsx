import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Meter } from '../../components/Meter';
import { Sprig } from '../../components/Sprig';
import { Stack } from '../../components/Stack';
import { useSummaryStyles } from '../../components/SummaryCard';
import { Touchable } from '../../components/Touchable';
import { space } from '../../constants/theme';
import { formatFullDate } from '../../helpers/dateFormats';
import { useAccount } from '../../hooks/useAccount';
import { useToday } from '../../hooks/useClock';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useAppNavigation } from '../../navigation/routes';

/** The running licence. Pressing it opens the form for a new code. */
export function LicenceCard(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const summaryStyles = useSummaryStyles();
  const isLargeText = useIsLargeText();
  const today = useToday();
  const licence = useAccount()?.licence;
  if (!licence) {
    return null;
  }

  const validUntil = new Date(licence.validUntil);
  const remainingDayCount = differenceInCalendarDays(validUntil, parseISO(today));
  const totalDayCount = Math.max(1, differenceInCalendarDays(validUntil, new Date(licence.activatedAt)));
  const endText = t('licence.activeUntil', { date: formatFullDate(validUntil) });
  const remainingText = t('licence.daysLeft', { count: remainingDayCount });

  return (
    <Touchable
      label={[t('licence.title'), endText, remainingText, t('licence.newCodeShort')].join('. ')}
      onPress={() => navigation.navigate('Renewal')}
      style={[summaryStyles.card, styles.card]}
    >
      <Stack row>
        {!isLargeText && (
          <Sprig size={48} leafColors={['leaf', 'onSummary', 'onSummaryAccent']} stemColor="leaf" />
        )}
        <Stack fill gap="xxs">
          <AppText variant="captionStrong" color="onSummaryAccent">
            {t('licence.title')}
          </AppText>
          <AppText variant="subheading" color="onSummary">
            {endText}
          </AppText>
        </Stack>
      </Stack>
      <Stack row={!isLargeText} gap="md">
        <Stack fill={!isLargeText} gap="xs">
          <Meter fraction={remainingDayCount / totalDayCount} trackColor="summaryTile" />
          <AppText variant="caption" color="onSummarySecondary">
            {remainingText}
          </AppText>
        </Stack>
        <Stack style={summaryStyles.pill}>
          <AppText variant="label" color="onSummary" align="center">
            {t('licence.newCodeShort')}
          </AppText>
        </Stack>
      </Stack>
    </Touchable>
  );
}

const styles = StyleSheet.create({ card: { gap: space.sm, paddingHorizontal: space.md } });

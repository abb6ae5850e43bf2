import type { ShoppingList } from '@sorrel/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Meter } from '../../components/Meter';
import { Stack } from '../../components/Stack';
import { SummaryCard, SummaryPill } from '../../components/SummaryCard';
import { MIN_TOUCH_SIZE } from '../../constants/theme';
import { useLocalWrite } from '../../hooks/useLocalWrite';
import { clearCheckedEntries } from './shoppingActions';

export function ShoppingSummary({
  list: { totalCount, uncheckedCount },
}: {
  list: ShoppingList;
}): ReactElement {
  const { t } = useTranslation();
  const clearChecked = useLocalWrite((session, _input, now) => clearCheckedEntries(session, now));
  return (
    <SummaryCard gap="xs">
      <Stack row wrap gap="none" justify="space-between" style={styles.titleRow}>
        <AppText variant="subheading" color="onSummary">
          {t('shopping.remaining', { count: uncheckedCount })}
        </AppText>
        {uncheckedCount < totalCount && (
          <SummaryPill label={t('shopping.clearChecked')} onPress={() => clearChecked()} />
        )}
      </Stack>
      <Meter fraction={1 - uncheckedCount / totalCount} trackColor="summaryBorder" />
    </SummaryCard>
  );
}

// Reserves the pill's height, so that the rows below do not move when the first one is checked.
const styles = StyleSheet.create({ titleRow: { minHeight: MIN_TOUCH_SIZE, alignContent: 'center' } });

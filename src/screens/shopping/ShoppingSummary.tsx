import type { ShoppingList } from '@sorrel/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Meter } from '../../components/Meter';
import { SummaryCard, SummaryHeader, SummaryPill } from '../../components/SummaryCard';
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
    <SummaryCard>
      <SummaryHeader
        title={t('shopping.remaining', { count: uncheckedCount })}
        action={
          uncheckedCount < totalCount && (
            <SummaryPill label={t('shopping.clearChecked')} onPress={() => clearChecked()} />
          )
        }
      />
      <Meter fraction={1 - uncheckedCount / totalCount} trackColor="summaryBorder" />
    </SummaryCard>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { NumberedList } from '../../components/NumberedList';

export function HouseRules(): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Notice
        tone="caution"
        title={t('community.rules.unwatchedTitle')}
        message={t('community.rules.unwatched')}
      />
      <Card>
        <NumberedList items={t('community.rules.items', { returnObjects: true })} />
      </Card>
    </>
  );
}

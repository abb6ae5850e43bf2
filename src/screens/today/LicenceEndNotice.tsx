import { isLicenceEndingSoon } from '@sorrel/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { formatFullDate } from '../../helpers/dateFormats';
import { useAccount } from '../../hooks/useAccount';
import { useCurrentMinute } from '../../hooks/useClock';
import { useAppNavigation } from '../../navigation/routes';

export function LicenceEndNotice(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const now = useCurrentMinute();
  const licence = useAccount()?.licence;
  if (!licence || !isLicenceEndingSoon(new Date(licence.validUntil), now)) {
    return null;
  }
  return (
    <Notice
      tone="caution"
      icon="key-variant"
      message={t('licence.endingSoon', { date: formatFullDate(new Date(licence.validUntil)) })}
    >
      <Button variant="outline" label={t('licence.newCode')} onPress={() => navigation.navigate('Renewal')} />
    </Notice>
  );
}

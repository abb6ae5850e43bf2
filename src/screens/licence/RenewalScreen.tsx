import type { Licence } from '@sorrel/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ScreenHeader } from '../../components/ScreenHeader';
import { useShowToast } from '../../context/appContexts';
import { formatFullDate } from '../../helpers/dateFormats';
import type { AppScreenProps } from '../../navigation/routes';
import { ActivationForm } from './ActivationForm';

export function RenewalScreen({ navigation }: AppScreenProps<'Renewal'>): ReactElement {
  const { t } = useTranslation();
  const showToast = useShowToast();

  function handleActivated({ validUntil }: Licence): void {
    showToast(t('licence.activeUntil', { date: formatFullDate(new Date(validUntil)) }));
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  return (
    <ActivationForm
      header={<ScreenHeader title={t('licence.newCode')} />}
      message={t('licence.renewalMessage')}
      onActivated={handleActivated}
    />
  );
}

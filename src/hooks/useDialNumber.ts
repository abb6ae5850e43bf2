import { useTranslation } from 'react-i18next';

import { useDevice, useShowToast } from '../context/appContexts';
import { toDialDigits } from '../helpers/phoneNumbers';

/** Calls a number as the user wrote it. A device that cannot call, such as a tablet, says so in a toast. */
export function useDialNumber(): (phoneNumber: string) => void {
  const { t } = useTranslation();
  const { telephony } = useDevice();
  const showToast = useShowToast();
  return phoneNumber => {
    telephony
      .dialNumber(toDialDigits(phoneNumber))
      .catch(() => showToast(t('careTeam.cannotCall', { phoneNumber }), 'error'));
  };
}

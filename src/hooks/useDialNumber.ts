import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useDevice } from '../context/appContexts';
import { toDialDigits } from '../helpers/phoneNumbers';

interface Dialer {
  dialNumber: (phoneNumber: string) => void;
  /** Set when the device cannot call, such as a tablet. Render it inline: a `Modal` would cover a toast. */
  errorMessage: string | undefined;
}

/** Calls a number as the user wrote it. */
export function useDialNumber(): Dialer {
  const { t } = useTranslation();
  const { telephony } = useDevice();
  const call = useMutation({
    mutationFn: (phoneNumber: string) => telephony.dialNumber(toDialDigits(phoneNumber)),
  });
  return {
    dialNumber: call.mutate,
    errorMessage: call.isError ? t('careTeam.cannotCall', { phoneNumber: call.variables }) : undefined,
  };
}

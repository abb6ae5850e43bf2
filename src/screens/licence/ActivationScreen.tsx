import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../components/Notice';
import { SignOutButton } from '../../components/SignOutButton';
import { ActivationForm } from './ActivationForm';

export function ActivationScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <ActivationForm message={t('licence.activationMessage')}>
      <Notice title={t('licence.noCodeTitle')} message={t('licence.noCodeMessage')} />
      <SignOutButton />
    </ActivationForm>
  );
}

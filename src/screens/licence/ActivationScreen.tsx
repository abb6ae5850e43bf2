import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { SignOutButton } from '../../components/SignOutButton';
import type { AppScreenProps } from '../../navigation/routes';
import { ActivationForm } from './ActivationForm';

export function ActivationScreen({ navigation }: AppScreenProps<'Activation'>): ReactElement {
  const { t } = useTranslation();
  return (
    <ActivationForm message={t('licence.activationMessage')}>
      <Notice title={t('licence.noCodeTitle')} message={t('licence.noCodeMessage')} />
      <SignOutButton />
      <Button
        variant="link"
        icon="delete-outline"
        label={t('ownData.deletion.title')}
        onPress={() => navigation.navigate('Deletion')}
      />
    </ActivationForm>
  );
}

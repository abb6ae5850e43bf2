import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ListCard, ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { SignOutButton } from '../../components/SignOutButton';
import type { AppScreenProps } from '../../navigation/routes';

export function LockedScreen({ navigation }: AppScreenProps<'Locked'>): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen
      footer={
        <Button
          icon="key-variant"
          label={t('licence.newCode')}
          onPress={() => navigation.navigate('Renewal')}
        />
      }
    >
      <EmptyState
        icon="lock-outline"
        title={t('licence.expiredTitle')}
        message={t('licence.expiredMessage')}
      />
      <ListCard>
        <ListRow
          icon="link-variant"
          title={t('wallet.links.title')}
          description={t('wallet.links.description')}
          onPress={() => navigation.navigate('ShareLinks')}
        />
      </ListCard>
      <SignOutButton />
    </Screen>
  );
}

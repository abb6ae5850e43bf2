import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components/ListRow';
import { useAppNavigation } from '../../navigation/routes';

export function ProfileRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <ListRow
      icon="account-heart-outline"
      title={t('profile.title')}
      description={t('more.profileDescription')}
      onPress={() => navigation.navigate('ProfileOverview')}
    />
  );
}

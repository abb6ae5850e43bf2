import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard, ListRow } from '../../../components/ListRow';
import { useAppNavigation } from '../../../navigation/routes';

/** The user's controls over their data. None of them needs a running licence. */
export function OwnDataCard(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <ListCard>
      <ListRow
        icon="tray-arrow-down"
        title={t('ownData.export.title')}
        description={t('ownData.export.description')}
        onPress={() => navigation.navigate('Export')}
      />
      <ListRow
        icon="link-variant"
        title={t('wallet.links.title')}
        description={t('wallet.links.description')}
        onPress={() => navigation.navigate('ShareLinks')}
      />
      <ListRow
        icon="shield-lock-outline"
        title={t('information.privacy.title')}
        description={t('information.privacy.description')}
        onPress={() => navigation.navigate('Privacy')}
      />
      <ListRow
        icon="delete-outline"
        title={t('ownData.deletion.title')}
        description={t('ownData.deletion.description')}
        onPress={() => navigation.navigate('Deletion')}
      />
    </ListCard>
  );
}

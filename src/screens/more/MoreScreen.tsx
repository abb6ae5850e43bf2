import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../components/IconButton';
import { ListCard, ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { SignOutButton } from '../../components/SignOutButton';
import { SyncNotice } from '../../components/SyncNotice';
import { TabHeader } from '../../components/TabHeader';
import { useAppNavigation } from '../../navigation/routes';
import { LicenceCard } from '../licence/LicenceCard';
import { ProfileRow } from '../settings/ProfileRow';
import { FeatureTiles } from './FeatureTiles';

export function MoreScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const openSettings = (): void => navigation.navigate('Settings');
  const header = (
    <TabHeader
      overline={t('more.overline')}
      title={t('common.tabs.More')}
      action={<IconButton icon="cog-outline" label={t('settings.open')} onPress={openSettings} />}
    />
  );
  return (
    <Screen header={header}>
      <SyncNotice />
      <LicenceCard />
      <FeatureTiles />
      <ListCard>
        <ProfileRow />
        <ListRow
          icon="cog-outline"
          title={t('settings.title')}
          description={t('settings.description')}
          onPress={openSettings}
        />
      </ListCard>
      <SignOutButton />
    </Screen>
  );
}

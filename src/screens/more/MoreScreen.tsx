import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard, ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { SignOutButton } from '../../components/SignOutButton';
import { SyncNotice } from '../../components/SyncNotice';
import { TabHeader } from '../../components/TabHeader';
import { formatFullDate } from '../../helpers/dateFormats';
import { useAccount } from '../../hooks/useAccount';
import { useAppNavigation } from '../../navigation/routes';
import { AppLockRow } from '../appLock/AppLockRow';
import { StreakRow } from '../today/StreakRow';

export function MoreScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const licence = useAccount()?.licence;
  return (
    <Screen header={<TabHeader overline={t('more.overline')} title={t('common.tabs.More')} />}>
      <SyncNotice />
      <ListCard>
        <ListRow
          icon="wallet-outline"
          title={t('wallet.title')}
          description={t('wallet.description')}
          onPress={() => navigation.navigate('Wallet')}
        />
        <ListRow
          icon="calendar-clock-outline"
          title={t('appointments.title')}
          description={t('appointments.description')}
          onPress={() => navigation.navigate('Appointments')}
        />
        <ListRow
          icon="account-heart-outline"
          title={t('profile.title')}
          description={t('more.profileDescription')}
          onPress={() => navigation.navigate('ProfileOverview')}
        />
        <ListRow
          icon="account-group-outline"
          title={t('community.title')}
          description={t('community.description')}
          onPress={() => navigation.navigate('Community')}
        />
        <ListRow
          icon="bookshelf"
          title={t('library.title')}
          description={t('library.description')}
          onPress={() => navigation.navigate('Library')}
        />
        <ListRow
          icon="chat-question-outline"
          title={t('chat.title')}
          description={t('chat.description')}
          onPress={() => navigation.navigate('Chat')}
        />
        {licence && (
          <ListRow
            icon="key-variant"
            title={t('licence.title')}
            description={t('licence.activeUntil', { date: formatFullDate(new Date(licence.validUntil)) })}
            onPress={() => navigation.navigate('Renewal')}
          />
        )}
        <StreakRow />
        <AppLockRow />
      </ListCard>
      <SignOutButton />
    </Screen>
  );
}

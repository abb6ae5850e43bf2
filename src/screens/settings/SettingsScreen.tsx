import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { ListCard, ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SectionHeading } from '../../components/SectionHeading';
import { SignOutButton } from '../../components/SignOutButton';
import { useAccount, useProfile } from '../../hooks/useAccount';
import type { AppScreenProps } from '../../navigation/routes';
import { AppLockRow } from '../appLock/AppLockRow';
import { LicenceCard } from '../licence/LicenceCard';
import { NotificationSettings } from '../reminders/NotificationSettings';
import { StreakRow } from '../today/StreakRow';
import { OwnDataCard } from './data/OwnDataCard';
import { HelplineCountryRow } from './HelplineCountryRow';
import { ProfileRow } from './ProfileRow';

const INFORMATION_PAGES = [
  { name: 'about', routeName: 'About', icon: 'information-outline' },
  { name: 'disclaimer', routeName: 'Disclaimer', icon: 'stethoscope' },
  { name: 'credits', routeName: 'Credits', icon: 'hand-heart-outline' },
] as const;

export function SettingsScreen({ navigation }: AppScreenProps<'Settings'>): ReactElement {
  const { t } = useTranslation();
  const email = useAccount()?.email;
  const { careTeamPhone } = useProfile();
  return (
    <Screen header={<ScreenHeader title={t('settings.title')} />}>
      <LicenceCard />

      <SectionHeading title={t('settings.sections.care')} />
      <ListCard>
        <ProfileRow />
        <ListRow
          icon="phone-outline"
          title={t('settings.careTeam.title')}
          description={careTeamPhone ?? t('settings.careTeam.none')}
          onPress={() => navigation.navigate('ProfileEdit', { stepName: 'personal' })}
        />
        <HelplineCountryRow />
        <StreakRow />
      </ListCard>

      <SectionHeading title={t('settings.sections.notifications')} />
      <NotificationSettings />

      <SectionHeading title={t('settings.sections.security')} />
      <ListCard>
        <AppLockRow />
        <ListRow
          icon="form-textbox-password"
          title={t('settings.password.title')}
          description={t('settings.password.description')}
          onPress={() => navigation.navigate('ChangePassword')}
        />
      </ListCard>

      <SectionHeading title={t('ownData.title')} />
      <OwnDataCard />

      <SectionHeading title={t('settings.sections.information')} />
      <ListCard>
        {INFORMATION_PAGES.map(({ name, routeName, icon }) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`information.${name}.title`)}
            description={t(`information.${name}.description`)}
            onPress={() => navigation.navigate(routeName)}
          />
        ))}
      </ListCard>

      <SignOutButton />
      <AppText variant="caption" color="textSecondary" align="center">
        {t('settings.signedInAs', { email })}
      </AppText>
    </Screen>
  );
}

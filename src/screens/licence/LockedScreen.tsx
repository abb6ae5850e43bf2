import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { SectionHeading } from '../../components/SectionHeading';
import { SignOutButton } from '../../components/SignOutButton';
import { Sprig } from '../../components/Sprig';
import { SummaryCard } from '../../components/SummaryCard';
import { SyncNotice } from '../../components/SyncNotice';
import { space } from '../../constants/theme';
import { formatFullDate } from '../../helpers/dateFormats';
import { useAccount } from '../../hooks/useAccount';
import type { AppScreenProps } from '../../navigation/routes';
import { NotificationSettings } from '../reminders/NotificationSettings';
import { OwnDataCard } from '../settings/data/OwnDataCard';
import { UnwellCard } from '../settings/UnwellCard';

export function LockedScreen({ navigation }: AppScreenProps<'Locked'>): ReactElement {
  const { t } = useTranslation();
  const licence = useAccount()?.licence;
  const footer = (
    <Button icon="key-variant" label={t('licence.newCode')} onPress={() => navigation.navigate('Renewal')} />
  );
  return (
    <Screen footer={footer}>
      <SummaryCard align="center" gap="xs" style={styles.summary}>
        <Sprig size={60} leafColors={[null, null, null]} stemColor="leaf" outlineColor="onSummaryAccent" />
        <AppText role="heading" variant="heading" color="onSummary" align="center">
          {t('licence.expiredTitle')}
        </AppText>
        {licence && (
          <AppText variant="label" color="onSummaryAccent" align="center">
            {t('licence.endedOn', { date: formatFullDate(new Date(licence.validUntil)) })}
          </AppText>
        )}
        <AppText color="onSummarySecondary" align="center">
          {t('licence.expiredMessage')}
        </AppText>
      </SummaryCard>
      <SyncNotice />
      <UnwellCard />
      <SectionHeading title={t('ownData.title')} />
      <OwnDataCard />
      <SectionHeading title={t('settings.sections.notifications')} />
      <NotificationSettings />
      <SignOutButton />
    </Screen>
  );
}

const styles = StyleSheet.create({ summary: { padding: space.md } });

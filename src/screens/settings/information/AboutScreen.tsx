import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { SectionCard } from '../../../components/SectionCard';
import { Sprig } from '../../../components/Sprig';
import { SummaryCard } from '../../../components/SummaryCard';
import { space } from '../../../constants/theme';
import { IconList } from '../IconList';
import { APP_VERSION } from './release';

const ORIGIN_ICONS = {
  text: 'text-box-outline',
  recipes: 'silverware-fork-knife',
  pictures: 'palette-outline',
  voice: 'account-voice',
} as const;

export function AboutScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen header={<ScreenHeader title={t('information.about.title')} />}>
      <SummaryCard align="center" gap="xs" style={styles.brand}>
        <Sprig size={72} leafColors={['leaf', 'onSummary', 'onSummaryAccent']} stemColor="leaf" />
        <AppText variant="title" color="onSummary">
          {t('common.appName')}
        </AppText>
        <AppText color="onSummarySecondary" align="center">
          {t('auth.welcome.tagline')}
        </AppText>
        <AppText variant="captionStrong" color="onSummaryAccent">
          {t('information.about.version', { version: APP_VERSION })}
        </AppText>
      </SummaryCard>
      <SectionCard title={t('information.about.originsTitle')}>
        <IconList icons={ORIGIN_ICONS} texts={t('information.about.origins', { returnObjects: true })} />
      </SectionCard>
      <SectionCard title={t('information.about.nameTitle')}>
        <AppText>{t('information.about.name')}</AppText>
      </SectionCard>
    </Screen>
  );
}

const styles = StyleSheet.create({ brand: { paddingVertical: space.lg } });

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { PageIntroduction } from '../../../components/PageIntroduction';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { SectionCard } from '../../../components/SectionCard';
import { IconList } from '../IconList';

const SUMMARY_ICONS = { tracking: 'eye-off-outline', control: 'tray-arrow-down' } as const;

/** Also shown before sign-up, so it must not use the user's session. */
export function PrivacyScreen(): ReactElement {
  const { t } = useTranslation();
  const sections = t('information.privacy.sections', { returnObjects: true });
  return (
    <Screen header={<ScreenHeader title={t('information.privacy.title')} />}>
      <PageIntroduction title={t('information.privacy.heading')} message={t('information.privacy.message')} />
      <Card>
        <IconList icons={SUMMARY_ICONS} texts={t('information.privacy.summary', { returnObjects: true })} />
      </Card>
      {sections.map(({ title, paragraphs }) => (
        <SectionCard key={title} title={title}>
          {paragraphs.map(paragraph => (
            <AppText key={paragraph}>{paragraph}</AppText>
          ))}
        </SectionCard>
      ))}
    </Screen>
  );
}

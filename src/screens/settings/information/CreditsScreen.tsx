import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { Card } from '../../../components/Card';
import { PageIntroduction } from '../../../components/PageIntroduction';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { SectionCard } from '../../../components/SectionCard';
import { Stack } from '../../../components/Stack';
import { IconList } from '../IconList';
import { LIBRARIES_BY_LICENCE } from './release';

const WORK_ICONS = {
  font: 'format-font',
  icons: 'shape-outline',
  voice: 'account-voice',
  nutrients: 'food-apple-outline',
  words: 'spellcheck',
  pictures: 'palette-outline',
} as const;

export function CreditsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen header={<ScreenHeader title={t('information.credits.title')} />}>
      <PageIntroduction title={t('information.credits.heading')} message={t('information.credits.message')} />
      <Card>
        <IconList icons={WORK_ICONS} texts={t('information.credits.works', { returnObjects: true })} />
      </Card>
      <SectionCard title={t('information.credits.librariesTitle')}>
        {Object.entries(LIBRARIES_BY_LICENCE).map(([licence, packageNames]) => (
          <Stack key={licence} gap="xs">
            <Badge icon="scale-balance" label={t('information.credits.licence', { licence })} />
            <AppText variant="caption" color="textSecondary">
              {packageNames.join('\n')}
            </AppText>
          </Stack>
        ))}
      </SectionCard>
    </Screen>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../../components/Notice';
import { PageIntroduction } from '../../../components/PageIntroduction';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { SectionCard } from '../../../components/SectionCard';
import { IconList } from '../IconList';
import { ExportAction } from './ExportAction';

const CONTENT_ICONS = {
  summary: 'file-document-outline',
  findings: 'image-multiple-outline',
  calendar: 'calendar-export-outline',
  records: 'database-outline',
} as const;

export function ExportScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen header={<ScreenHeader title={t('ownData.export.title')} />} footer={<ExportAction />}>
      <PageIntroduction title={t('ownData.export.heading')} message={t('ownData.export.message')} />
      <SectionCard title={t('ownData.export.contentsTitle')}>
        <IconList icons={CONTENT_ICONS} texts={t('ownData.export.contents', { returnObjects: true })} />
      </SectionCard>
      <Notice tone="caution" icon="shield-lock-outline" message={t('ownData.export.caution')} />
    </Screen>
  );
}

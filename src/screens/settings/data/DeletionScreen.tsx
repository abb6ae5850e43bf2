import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { ListCard, ListRow } from '../../../components/ListRow';
import { PageIntroduction } from '../../../components/PageIntroduction';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { SectionCard } from '../../../components/SectionCard';
import type { AppScreenProps } from '../../../navigation/routes';
import { IconList } from '../IconList';

const ERASED_ICONS = {
  account: 'account-outline',
  records: 'sprout-outline',
  wallet: 'wallet-outline',
  licence: 'key-variant',
} as const;
const RETAINED_ICONS = { posts: 'account-group-outline', copies: 'content-copy' } as const;

export function DeletionScreen({ navigation }: AppScreenProps<'Deletion'>): ReactElement {
  const { t } = useTranslation();
  const footer = (
    <Button
      variant="urgentOutline"
      label={t('ownData.deletion.continue')}
      onPress={() => navigation.navigate('DeletionConfirmation')}
    />
  );
  return (
    <Screen header={<ScreenHeader title={t('ownData.deletion.title')} />} footer={footer}>
      <PageIntroduction title={t('ownData.deletion.heading')} message={t('ownData.deletion.message')} />
      <ListCard>
        <ListRow
          icon="tray-arrow-down"
          title={t('ownData.deletion.exportFirst')}
          description={t('ownData.export.description')}
          onPress={() => navigation.navigate('Export')}
        />
      </ListCard>
      <SectionCard title={t('ownData.deletion.erasedTitle')}>
        <IconList icons={ERASED_ICONS} texts={t('ownData.deletion.erased', { returnObjects: true })} />
      </SectionCard>
      <SectionCard title={t('ownData.deletion.retainedTitle')}>
        <IconList icons={RETAINED_ICONS} texts={t('ownData.deletion.retained', { returnObjects: true })} />
      </SectionCard>
    </Screen>
  );
}

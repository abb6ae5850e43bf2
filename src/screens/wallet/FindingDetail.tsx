import { parseISO } from 'date-fns/parseISO';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { ConfirmationDialog } from '../../components/ConfirmationDialog';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SectionCard } from '../../components/SectionCard';
import { Stack } from '../../components/Stack';
import { SyncNotice } from '../../components/SyncNotice';
import { formatFullDate } from '../../helpers/dateFormats';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useAppNavigation } from '../../navigation/routes';
import type { WalletFinding } from '../../storage/findingRepository';
import { FindingPhoto } from './image/FindingPhoto';
import { ShareHistory } from './sharing/ShareHistory';
import { UploadBadge } from './UploadBadge';

interface FindingDetailProps {
  finding: WalletFinding;
  onDelete: () => void;
}

export function FindingDetail({ finding, onDelete }: FindingDetailProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const { id, title, date, note, uploadStatus } = finding;

  function confirmDeletion(): void {
    setIsConfirmingDeletion(false);
    onDelete();
  }

  const deleteButton = (
    <IconButton
      icon="trash-can-outline"
      label={t('wallet.delete.action')}
      onPress={() => setIsConfirmingDeletion(true)}
    />
  );
  const footer = (
    <Stack row wrap>
      <Button
        fill
        variant="secondary"
        icon="pencil-outline"
        label={t('wallet.detail.edit')}
        onPress={() => navigation.navigate('EditFinding', { id })}
      />
      <Button
        fill
        icon="share-variant-outline"
        label={t('wallet.detail.share')}
        onPress={() => navigation.navigate('ShareFinding', { id })}
      />
    </Stack>
  );
  return (
    <Screen header={<ScreenHeader title={t('wallet.detail.title')} action={deleteButton} />} footer={footer}>
      <FindingPhoto finding={finding} />
      <AppText role="heading" variant="heading">
        {title}
      </AppText>
      <Stack row wrap gap="xs">
        <Badge icon="calendar-outline" label={formatFullDate(parseISO(date))} />
        <UploadBadge status={uploadStatus} />
      </Stack>
      {note !== '' && (
        <SectionCard title={t('wallet.detail.note')}>
          <AppText selectable>{note}</AppText>
        </SectionCard>
      )}
      <SyncNotice />
      {uploadStatus === 'uploaded' && <ShareHistory findingId={id} />}
      <ConfirmationDialog
        isDestructive
        isVisible={isConfirmingDeletion}
        icon="trash-can-outline"
        title={t('wallet.delete.title')}
        message={t(isOnline ? 'wallet.delete.message' : 'wallet.delete.offlineMessage')}
        confirmLabel={t('wallet.delete.confirm')}
        cancelLabel={t('wallet.delete.keep')}
        onConfirm={confirmDeletion}
        onCancel={() => setIsConfirmingDeletion(false)}
      />
    </Screen>
  );
}

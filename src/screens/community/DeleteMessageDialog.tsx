import type { Message, MessageKind } from '@sorrel/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmationDialog } from '../../components/ConfirmationDialog';
import { deleteMessage } from '../../services/communityApi';
import { useCommunityMutation } from './useCommunity';

export interface MessageActionProps {
  kind: MessageKind;
  message: Message;
  onClose: () => void;
}

export function DeleteMessageDialog({ kind, message, onClose }: MessageActionProps): ReactElement {
  const { t } = useTranslation();
  const deletion = useCommunityMutation(api => deleteMessage(api, { kind, id: message.id }));
  return (
    <ConfirmationDialog
      isVisible
      isDestructive
      icon="trash-can-outline"
      title={t(`community.${kind}.deleteTitle`)}
      message={t(`community.${kind}.deleteMessage`)}
      confirmLabel={t('community.confirmDeletion')}
      isBusy={deletion.isPending}
      error={deletion.error}
      onConfirm={() => deletion.mutate(undefined, { onSuccess: onClose })}
      onCancel={onClose}
    />
  );
}

import { DELETED_AUTHOR_NICKNAME, REPORT_REASONS, type ReportReason } from '@sorrel/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { OptionCard } from '../../components/OptionCard';
import { RequestErrorNotice } from '../../components/RequestErrorNotice';
import { Stack } from '../../components/Stack';
import type { IconName } from '../../constants/icons';
import { useShowToast } from '../../context/appContexts';
import { blockAuthor, reportMessage } from '../../services/communityApi';
import type { MessageActionProps } from './DeleteMessageDialog';
import { useCommunityMutation } from './useCommunity';

const REASON_ICONS: Record<ReportReason, IconName> = {
  unkind: 'emoticon-sad-outline',
  harmful_advice: 'alert-outline',
  spam: 'bullhorn-outline',
  privacy: 'eye-outline',
  other: 'dots-horizontal',
};

export function ReportSheet({ kind, message: { id, nickname }, onClose }: MessageActionProps): ReactElement {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const [selectedReason, setSelectedReason] = useState<ReportReason>();
  const report = useCommunityMutation((api, reason: ReportReason) =>
    reportMessage(api, { kind, id }, reason),
  );
  const block = useCommunityMutation(api => blockAuthor(api, { kind, id }));

  function closeWithToast(text: string): void {
    onClose();
    showToast(text);
  }

  function sendReport(): void {
    if (selectedReason) {
      report.mutate(selectedReason, { onSuccess: () => closeWithToast(t('community.report.sent')) });
    }
  }

  function sendBlock(): void {
    block.mutate(undefined, { onSuccess: () => closeWithToast(t('community.blocks.added', { nickname })) });
  }

  const footer = (
    <>
      <RequestErrorNotice error={report.error ?? block.error} />
      <Button
        label={t('community.report.send')}
        disabled={!selectedReason}
        isBusy={report.isPending}
        onPress={sendReport}
      />
      {nickname !== DELETED_AUTHOR_NICKNAME && (
        <Button
          variant="link"
          icon="account-cancel-outline"
          label={t('community.blocks.add', { nickname })}
          isBusy={block.isPending}
          onPress={sendBlock}
        />
      )}
    </>
  );
  return (
    <BottomSheet isVisible title={t('community.report.title')} footer={footer} onClose={onClose}>
      <Stack role="radiogroup">
        {REPORT_REASONS.map(reason => (
          <OptionCard
            key={reason}
            role="radio"
            icon={REASON_ICONS[reason]}
            title={t(`community.report.reasons.${reason}.title`)}
            description={t(`community.report.reasons.${reason}.description`)}
            isSelected={reason === selectedReason}
            onPress={() => setSelectedReason(reason)}
          />
        ))}
      </Stack>
    </BottomSheet>
  );
}

import { useState, type ComponentProps, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmationDialog } from '../../components/ConfirmationDialog';
import { OptionCard } from '../../components/OptionCard';
import { Stack } from '../../components/Stack';

interface SeriesDialogProps extends Omit<
  ComponentProps<typeof ConfirmationDialog>,
  'isVisible' | 'onConfirm'
> {
  followingCount: number;
  onConfirm: (includesFollowing: boolean) => void;
}

/** Confirms an action on an appointment, and asks whether it includes the following occurrences, if any. */
export function SeriesDialog({ followingCount, onConfirm, ...dialogProps }: SeriesDialogProps): ReactElement {
  const { t } = useTranslation();
  const [includesFollowing, setIncludesFollowing] = useState(false);
  return (
    <ConfirmationDialog {...dialogProps} isVisible onConfirm={() => onConfirm(includesFollowing)}>
      {followingCount > 0 && (
        <Stack role="radiogroup" aria-label={t('appointments.scope.label')} gap="xs">
          <OptionCard
            role="radio"
            icon="calendar-outline"
            title={t('appointments.scope.single')}
            description={t('appointments.count', { count: 1 })}
            isSelected={!includesFollowing}
            onPress={() => setIncludesFollowing(false)}
          />
          <OptionCard
            role="radio"
            icon="calendar-multiple"
            title={t('appointments.scope.following')}
            description={t('appointments.count', { count: followingCount + 1 })}
            isSelected={includesFollowing}
            onPress={() => setIncludesFollowing(true)}
          />
        </Stack>
      )}
    </ConfirmationDialog>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { ConfirmingButton } from './ConfirmingButton';

/** Why starting needs a confirmation. */
export type StartWarning = 'checkIn' | 'surgeryDay' | 'unsuitable' | 'hurt' | 'level';

interface StartButtonProps {
  label: string;
  warning: StartWarning | null;
  onStart: () => void;
}

export function StartButton({ label, warning, onStart }: StartButtonProps): ReactElement {
  const { t } = useTranslation();
  if (warning === null) {
    return <Button fill icon="play" label={label} onPress={onStart} />;
  }
  return (
    <ConfirmingButton
      button={{ fill: true, icon: 'play', label }}
      dialog={{
        icon: 'alert-outline',
        title: t(`exercise.start.${warning}Title`),
        message: t(`exercise.start.${warning}Message`),
        confirmLabel: t('exercise.start.confirm'),
        cancelLabel: t('exercise.start.cancel'),
        isDestructive: true,
      }}
      onConfirm={onStart}
    />
  );
}

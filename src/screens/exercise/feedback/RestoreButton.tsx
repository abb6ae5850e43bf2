import type { Exercise } from '@sorrel/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useLocalWrite } from '../../../hooks/useLocalWrite';
import { restoreHurtExercise } from '../../../session/exerciseActions';
import { ConfirmingButton } from '../ConfirmingButton';

export function RestoreButton({ exercise }: { exercise: Exercise }): ReactElement {
  const { t } = useTranslation();
  const saveRestoration = useLocalWrite(restoreHurtExercise);
  return (
    <ConfirmingButton
      button={{ variant: 'secondary', icon: 'restore', label: t('exercise.paused.restore') }}
      dialog={{
        icon: 'restore',
        title: t('exercise.paused.restoreTitle', { title: exercise.title }),
        message: t('exercise.paused.restoreMessage'),
        confirmLabel: t('exercise.paused.restoreConfirm'),
      }}
      onConfirm={() => saveRestoration(exercise.id)}
    />
  );
}

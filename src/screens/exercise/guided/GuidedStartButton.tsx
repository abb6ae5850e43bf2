import type { PersonalCatalogue, Routine } from '@sorrel/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppNavigation } from '../../../navigation/routes';
import { StartButton, type StartWarning } from '../StartButton';
import { usePersonalCatalogue } from '../usePersonalCatalogue';
import { useRestReason } from '../useRestReason';
import { useIsResumable } from './useCheckpoint';

function getStartWarning(routine: Routine, catalogue: PersonalCatalogue | undefined): StartWarning | null {
  if (routine.isSuitable) {
    return null;
  }
  if (routine.kind === 'workout') {
    return 'level';
  }
  return catalogue?.hurtIds.has(routine.id) ? 'hurt' : 'unsuitable';
}

/** The only way into the guided view, so an unsuitable routine always needs a confirmation. */
export function GuidedStartButton({
  routine,
  completionId,
}: {
  routine: Routine;
  completionId: string;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const catalogue = usePersonalCatalogue();
  const isResumable = useIsResumable(routine);
  const restReason = useRestReason();
  const { kind, id } = routine;
  return (
    <StartButton
      label={t(`exercise.start.${isResumable ? 'resume' : kind}`)}
      warning={restReason ?? getStartWarning(routine, catalogue)}
      onStart={() => navigation.navigate('GuidedSession', { kind, id, completionId })}
    />
  );
}

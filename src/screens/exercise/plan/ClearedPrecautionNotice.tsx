import type { Precaution } from '@sorrel/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../../components/Notice';
import { PRECAUTION_ICONS } from '../../../constants/icons';
import { useShowToast } from '../../../context/appContexts';
import { useLocalWrite } from '../../../hooks/useLocalWrite';
import { liftPrecaution } from '../../../session/precautionActions';
import { ConfirmingButton } from '../ConfirmingButton';

/** Offers to lift a precaution that the care team has cleared. A clearance alone never changes the profile. */
export function ClearedPrecautionNotice({ precaution }: { precaution: Precaution }): ReactElement {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const saveLift = useLocalWrite(async (session, liftedPrecaution: Precaution, now) => {
    await liftPrecaution(session, liftedPrecaution, now);
    showToast(t('exercise.clearance.lifted'));
  });
  const values = { precaution: t(`vocabulary.precautions.${precaution}.title`) };

  return (
    <Notice
      tone="caution"
      title={t('exercise.clearance.precautionTitle')}
      message={t('exercise.clearance.precautionMessage', values)}
    >
      <ConfirmingButton
        button={{ variant: 'outline', label: t('exercise.clearance.lift') }}
        dialog={{
          icon: PRECAUTION_ICONS[precaution],
          title: t('exercise.clearance.liftTitle'),
          message: t('exercise.clearance.liftMessage', values),
          confirmLabel: t('exercise.clearance.liftConfirm'),
          cancelLabel: t('exercise.clearance.liftCancel'),
        }}
        onConfirm={() => saveLift(precaution)}
      />
    </Notice>
  );
}

import type { CheckInWarning } from '@sorrel/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { ModalFrame } from '../../components/ModalFrame';
import { CheckInWarningCard } from './CheckInWarningCard';

interface WarningDialogProps {
  warning: CheckInWarning;
  onClose: () => void;
}

/** Puts the warning in front of the user, wherever the check-in is scrolled to. */
export function WarningDialog({ warning, onClose }: WarningDialogProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ModalFrame isVisible label={t('careTeam.title')} justify="center" onClose={onClose}>
      <ScrollView keyboardShouldPersistTaps="handled" style={styles.dialog}>
        <CheckInWarningCard warning={warning}>
          <Button variant="link" label={t('common.close')} onPress={onClose} />
        </CheckInWarningCard>
      </ScrollView>
    </ModalFrame>
  );
}

const styles = StyleSheet.create({ dialog: { flexGrow: 0, width: '92%', maxWidth: 420, maxHeight: '85%' } });

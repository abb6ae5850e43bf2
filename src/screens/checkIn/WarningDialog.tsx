import type { CheckInWarning } from '@sorrel/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ModalFrame } from '../../components/ModalFrame';
import { radius, space } from '../../constants/theme';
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
      <Card gap="xs" style={styles.dialog}>
        <ScrollView keyboardShouldPersistTaps="handled">
          <CheckInWarningCard warning={warning} />
        </ScrollView>
        <Button variant="link" label={t('common.close')} onPress={onClose} />
      </Card>
    </ModalFrame>
  );
}

const styles = StyleSheet.create({
  dialog: { width: '92%', maxWidth: 420, maxHeight: '85%', padding: space.xs, borderRadius: radius.hero },
});

import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import type { IconName } from '../constants/icons';
import { MAX_CONTROL_FONT_SCALE, radius, space } from '../constants/theme';
import { MaxFontScaleContext } from '../context/maxFontScaleContext';
import { useIsLargeText } from '../hooks/useIsLargeText';
import { useIsNarrow } from '../hooks/useIsNarrow';
import { createUseStyles } from '../hooks/useTheme';
import { AppText } from './AppText';
import { Button } from './Button';
import { IconTile } from './IconTile';
import { ModalFrame } from './ModalFrame';
import { RequestErrorNotice } from './RequestErrorNotice';
import { Stack } from './Stack';

interface ConfirmationDialogProps {
  isVisible: boolean;
  icon: IconName;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isBusy?: boolean;
  error?: Error | null;
  onConfirm: () => void;
  onCancel: () => void;
  /** Inputs, shown between the message and the buttons. */
  children?: ReactNode;
}

export function ConfirmationDialog(props: ConfirmationDialogProps): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const isNarrow = useIsNarrow();
  const styles = useStyles();
  return (
    <ModalFrame label={props.title} isVisible={props.isVisible} justify="center" onClose={props.onCancel}>
      <Stack gap="md" style={[styles.card, isNarrow && styles.narrowCard]}>
        <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
          <Stack align="center">
            {!isLargeText && <IconTile icon={props.icon} size={56} isUrgent={props.isDestructive} />}
            <AppText role="heading" variant="heading" align="center" maxFontSizeMultiplier={1.5}>
              {props.title}
            </AppText>
            <AppText color="textSecondary" align="center">
              {props.message}
            </AppText>
          </Stack>
          {props.children}
        </ScrollView>
        {/* The buttons do not scroll, so that cancelling is always as visible as confirming. */}
        <MaxFontScaleContext value={MAX_CONTROL_FONT_SCALE}>
          <RequestErrorNotice error={props.error ?? null} />
          <Stack gap="xs">
            <Button
              variant={props.isDestructive ? 'urgent' : 'primary'}
              label={props.confirmLabel}
              isBusy={props.isBusy}
              onPress={props.onConfirm}
            />
            <Button variant="link" label={props.cancelLabel ?? t('common.cancel')} onPress={props.onCancel} />
          </Stack>
        </MaxFontScaleContext>
      </Stack>
    </ModalFrame>
  );
}

const useStyles = createUseStyles(colors => ({
  card: {
    width: '92%',
    maxWidth: 400,
    maxHeight: '85%',
    padding: space.lg,
    paddingBottom: space.sm,
    borderRadius: radius.hero,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  narrowCard: { padding: space.md },
  content: { gap: space.md },
}));

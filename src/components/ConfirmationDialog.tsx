import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import type { IconName } from '../constants/icons';
import { radius, space } from '../constants/theme';
import { useIsLargeText } from '../hooks/useIsLargeText';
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
  const styles = useStyles();
  return (
    <ModalFrame label={props.title} isVisible={props.isVisible} justify="center" onClose={props.onCancel}>
      <ScrollView
        style={styles.card}
        contentContainerStyle={[styles.content, isLargeText && styles.largeTextContent]}
      >
        <Stack align="center">
          {!isLargeText && <IconTile icon={props.icon} size={56} />}
          <AppText role="heading" variant="heading" align="center" maxFontSizeMultiplier={1.5}>
            {props.title}
          </AppText>
          <AppText color="textSecondary" align="center">
            {props.message}
          </AppText>
        </Stack>
        {props.children}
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
      </ScrollView>
    </ModalFrame>
  );
}

const useStyles = createUseStyles(colors => ({
  card: {
    flexGrow: 0,
    width: '88%',
    maxWidth: 400,
    maxHeight: '85%',
    borderRadius: radius.hero,
    backgroundColor: colors.card,
  },
  largeTextContent: { padding: space.md },
  content: { gap: space.md, padding: space.lg, paddingBottom: space.md },
}));

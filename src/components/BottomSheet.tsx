import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_CONTENT_WIDTH, MAX_HEADER_FONT_SCALE, radius, space } from '../constants/theme';
import { createUseStyles } from '../hooks/useTheme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { ModalFrame } from './ModalFrame';
import { Stack } from './Stack';

interface BottomSheetProps {
  title: string;
  isVisible: boolean;
  onClose: () => void;
  footer?: ReactNode;
  children: ReactNode;
}

export function BottomSheet({ title, isVisible, onClose, footer, children }: BottomSheetProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <ModalFrame label={title} isVisible={isVisible} justify="flex-end" onClose={onClose}>
      <Stack style={[styles.sheet, { paddingBottom: insets.bottom + space.md }]}>
        <Stack row style={styles.section}>
          <AppText role="heading" variant="heading" maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE} fill>
            {title}
          </AppText>
          <IconButton icon="close" label={t('common.close')} onPress={onClose} />
        </Stack>
        <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.section}>
          {children}
        </ScrollView>
        {footer && <Stack style={styles.section}>{footer}</Stack>}
      </Stack>
    </ModalFrame>
  );
}

const useStyles = createUseStyles(colors => ({
  sheet: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    maxHeight: '90%',
    paddingTop: space.md,
    borderTopLeftRadius: radius.hero,
    borderTopRightRadius: radius.hero,
    backgroundColor: colors.background,
  },
  section: { gap: space.sm, paddingHorizontal: space.md },
}));

import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_CONTENT_WIDTH, MAX_HEADER_FONT_SCALE, radius, space } from '../constants/theme';
import { createUseStyles } from '../hooks/useTheme';
import { AppText } from './AppText';
import { Footer } from './Footer';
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
      <Stack gap="none" style={styles.sheet}>
        <Stack row style={styles.header}>
          <AppText role="heading" variant="heading" maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE} fill>
            {title}
          </AppText>
          <IconButton icon="close" label={t('common.close')} onPress={onClose} />
        </Stack>
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, { paddingBottom: space.md + (footer ? 0 : insets.bottom) }]}
        >
          {children}
        </ScrollView>
        {footer && <Footer>{footer}</Footer>}
      </Stack>
    </ModalFrame>
  );
}

const useStyles = createUseStyles(colors => ({
  sheet: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    maxHeight: '90%',
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.border,
    borderTopLeftRadius: radius.hero,
    borderTopRightRadius: radius.hero,
    backgroundColor: colors.background,
  },
  header: { padding: space.md, paddingBottom: space.sm },
  content: { gap: space.sm, paddingHorizontal: space.md },
}));

import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, TextInput } from 'react-native';

import { Icon } from '../../components/Icon';
import { Stack } from '../../components/Stack';
import { Touchable } from '../../components/Touchable';
import {
  MAX_INLINE_FIELD_FONT_SCALE,
  MIN_TOUCH_SIZE,
  radius,
  space,
  textVariants,
} from '../../constants/theme';
import { useShowToast } from '../../context/appContexts';
import { createUseStyles, useColors } from '../../hooks/useTheme';

export function Composer({ onSend }: { onSend: (text: string) => void }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const styles = useStyles();
  const showToast = useShowToast();
  const [text, setText] = useState('');

  function sendText(): void {
    if (text.trim() === '') {
      showToast(t('chat.emptyMessage'), 'error');
      return;
    }
    // The keyboard would cover the reply, which may be a warning.
    Keyboard.dismiss();
    onSend(text.trim());
    setText('');
  }

  return (
    <Stack row gap="xs" style={styles.composer}>
      <TextInput
        maxFontSizeMultiplier={MAX_INLINE_FIELD_FONT_SCALE}
        aria-label={t('chat.prompt')}
        placeholder={t('chat.prompt')}
        placeholderTextColor={colors.textSecondary}
        value={text}
        onChangeText={setText}
        onSubmitEditing={sendText}
        enterKeyHint="send"
        autoComplete="off"
        style={styles.input}
      />
      <Touchable label={t('chat.send')} onPress={sendText} style={styles.sendButton}>
        <Icon name="send" color="onPrimary" />
      </Touchable>
    </Stack>
  );
}

const useStyles = createUseStyles(colors => ({
  composer: { padding: 4, borderRadius: radius.card + 2, borderWidth: 1, borderColor: colors.outline },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: space.sm,
    color: colors.text,
    fontFamily: textVariants.body.fontFamily,
    fontSize: textVariants.body.fontSize,
  },
  sendButton: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.button,
    backgroundColor: colors.primary,
  },
}));

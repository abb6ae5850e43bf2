import { useState, type ReactElement, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, type TextInputProps } from 'react-native';

import { radius, space, textVariants } from '../constants/theme';
import { useIsLargeText } from '../hooks/useIsLargeText';
import { createUseStyles, useColors } from '../hooks/useTheme';
import { AppText } from './AppText';
import { FieldError } from './FieldError';
import { IconButton } from './IconButton';
import { Stack } from './Stack';

export interface TextFieldProps extends TextInputProps {
  label: string;
  hint?: string;
  errorMessage?: string;
  /** Hides the text and adds a button that reveals it. */
  isPassword?: boolean;
  ref?: Ref<TextInput>;
}

const PASSWORD_INPUT_PROPS = { autoCapitalize: 'none', autoCorrect: false } as const;

export function TextField({
  label,
  hint,
  placeholder,
  errorMessage,
  isPassword,
  style,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const styles = useStyles();
  const [isRevealed, setIsRevealed] = useState(false);
  const hasError = errorMessage !== undefined;
  // A placeholder cannot wrap, so large text shows it as the hint.
  const isLargeText = useIsLargeText();
  const hintText = isLargeText ? (hint ?? placeholder) : hint;

  return (
    <Stack gap="xs">
      <AppText variant="label">{label}</AppText>
      <Stack justify="center">
        <TextInput
          aria-label={label}
          accessibilityHint={errorMessage ?? hintText}
          placeholder={isLargeText ? undefined : placeholder}
          placeholderTextColor={colors.textSecondary}
          secureTextEntry={isPassword && !isRevealed}
          {...(isPassword && PASSWORD_INPUT_PROPS)}
          {...inputProps}
          style={[
            styles.input,
            inputProps.multiline && styles.multiline,
            isPassword && styles.password,
            hasError && styles.invalid,
            style,
          ]}
        />
        {isPassword && (
          <Stack style={styles.revealButton}>
            <IconButton
              variant="plain"
              icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
              label={t(isRevealed ? 'common.hidePassword' : 'common.showPassword')}
              onPress={() => setIsRevealed(!isRevealed)}
            />
          </Stack>
        )}
      </Stack>
      {hasError && <FieldError message={errorMessage} />}
      {!hasError && hintText !== undefined && (
        <AppText variant="caption" color="textSecondary">
          {hintText}
        </AppText>
      )}
    </Stack>
  );
}

const useStyles = createUseStyles(colors => ({
  // No lineHeight: iOS misplaces the text of a single-line input that has one.
  input: {
    minHeight: 54,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.button,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
    color: colors.text,
    fontFamily: textVariants.body.fontFamily,
    fontSize: textVariants.body.fontSize,
  },
  multiline: { minHeight: 120, textAlignVertical: 'top' },
  password: { paddingRight: 54 },
  invalid: { borderColor: colors.urgent },
  revealButton: { position: 'absolute', right: space.xxs },
}));

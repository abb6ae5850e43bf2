import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput } from 'react-native';

import { MAX_INLINE_FIELD_FONT_SCALE, MIN_TOUCH_SIZE, radius, space, textVariants } from '../constants/theme';
import { createUseStyles, useColors } from '../hooks/useTheme';
import { useCardStyles } from './Card';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Stack } from './Stack';

interface SearchFieldProps {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  /** A button at the end of the field, such as the one that opens the filters. */
  accessory?: ReactNode;
}

export function SearchField({ label, value, onChangeText, accessory }: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const cardStyles = useCardStyles();
  const styles = useStyles();
  return (
    <Stack row gap="none" style={[cardStyles.surface, styles.field]}>
      <Icon name="magnify" color="textSecondary" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.textSecondary}
        value={value}
        onChangeText={onChangeText}
        maxFontSizeMultiplier={MAX_INLINE_FIELD_FONT_SCALE}
        maxLength={100}
        autoCorrect={false}
        autoCapitalize="none"
        enterKeyHint="search"
        style={styles.input}
      />
      {value !== '' && (
        <IconButton
          variant="plain"
          icon="close"
          label={t('common.clearSearch')}
          onPress={() => onChangeText('')}
        />
      )}
      {accessory}
    </Stack>
  );
}

const useStyles = createUseStyles(colors => ({
  field: { paddingLeft: 12, paddingRight: space.xxs, borderRadius: radius.pill },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: space.xs,
    color: colors.text,
    fontFamily: textVariants.body.fontFamily,
    fontSize: textVariants.body.fontSize,
  },
}));

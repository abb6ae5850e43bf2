import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';

import type { IconName } from '../constants/icons';
import { radius, space } from '../constants/theme';
import { createUseStyles } from '../hooks/useTheme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Stack } from './Stack';
import { Touchable } from './Touchable';

interface PickerFieldProps {
  label: string;
  icon: IconName;
  valueText: string;
  onPress: () => void;
}

/** A form field that shows its value and opens a picker. */
export function PickerField({ label, icon, valueText, onPress }: PickerFieldProps): ReactElement {
  const styles = useStyles();

  function handlePress(): void {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <Stack gap="xs">
      <AppText variant="label">{label}</AppText>
      <Touchable label={`${label}: ${valueText}`} onPress={handlePress} style={styles.field}>
        <Icon name={icon} size={22} />
        <AppText>{valueText}</AppText>
        <Stack align="flex-end" style={styles.indicator}>
          <Icon name="chevron-down" size={20} color="textSecondary" />
        </Stack>
      </Touchable>
    </Stack>
  );
}

const useStyles = createUseStyles(colors => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    minHeight: 54,
    paddingLeft: 12,
    paddingRight: space.xs,
    paddingVertical: space.sm,
    borderRadius: radius.button,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  indicator: { flexGrow: 1 },
}));

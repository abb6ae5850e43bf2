import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { space } from '../constants/theme';
import { AppText } from './AppText';
import { FieldError } from './FieldError';
import { Icon } from './Icon';
import { Stack } from './Stack';
import { Touchable } from './Touchable';

interface CheckboxProps {
  label: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
  errorMessage?: string;
}

export function Checkbox({ label, isChecked, onChange, errorMessage }: CheckboxProps): ReactElement {
  return (
    <Stack gap="xs">
      <Touchable
        label={label}
        role="checkbox"
        aria-checked={isChecked}
        onPress={() => onChange(!isChecked)}
        style={styles.row}
      >
        <Icon
          name={isChecked ? 'checkbox-marked' : 'checkbox-blank-outline'}
          size={30}
          color={isChecked ? 'primary' : 'outline'}
        />
        <AppText fill>{label}</AppText>
      </Touchable>
      {errorMessage !== undefined && <FieldError message={errorMessage} />}
    </Stack>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', alignItems: 'center', gap: space.sm } });

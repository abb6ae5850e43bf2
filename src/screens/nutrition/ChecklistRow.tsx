import type { ReactElement, ReactNode } from 'react';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Stack } from '../../components/Stack';
import { Touchable } from '../../components/Touchable';
import { space } from '../../constants/theme';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { createUseStyles } from '../../hooks/useTheme';

interface QuantityTextProps {
  amount?: string;
  name: string;
  note?: string;
  isChecked?: boolean;
}

/** An amount and a name in two columns, which stack for large text. */
export function QuantityText({ amount, name, note, isChecked }: QuantityTextProps): ReactElement {
  const styles = useStyles();
  const isRow = !useIsLargeText();
  const color = isChecked ? 'textSecondary' : 'text';
  return (
    <Stack fill row={isRow} gap={isRow ? 'xs' : 'none'}>
      {amount !== undefined && (
        <AppText variant="bodyStrong" color={color} style={styles.amount}>
          {amount}
        </AppText>
      )}
      <Stack fill={isRow} gap="none">
        <AppText color={color} style={isChecked && styles.checked}>
          {name}
        </AppText>
        {note !== undefined && (
          <AppText variant="caption" color="textSecondary">
            {note}
          </AppText>
        )}
      </Stack>
    </Stack>
  );
}

interface ChecklistRowProps extends QuantityTextProps {
  isChecked: boolean;
  onToggle: () => void;
  /** A control at the end of the row. */
  accessory?: ReactNode;
}

export function ChecklistRow({
  amount,
  name,
  note,
  isChecked,
  onToggle,
  accessory,
}: ChecklistRowProps): ReactElement {
  const styles = useStyles();
  const title = amount === undefined ? name : `${amount} ${name}`;
  return (
    <Stack row gap="none" style={styles.row}>
      <Touchable
        label={note === undefined ? title : `${title}, ${note}`}
        role="checkbox"
        aria-checked={isChecked}
        onPress={onToggle}
        style={styles.checkbox}
      >
        <Icon
          name={isChecked ? 'check-circle' : 'circle-outline'}
          size={26}
          color={isChecked ? 'primary' : 'outline'}
        />
        <QuantityText amount={amount} name={name} note={note} isChecked={isChecked} />
      </Touchable>
      {accessory}
    </Stack>
  );
}

const useStyles = createUseStyles(colors => ({
  row: { borderTopWidth: 1, borderTopColor: colors.border },
  checkbox: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingVertical: space.xs },
  amount: { minWidth: 68, flexShrink: 0 },
  checked: { textDecorationLine: 'line-through' },
}));

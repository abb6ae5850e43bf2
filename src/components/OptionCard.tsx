import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { IconName } from '../constants/icons';
import { space } from '../constants/theme';
import { useIsLargeText } from '../hooks/useIsLargeText';
import { AppText } from './AppText';
import { useCardStyles } from './Card';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { Stack } from './Stack';
import { Touchable } from './Touchable';

const INDICATOR_ICONS = {
  radio: { selected: 'check-circle', unselected: 'circle-outline' },
  checkbox: { selected: 'checkbox-marked', unselected: 'checkbox-blank-outline' },
} as const;

interface OptionCardProps {
  role: 'radio' | 'checkbox';
  icon: IconName;
  title: string;
  description: string;
  isSelected: boolean;
  onPress: () => void;
}

export function OptionCard({
  role,
  icon,
  title,
  description,
  isSelected,
  onPress,
}: OptionCardProps): ReactElement {
  const cardStyles = useCardStyles();
  const isLargeText = useIsLargeText();
  const { selected, unselected } = INDICATOR_ICONS[role];
  return (
    <Touchable
      label={`${title}. ${description}`}
      role={role}
      aria-checked={isSelected}
      onPress={onPress}
      style={[cardStyles.surface, isSelected && cardStyles.selected, styles.option]}
    >
      {!isLargeText && <IconTile icon={icon} />}
      <Stack fill gap="none">
        <AppText variant="bodyStrong">{title}</AppText>
        <AppText variant="caption" color="textSecondary">
          {description}
        </AppText>
      </Stack>
      <Icon name={isSelected ? selected : unselected} size={26} color={isSelected ? 'primary' : 'outline'} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: { flexDirection: 'row', alignItems: 'center', gap: space.sm, minHeight: 70, padding: 12 },
});

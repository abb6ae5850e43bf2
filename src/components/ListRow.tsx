import { Children, Fragment, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { IconName } from '../constants/icons';
import { space } from '../constants/theme';
import { useIsLargeText } from '../hooks/useIsLargeText';
import { AppText } from './AppText';
import { Card } from './Card';
import { Divider } from './Divider';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { Stack } from './Stack';
import { Touchable } from './Touchable';

interface ListRowProps {
  icon: IconName;
  title: string;
  description?: string;
  /** Makes the row a switch in this state. Without it, the row leads to another screen. */
  isOn?: boolean;
  onPress: () => void;
}

export function ListRow({ icon, title, description, isOn, onPress }: ListRowProps): ReactElement {
  const isLargeText = useIsLargeText();
  const isSwitch = isOn !== undefined;
  return (
    <Touchable
      label={description ? `${title}. ${description}` : title}
      role={isSwitch ? 'switch' : 'button'}
      aria-checked={isOn}
      onPress={onPress}
      style={styles.row}
    >
      {!isLargeText && <IconTile icon={icon} />}
      <Stack fill gap="none">
        <AppText variant="bodyStrong">{title}</AppText>
        {description !== undefined && (
          <AppText variant="caption" color="textSecondary">
            {description}
          </AppText>
        )}
      </Stack>
      {isSwitch ? (
        <Icon
          name={isOn ? 'toggle-switch' : 'toggle-switch-off'}
          size={46}
          color={isOn ? 'primary' : 'outline'}
        />
      ) : (
        <Icon name="chevron-right" color="textSecondary" />
      )}
    </Touchable>
  );
}

/** A card of rows with dividers between them. */
export function ListCard({ children }: { children: ReactNode }): ReactElement {
  return (
    <Card gap="none" style={styles.card}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={(child as ReactElement).key}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: space.xxs, paddingHorizontal: 12 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: space.sm },
});

import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Stack } from '../../components/Stack';
import { Touchable } from '../../components/Touchable';
import type { IconName } from '../../constants/icons';
import { space } from '../../constants/theme';

interface TipGroupProps {
  icon: IconName;
  title: string;
  tips: readonly string[];
  isInitiallyOpen: boolean;
}

export function TipGroup({ icon, title, tips, isInitiallyOpen }: TipGroupProps): ReactElement | null {
  const [isOpen, setIsOpen] = useState(isInitiallyOpen);
  if (tips.length === 0) {
    return null;
  }
  return (
    <Card gap="none" style={styles.group}>
      <Touchable
        label={title}
        aria-expanded={isOpen}
        onPress={() => setIsOpen(!isOpen)}
        style={styles.header}
      >
        <Icon name={icon} size={22} />
        <AppText variant="bodyStrong" fill>
          {title}
        </AppText>
        <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} color="textSecondary" />
      </Touchable>
      {isOpen && (
        <Stack role="list" gap="xs" style={styles.tips}>
          {tips.map(tip => (
            <Stack key={tip} row role="listitem" align="flex-start">
              <AppText aria-hidden color="primary">
                •
              </AppText>
              <AppText fill>{tip}</AppText>
            </Stack>
          ))}
        </Stack>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  group: { padding: 0 },
  header: { flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingHorizontal: space.sm },
  tips: { paddingHorizontal: 12, paddingBottom: 12 },
});

import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { space } from '../constants/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Stack } from './Stack';
import { SummaryCard } from './SummaryCard';

/** The one thing to try after a chapter or a course unit. */
export function SuggestionCard({ title, suggestion }: { title: string; suggestion: string }): ReactElement {
  return (
    <SummaryCard gap="xs" style={styles.card}>
      <Stack row gap="xs">
        <Icon name="lightbulb-on-outline" color="highlight" />
        <AppText role="heading" variant="subheading" color="onSummary">
          {title}
        </AppText>
      </Stack>
      <AppText color="onSummary">{suggestion}</AppText>
    </SummaryCard>
  );
}

const styles = StyleSheet.create({ card: { padding: space.md } });

import { clampServings, MAX_SERVINGS, MIN_SERVINGS } from '@sorrel/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet } from 'react-native';

import { AppText } from '../../../components/AppText';
import { IconButton } from '../../../components/IconButton';
import { Stack } from '../../../components/Stack';

interface ServingsStepperProps {
  servings: number;
  onChange: (servings: number) => void;
}

export function ServingsStepper({ servings, onChange }: ServingsStepperProps): ReactElement {
  const { t } = useTranslation();

  function changeServings(delta: number): void {
    const count = clampServings(servings + delta);
    onChange(count);
    AccessibilityInfo.announceForAccessibility(t('nutrition.servings', { count }));
  }

  return (
    <Stack row gap="xxs">
      <IconButton
        variant="tinted"
        icon="minus"
        label={t('nutrition.recipe.fewerServings')}
        disabled={servings <= MIN_SERVINGS}
        onPress={() => changeServings(-1)}
      />
      <Stack accessible gap="none" align="center" style={styles.value}>
        <AppText variant="subheading">{servings}</AppText>
        <AppText variant="caption" color="textSecondary">
          {t('nutrition.recipe.servingsUnit', { count: servings })}
        </AppText>
      </Stack>
      <IconButton
        variant="tinted"
        icon="plus"
        label={t('nutrition.recipe.moreServings')}
        disabled={servings >= MAX_SERVINGS}
        onPress={() => changeServings(1)}
      />
    </Stack>
  );
}

// The minimum width keeps the buttons still when the label changes between singular and plural.
const styles = StyleSheet.create({ value: { minWidth: 62 } });

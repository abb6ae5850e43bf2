import type { Nutrients } from '@sorrel/domain';
import type { TFunction } from 'i18next';
import round from 'lodash/round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/AppText';
import { SectionCard } from '../../../components/SectionCard';
import { Stack } from '../../../components/Stack';
import { radius, space } from '../../../constants/theme';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { createUseStyles } from '../../../hooks/useTheme';

const TILE_KEYS = ['kcal', 'protein', 'fibre', 'fat'] as const;
const ROW_KEYS = ['saturatedFat', 'carbohydrate', 'sugars', 'salt', 'calciumMg', 'ironMg'] as const;
const MIN_WHOLE_NUMBER_AMOUNT = 5;

/** The figures are estimates, so only small amounts keep a decimal place. */
function formatNutrient(nutrients: Nutrients, key: keyof Nutrients, t: TFunction): string {
  const amount = round(nutrients[key], nutrients[key] < MIN_WHOLE_NUMBER_AMOUNT ? 1 : 0);
  if (key === 'kcal') {
    return String(amount);
  }
  return t(key.endsWith('Mg') ? 'nutrition.nutrients.milligrams' : 'nutrition.nutrients.grams', { amount });
}

export function NutrientsCard({ nutrients }: { nutrients: Nutrients }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const flexBasis = useIsLargeText() ? '40%' : '20%';
  return (
    <SectionCard title={t('nutrition.nutrients.title')}>
      <Stack row wrap gap="xs">
        {TILE_KEYS.map(key => (
          <Stack key={key} accessible gap="none" align="center" style={[styles.tile, { flexBasis }]}>
            <AppText variant="subheading">{formatNutrient(nutrients, key, t)}</AppText>
            <AppText variant="caption" color="textSecondary">
              {t(`nutrition.nutrients.names.${key}`)}
            </AppText>
          </Stack>
        ))}
      </Stack>
      <Stack gap="xs">
        {ROW_KEYS.map(key => (
          <Stack key={key} row wrap accessible gap="xxs" justify="space-between">
            <AppText color="textSecondary">{t(`nutrition.nutrients.names.${key}`)}</AppText>
            <AppText variant="bodyStrong">{formatNutrient(nutrients, key, t)}</AppText>
          </Stack>
        ))}
      </Stack>
      <AppText variant="caption" color="textSecondary">
        {t('nutrition.nutrients.estimate')}
      </AppText>
    </SectionCard>
  );
}

const useStyles = createUseStyles(colors => ({
  tile: {
    flexGrow: 1,
    paddingVertical: space.sm,
    borderRadius: radius.button,
    backgroundColor: colors.selectedSurface,
  },
}));

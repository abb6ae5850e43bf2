import type { Goal, SwapDirection } from '@sorrel/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { BottomSheet } from '../../components/BottomSheet';
import { Icon } from '../../components/Icon';
import { ListCard, ListRow } from '../../components/ListRow';
import { Touchable } from '../../components/Touchable';
import { MAX_HEADER_FONT_SCALE } from '../../constants/theme';
import { useSwapGoal } from '../../hooks/useGoals';

const DIRECTION_ICONS = { different: 'shuffle-variant', gentler: 'feather' } as const;

export function SwapButton({ goal }: { goal: Goal }): ReactElement {
  const { t } = useTranslation();
  const swapGoal = useSwapGoal(goal);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const title = t('goals.swap.title', { area: t(`vocabulary.areas.${goal.area}`).toLowerCase() });
  const directions: SwapDirection[] = goal.kind === 'rest' ? ['different'] : ['different', 'gentler'];

  function chooseDirection(direction: SwapDirection): void {
    setIsSheetVisible(false);
    swapGoal(direction);
  }

  return (
    <>
      <Touchable label={title} onPress={() => setIsSheetVisible(true)} style={styles.button}>
        <Icon name="swap-horizontal" size={20} />
        <AppText variant="captionStrong" color="primary" maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}>
          {t('goals.swap.action')}
        </AppText>
      </Touchable>
      <BottomSheet title={title} isVisible={isSheetVisible} onClose={() => setIsSheetVisible(false)}>
        <AppText color="textSecondary">{t('goals.swap.hint')}</AppText>
        <ListCard>
          {directions.map(direction => (
            <ListRow
              key={direction}
              icon={DIRECTION_ICONS[direction]}
              title={t(`goals.swap.${direction}.title`)}
              description={t(`goals.swap.${direction}.description`)}
              onPress={() => chooseDirection(direction)}
            />
          ))}
        </ListCard>
      </BottomSheet>
    </>
  );
}

const styles = StyleSheet.create({ button: { alignItems: 'center', justifyContent: 'center' } });

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { radius } from '../../constants/theme';
import { createUseStyles } from '../../hooks/useTheme';
import { useAppNavigation } from '../../navigation/routes';
import { useShoppingList } from './useShoppingList';

export function ShoppingListButton(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const styles = useStyles();
  const count = useShoppingList()?.uncheckedCount ?? 0;
  return (
    <View>
      <IconButton
        icon="cart-outline"
        label={count > 0 ? t('shopping.openWithCount', { count }) : t('shopping.title')}
        onPress={() => navigation.navigate('ShoppingList')}
      />
      {count > 0 && (
        <View aria-hidden style={styles.badge}>
          <AppText variant="captionStrong" color="onPrimary" align="center" allowFontScaling={false}>
            {count}
          </AppText>
        </View>
      )}
    </View>
  );
}

const useStyles = createUseStyles(colors => ({
  badge: {
    position: 'absolute',
    top: -5,
    right: -5,
    minWidth: 22,
    paddingHorizontal: 5,
    paddingVertical: 2,
    borderRadius: radius.pill,
    backgroundColor: colors.primary,
    pointerEvents: 'none',
  },
}));

import type { ShoppingList } from '@sorrel/domain';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { ConfirmationDialog } from '../../components/ConfirmationDialog';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Skeleton } from '../../components/Skeleton';
import { SyncNotice } from '../../components/SyncNotice';
import { useDevice, useShowToast } from '../../context/appContexts';
import { useProfile } from '../../hooks/useAccount';
import { useLocalWrite } from '../../hooks/useLocalWrite';
import { useAppNavigation } from '../../navigation/routes';
import { AllergyLabelNotice } from '../nutrition/AllergyLabelNotice';
import { formatShoppingText } from './formatShoppingText';
import { ListedRecipesCard } from './ListedRecipesCard';
import { OwnItemForm } from './OwnItemForm';
import { ShoppingChecklist } from './ShoppingChecklist';
import { clearList } from './shoppingActions';
import { ShoppingSummary } from './ShoppingSummary';
import { useShoppingList } from './useShoppingList';

function ShareListButton({ list }: { list: ShoppingList }): ReactElement {
  const { t } = useTranslation();
  const { sharing } = useDevice();
  const profile = useProfile();
  const showToast = useShowToast();
  const share = useMutation({
    mutationFn: () => sharing.shareText(formatShoppingText(list, profile, t)),
    onError: () => showToast(t('shopping.shareFailed'), 'error'),
  });
  return <Button icon="share-variant" label={t('shopping.share')} onPress={() => share.mutate()} />;
}

function ListContent({ list }: { list: ShoppingList }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const hasRows = list.totalCount > 0;
  return (
    <>
      {hasRows ? (
        <ShoppingSummary list={list} />
      ) : (
        <EmptyState
          icon="cart-outline"
          title={t('shopping.empty.title')}
          message={t('shopping.empty.message')}
        >
          <Button
            variant="secondary"
            label={t('shopping.empty.action')}
            onPress={() => navigation.popTo('Tabs', { screen: 'Nutrition' })}
          />
        </EmptyState>
      )}
      <OwnItemForm />
      {hasRows && <AllergyLabelNotice />}
      {hasRows && <ShoppingChecklist list={list} />}
      {list.recipes.length > 0 && <ListedRecipesCard entries={list.recipes} />}
      {/* Last, so that the rows do not move when the connection drops in a shop. */}
      <SyncNotice />
    </>
  );
}

export function ShoppingListScreen(): ReactElement {
  const { t } = useTranslation();
  const list = useShoppingList();
  const saveClearedList = useLocalWrite((session, _input, now) => clearList(session, now));
  const [isConfirmingClear, setIsConfirmingClear] = useState(false);

  function confirmClear(): void {
    setIsConfirmingClear(false);
    saveClearedList();
  }

  const clearButton = list && list.totalCount > 0 && (
    <IconButton
      icon="trash-can-outline"
      label={t('shopping.clearAll.action')}
      onPress={() => setIsConfirmingClear(true)}
    />
  );
  return (
    <Screen
      header={<ScreenHeader title={t('shopping.title')} action={clearButton} />}
      footer={list && list.uncheckedCount > 0 && <ShareListButton list={list} />}
    >
      {list ? <ListContent list={list} /> : <Skeleton />}
      <ConfirmationDialog
        isVisible={isConfirmingClear}
        isDestructive
        icon="trash-can-outline"
        title={t('shopping.clearAll.title')}
        message={t('shopping.clearAll.message')}
        confirmLabel={t('shopping.clearAll.confirm')}
        onConfirm={confirmClear}
        onCancel={() => setIsConfirmingClear(false)}
      />
    </Screen>
  );
}

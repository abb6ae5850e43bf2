import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';

/** The action of an `EmptyState` for an item that no longer exists. */
export function GoBackButton(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return <Button variant="secondary" label={t('common.goBack')} onPress={() => navigation.goBack()} />;
}

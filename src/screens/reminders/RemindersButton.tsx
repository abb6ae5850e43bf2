import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../components/IconButton';
import { useAppNavigation } from '../../navigation/routes';

/** The bell in Today's header. */
export function RemindersButton(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <IconButton icon="bell" label={t('reminders.title')} onPress={() => navigation.navigate('Reminders')} />
  );
}

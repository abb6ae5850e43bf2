import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useShowToast } from '../../context/appContexts';
import { useLocalWrite } from '../../hooks/useLocalWrite';
import type { AppScreenProps } from '../../navigation/routes';
import { FindingDetail } from './FindingDetail';
import { FindingLoader } from './FindingLoader';

export function FindingScreen({ navigation, route }: AppScreenProps<'Finding'>): ReactElement {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const deleteFinding = useLocalWrite(({ findings }, id: string) => findings.deleteFinding(id));

  function handleDeleted(): void {
    showToast(t('wallet.delete.done'));
    navigation.goBack();
  }

  return (
    <FindingLoader id={route.params.id}>
      {finding => (
        <FindingDetail
          finding={finding}
          onDelete={() => deleteFinding(finding.id, { onSuccess: handleDeleted })}
        />
      )}
    </FindingLoader>
  );
}

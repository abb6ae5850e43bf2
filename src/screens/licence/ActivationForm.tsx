import { ACTIVATION_CODE_LENGTH, normalizeActivationCode, type Licence } from '@sorrel/domain';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { TextField } from '../../components/TextField';
import { textVariants } from '../../constants/theme';
import { useUserSession } from '../../context/appContexts';
import { describeRequestError } from '../../helpers/errorMessages';
import { useIsOnline } from '../../hooks/useIsOnline';
import { activateLicence } from '../../services/accountApi';
import { hasErrorCode } from '../../services/requestError';

interface ActivationFormProps {
  header?: ReactNode;
  message: string;
  onActivated?: (licence: Licence) => void;
  children?: ReactNode;
}

export function ActivationForm({
  header,
  message,
  onActivated,
  children,
}: ActivationFormProps): ReactElement {
  const { t } = useTranslation();
  const { api, account, sync } = useUserSession();
  const isOnline = useIsOnline();
  const [code, setCode] = useState('');
  const [errorMessage, setErrorMessage] = useState<string>();
  const lengths = { count: normalizeActivationCode(code).length, total: ACTIVATION_CODE_LENGTH };

  const activation = useMutation({
    mutationFn: () => activateLicence(api, { code }),
    async onSuccess(licence) {
      onActivated?.(licence);
      await account.cacheAccountFields({ licence });
      // The content is downloaded now, so that it is there before the first time offline.
      void sync.requestSync();
    },
    onError(error) {
      const isOffline = hasErrorCode(error, 'unreachable') && !isOnline;
      setErrorMessage(isOffline ? t('licence.connectionNeeded') : describeRequestError(error, t));
    },
  });

  function submitCode(): void {
    // A code of the wrong length is not sent, so a typing slip does not count towards the block.
    if (lengths.count === lengths.total) {
      setErrorMessage(undefined);
      activation.mutate();
    } else {
      setErrorMessage(t('licence.wrongLength', lengths));
    }
  }

  function handleChangeText(text: string): void {
    setCode(text);
    setErrorMessage(undefined);
  }

  return (
    <Screen
      header={header}
      footer={<Button label={t('licence.activate')} isBusy={activation.isPending} onPress={submitCode} />}
    >
      <EmptyState icon="key-variant" title={t('licence.enterCode')} message={message} />
      <TextField
        label={t('licence.code')}
        hint={t('licence.codeHint', lengths)}
        errorMessage={errorMessage}
        value={code}
        onChangeText={handleChangeText}
        onSubmitEditing={submitCode}
        maxLength={60}
        // Keeps all 16 characters visible.
        maxFontSizeMultiplier={1.3}
        autoCapitalize="characters"
        autoCorrect={false}
        autoComplete="off"
        enterKeyHint="done"
        style={styles.code}
      />
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  code: { fontFamily: textVariants.label.fontFamily, fontSize: 19, letterSpacing: 1 },
});

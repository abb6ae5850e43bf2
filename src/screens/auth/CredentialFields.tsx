import type { ReactElement } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ControlledTextField } from '../../components/ControlledTextField';
import type { TextFieldProps } from '../../components/TextField';

interface CredentialFieldProps<Values extends FieldValues> extends Partial<TextFieldProps> {
  control: Control<Values>;
  name: FieldPath<Values>;
}

export function EmailField<Values extends FieldValues>(props: CredentialFieldProps<Values>): ReactElement {
  const { t } = useTranslation();
  return (
    <ControlledTextField
      label={t('auth.email')}
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="next"
      {...props}
    />
  );
}

export function NewPasswordField<Values extends FieldValues>(
  props: CredentialFieldProps<Values>,
): ReactElement {
  const { t } = useTranslation();
  return (
    <ControlledTextField
      isPassword
      label={t('auth.newPassword')}
      hint={t('auth.passwordHint')}
      autoComplete="new-password"
      enterKeyHint="done"
      {...props}
    />
  );
}

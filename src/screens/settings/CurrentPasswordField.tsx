import type { ReactElement } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ControlledTextField } from '../../components/ControlledTextField';
import type { TextFieldProps } from '../../components/TextField';

interface CurrentPasswordFieldProps<Values extends FieldValues> extends TextFieldProps {
  control: Control<Values>;
  name: FieldPath<Values>;
  /** The server refused the entered password. */
  isWrong: boolean;
}

export function CurrentPasswordField<Values extends FieldValues>({
  isWrong,
  ...fieldProps
}: CurrentPasswordFieldProps<Values>): ReactElement {
  const { t } = useTranslation();
  return (
    <ControlledTextField
      isPassword
      autoComplete="current-password"
      errorMessage={isWrong ? t('errors.request.wrong_password') : undefined}
      {...fieldProps}
    />
  );
}

import type { ReactElement } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { describeFieldError } from '../helpers/errorMessages';
import { TextField, type TextFieldProps } from './TextField';

interface ControlledTextFieldProps<Values extends FieldValues> extends TextFieldProps {
  control: Control<Values>;
  name: FieldPath<Values>;
  /** Stores null instead of blank text. */
  isNullable?: boolean;
}

/** A `TextField` bound to react-hook-form. A validation error takes precedence over `errorMessage`. */
export function ControlledTextField<Values extends FieldValues>({
  control,
  name,
  isNullable,
  errorMessage,
  onChangeText,
  ...fieldProps
}: ControlledTextFieldProps<Values>): ReactElement {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });

  function handleChangeText(text: string): void {
    onChange(isNullable && text.trim() === '' ? null : text);
    onChangeText?.(text);
  }

  return (
    <TextField
      {...fieldProps}
      ref={ref}
      value={value ?? ''}
      onChangeText={handleChangeText}
      onBlur={onBlur}
      errorMessage={error ? describeFieldError(error, t) : errorMessage}
    />
  );
}

import { yupResolver } from '@hookform/resolvers/yup';
import { MAX_SHOPPING_ITEM_LENGTH, shoppingItemSchema } from '@sorrel/domain';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { FieldError } from '../../components/FieldError';
import { Stack } from '../../components/Stack';
import { TextField } from '../../components/TextField';
import { UnsavedChangesGuard } from '../../components/UnsavedChangesGuard';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useLocalWrite } from '../../hooks/useLocalWrite';
import { addItem } from './shoppingActions';

const resolver = yupResolver(shoppingItemSchema.pick(['text']));

export function OwnItemForm(): ReactElement {
  const { t } = useTranslation();
  const isRow = !useIsLargeText();
  const saveItem = useLocalWrite(addItem);
  const { control, handleSubmit, reset } = useForm({ resolver, defaultValues: { text: '' } });
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({ control, name: 'text' });

  function submitItem(): void {
    void handleSubmit(({ text }) => saveItem(text, { onSuccess: () => reset() }))();
  }

  return (
    <Stack gap="xs">
      <Stack row={isRow} align={isRow ? 'flex-end' : 'stretch'} gap="xs">
        <Stack fill={isRow}>
          <TextField
            label={t('shopping.ownItems.label')}
            value={value}
            maxLength={MAX_SHOPPING_ITEM_LENGTH}
            enterKeyHint="done"
            submitBehavior="submit"
            onChangeText={onChange}
            onSubmitEditing={submitItem}
          />
        </Stack>
        <Button variant="secondary" label={t('shopping.ownItems.add')} onPress={submitItem} />
      </Stack>
      {error && <FieldError message={t('shopping.ownItems.required')} />}
      <UnsavedChangesGuard hasChanges={value.trim() !== ''} />
    </Stack>
  );
}

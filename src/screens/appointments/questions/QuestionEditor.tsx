import { yupResolver } from '@hookform/resolvers/yup';
import { questionSchema } from '@sorrel/domain';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { ControlledTextField } from '../../../components/ControlledTextField';
import { Stack } from '../../../components/Stack';
import { UnsavedChangesGuard } from '../../../components/UnsavedChangesGuard';

const questionFormSchema = questionSchema.pick(['text']);

interface QuestionEditorProps {
  initialText: string;
  isSaving: boolean;
  onSave: (text: string) => void;
  onCancel: () => void;
}

export function QuestionEditor({
  initialText,
  isSaving,
  onSave,
  onCancel,
}: QuestionEditorProps): ReactElement {
  const { t } = useTranslation();
  const form = useForm<{ text: string }>({
    resolver: yupResolver(questionFormSchema),
    defaultValues: { text: initialText },
  });
  const submitForm = form.handleSubmit(({ text }) => onSave(text));
  return (
    <Stack>
      <ControlledTextField
        control={form.control}
        name="text"
        label={t('appointments.questions.field')}
        multiline
        autoFocus
      />
      <Stack row wrap>
        <Button fill variant="link" label={t('common.cancel')} onPress={onCancel} />
        <Button
          fill
          label={t('appointments.questions.save')}
          isBusy={isSaving}
          onPress={() => void submitForm()}
        />
      </Stack>
      <UnsavedChangesGuard hasChanges={form.formState.isDirty} />
    </Stack>
  );
}
